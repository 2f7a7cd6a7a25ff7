/** The path, as an array of keys, of every value nested in `value`. */
export function listPaths(value) {
  if (value === null || typeof value !== "object") return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

export function getAtPath(value, path) {
  return path.reduce((parent, key) => parent?.[key], value);
}

/** A copy of `value` with `replacement` at the given path. */
export function replaceAtPath(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  const child = replaceAtPath(value?.[key], remainingKeys, replacement);
  return Array.isArray(value)
    ? Object.assign([...value], { [key]: child })
    : { ...value, [key]: child };
}

/** The paths of the fields in the params, query and body of a request. */
export function listInputPaths({ params, query, body }) {
  return listPaths({ params, query, body }).filter((path) => path.length > 1);
}
