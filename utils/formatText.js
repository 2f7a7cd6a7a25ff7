export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;
const FIRST_LETTER = /[A-Za-z\u00C0-\u1FFF]/;
const LEFT_TO_RIGHT_MARK = "\u200E";

export function isRightToLeft(text) {
  return RIGHT_TO_LEFT_LETTER.test(text.match(FIRST_LETTER)?.[0] ?? "");
}

// Without isolation, an Arabic or Hebrew name pulls the digits that follow it out of order.
function isolateDirection(text) {
  return RIGHT_TO_LEFT_LETTER.test(text) ? `\u2068${text}\u2069` : text;
}

/** Keeps a line from wrapping inside "1 absent". */
const bindLeadingCount = (detail) => detail.replace(/^(\d+%?) (?=\w+$)/, "$1\u00A0");

/** One line that reads left to right, whatever script it starts with. */
export function joinDetails(...details) {
  const line = details
    .filter(Boolean)
    .map(String)
    .map(bindLeadingCount)
    .map(isolateDirection)
    .join(" · ");
  return isRightToLeft(line) ? LEFT_TO_RIGHT_MARK + line : line;
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  // Two Arabic initials would join and read as a word.
  const outerWords =
    words.length > 1 && !isRightToLeft(name) ? [words[0], words[words.length - 1]] : [words[0]];
  return outerWords
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Whether `text` contains `search`, ignoring case and accents. */
export function matchesSearch(text, search) {
  return foldText(text).includes(foldText(search.trim()));
}

/** The number typed in a field: null when blank, NaN when it is not a number. */
export function parseNumber(text) {
  return text.trim() === "" ? null : Number(text);
}
