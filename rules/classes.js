/** "5" and "B" read "5B"; "Year 5" and "Blue" read "Year 5 Blue". */
export function formatClassLabel(name, section) {
  if (!section) return name;
  const isSuffix = /\d$/.test(name) && /^\D{1,2}$/.test(section);
  return isSuffix ? `${name}${section}` : `${name} ${section}`;
}

function toSortKey(label) {
  return label.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}

/** Orders objects by `label` with numbers compared by value, so "9A" precedes "10A". */
export function compareByLabel(first, second) {
  const firstKey = toSortKey(first.label);
  const secondKey = toSortKey(second.label);
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}
