const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
// The apostrophe that sendCsv puts before a cell that a spreadsheet would evaluate or convert.
const TEXT_ESCAPE = /^'(?=[=+\-@\d])/;
// How exports keep leading zeros in Excel: ="007".
const TEXT_FORMULA = /^="(.*)"$/;
const NAME_SUFFIX = /^(jr|sr|jnr|snr|ii|iii|iv)\.?$/i;
const MAX_EXCERPT_LENGTH = 80;

export function cleanText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim()
    .replace(TEXT_ESCAPE, "")
    .replace(TEXT_FORMULA, "$1");
}

/** A key that ignores letter case, spacing and the style of apostrophes and hyphens. */
export function toMatchKey(text) {
  return cleanText(text).toLowerCase().replace(/[‘’]/g, "'").replace(/[‐‑–]/g, "-");
}

/** Lower-case words without accents or punctuation. */
export function splitWords(text) {
  const unaccentedText = text.normalize("NFKD").replace(/[\u0300-\u036F'‘’]/g, "");
  return unaccentedText.toLowerCase().match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** "12.0", as a spreadsheet writes a whole number, becomes "12". */
export function stripZeroFraction(text) {
  return text.replace(/^(\d+)[.,]0{1,2}$/, "$1");
}

/** What a spreadsheet leaves of an ID or phone number that it takes for a number. */
export function stripLeadingZeros(text) {
  return text.replace(/^0+(?=\d+$)/, "");
}

/** "Ortega, Bea" becomes "Bea Ortega". "Sam Reid, Jr." keeps its order. */
export function toDisplayName(text) {
  const parts = text.split(",").map((part) => part.trim());
  const suffixes = parts.length > 1 && NAME_SUFFIX.test(parts.at(-1)) ? [parts.pop()] : [];
  if (parts.length !== 2) return text;
  return [`${parts[1]} ${parts[0]}`.trim(), ...suffixes].join(", ");
}

export function toNameKey(name) {
  return toDisplayName(toMatchKey(name));
}

/** Whether a cell that holds `storedName` would be read as `importedName`. */
export function isSameName(storedName, importedName) {
  return storedName === importedName || toDisplayName(cleanText(storedName)) === importedName;
}

export function toExcerpt(text) {
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed()}…`
    : text;
}
