import assert from "node:assert/strict";
import { test } from "node:test";
import { renderTypedText } from "../../../server/familyMail/typedText.js";

const buildLink = (url) => `<a href="${url}" rel="noreferrer">${url}</a>`;

for (const [description, text, expectedHtml] of [
  ["escapes markup", "<b>&lt;", "&lt;b&gt;&amp;lt;"],
  ["escapes a URL's query", "https://a.example/?x&y", buildLink("https://a.example/?x&amp;y")],
  [
    "leaves out surrounding punctuation",
    "(http://a.example).",
    `(${buildLink("http://a.example")}).`,
  ],
  [
    "keeps a URL's own brackets",
    "https://a.example/Io_(moon)",
    buildLink("https://a.example/Io_(moon)"),
  ],
  [
    "ends a URL at a double quote",
    'https://a.example"id="x',
    `${buildLink("https://a.example")}"id="x`,
  ],
  ["links no other scheme", "javascript://a.example", "javascript://a.example"],
]) {
  test(`renderTypedText ${description}`, () => {
    assert.equal(renderTypedText(text), expectedHtml);
  });
}
