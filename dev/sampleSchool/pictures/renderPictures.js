import { fork } from "node:child_process";

/**
 * Resolves to the JPEG bytes of every scene, by name. It needs a child process, because the server
 * disables sharp's SVG decoder for its whole process.
 */
export function renderPictures() {
  const child = fork(new URL("rasterizeScenes.js", import.meta.url), {
    serialization: "advanced",
    execArgv: [],
  });
  return new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("error", reject);
    child.once("close", (exitCode) =>
      reject(new Error(`rasterizeScenes.js exited without a result: exitCode=${exitCode}`)),
    );
  });
}
