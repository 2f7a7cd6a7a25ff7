import { resolve } from "node:path";
import { exportBundle } from "../../../scripts/exportBundle.js";

/** Builds the production web app where the server serves it from. SKIP_WEB_BUILD=1 reuses the last build. */
export default async function buildWebApp() {
  if (process.env.SKIP_WEB_BUILD) return;
  await exportBundle({
    platform: "web",
    outputDirectory: resolve(import.meta.dirname, "../../../dist/web"),
    environment: { EXPO_PUBLIC_API_URL: "" },
  });
}
