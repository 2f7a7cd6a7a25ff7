const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };
// A URL has no double quote, so it cannot end an attribute. Its brackets are balanced, and it does
// not take the punctuation that follows it.
const URL_PATTERN = /(https?:\/\/(?:[^\s\p{C}<>"()]|\([^\s\p{C}<>"()]*\))+(?<![.,;:!?'’”\]]))/iu;

// Eta also escapes quotation marks, which makes each six bytes. Element content does not need that.
const escapeText = (text) => text.replace(/[&<>]/g, (character) => HTML_ENTITIES[character]);

/** `text` as HTML for an element's content, with each http(s) URL as a link. Not safe in an attribute. */
export function renderTypedText(text) {
  // split puts the captured URLs at the odd indexes.
  return text
    .split(URL_PATTERN)
    .map(escapeText)
    .map((html, index) =>
      index % 2 === 1 ? `<a href="${html}" rel="noreferrer">${html}</a>` : html,
    )
    .join("");
}
