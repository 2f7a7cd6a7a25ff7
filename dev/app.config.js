import rootConfig from "../app.config.js";

// Expo resolves asset paths from the project's directory, which is one level below the root's.
const rebaseAssetPath = (key, value) =>
  typeof value === "string" ? value.replace(/^\.\/assets\//, "../assets/") : value;

const config = JSON.parse(JSON.stringify(rootConfig), rebaseAssetPath);
// Metro serves the app at "/"; only the production server mounts it under a base URL.
delete config.experiments.baseUrl;

export default config;
