const ROOT_URL = new URL("../../../../", import.meta.url).href;
const MOCK_TIME_URL = new URL("mockTime.js", import.meta.url).href;

function listMockedGlobals(url) {
  if (url.startsWith(`${ROOT_URL}services/`))
    return ["Date", "setTimeout", "setInterval", "clearTimeout", "clearInterval"];
  return url.includes("/@tanstack/") ? ["Date"] : [];
}

/** Resolves the app's "@/" alias. */
export function resolve(specifier, context, nextResolve) {
  return nextResolve(
    specifier.startsWith("@/") ? `${ROOT_URL}${specifier.slice(2)}.js` : specifier,
    context,
  );
}

/** Mocks time for the app only. Global mocks would also fire the server's and pg's timeouts. */
export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  const names = listMockedGlobals(url);
  if (names.length === 0) return loaded;
  return { ...loaded, source: `import { ${names} } from "${MOCK_TIME_URL}";${loaded.source}` };
}
