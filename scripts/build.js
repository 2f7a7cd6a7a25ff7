// Exports production bundles to dist/<platform>: node scripts/build.js [web] [ios] [android]
import { resolve } from "node:path";
import { exportBundle } from "./exportBundle.js";

const requestedPlatforms = process.argv.slice(2);
const platforms = requestedPlatforms.length > 0 ? requestedPlatforms : ["web", "ios", "android"];

for (const platform of platforms) {
  const { sources } = await exportBundle({
    platform,
    outputDirectory: resolve(import.meta.dirname, "../dist", platform),
  });
  if (!sources.includes("/app/createApp.jsx"))
    throw new Error(`The ${platform} source map does not list the app's files`);

  const forbiddenSources = sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  console.log(
    `dist/${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`,
  );
}
