import { execFile } from "node:child_process";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const ROOT_DIRECTORY = resolve(import.meta.dirname, "..");
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function writeCompressedCopies(path) {
  const bytes = await readFile(path);
  for (const [extension, compress] of Object.entries(COMPRESSORS))
    await writeFile(`${path}.${extension}`, await compress(bytes));
}

/**
 * Runs `expo export` and returns the bundled `sources`. With `isOptimized`, the code is minified and
 * web files get the compressed copies that the server sends.
 */
export async function exportBundle({
  platform,
  outputDirectory,
  projectDirectory = ROOT_DIRECTORY,
  environment = {},
  isOptimized = true,
}) {
  const args = [
    EXPO_CLI,
    "export",
    ...(isOptimized ? [] : ["--no-minify"]),
    "--platform",
    platform,
    "--output-dir",
    outputDirectory,
    "--source-maps",
    "external",
    // Expo ignores the project directory if it directly follows a flag that has no value.
    projectDirectory,
  ];
  await promisify(execFile)(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
  });

  const paths = (await readdir(outputDirectory, { recursive: true })).map((path) =>
    join(outputDirectory, path),
  );
  const sources = [];
  for (const path of paths.filter((candidate) => candidate.endsWith(".map"))) {
    sources.push(...JSON.parse(await readFile(path, "utf8")).sources);
    await rm(path);
  }
  if (platform === "web" && isOptimized)
    await Promise.all(
      paths.filter((path) => /\.(js|html|ttf)$/.test(path)).map(writeCompressedCopies),
    );
  return { sources };
}
