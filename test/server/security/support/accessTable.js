import { readFileSync } from "node:fs";

const MARKDOWN = readFileSync(new URL("../access-table.md", import.meta.url), "utf8");

const toCamelCase = (heading) =>
  heading.toLowerCase().replace(/ (\w)/g, (match, letter) => letter.toUpperCase());

function splitCells(line) {
  return line
    .split("|")
    .slice(1, -1)
    .map((cell) => cell.replaceAll("`", "").trim());
}

function parseCell(text) {
  return /^\d+$/.test(text) ? Number(text) : text;
}

/** The table under `heading` in access-table.md, as `{ [rowLabel]: { [personName]: cell } }`. */
export function readAccessTable(heading) {
  const section = MARKDOWN.split(/^## /m).find((text) => text.startsWith(heading));
  const [[, ...headings], , ...rows] = section.match(/^\|.*\|/gm).map(splitCells);
  const parseRow = (cells) =>
    Object.fromEntries(cells.map((cell, index) => [toCamelCase(headings[index]), parseCell(cell)]));
  return Object.fromEntries(rows.map(([label, ...cells]) => [label, parseRow(cells)]));
}

/** The names of the people whose cell in `row` is "yes" or a status below 400. */
export function listAllowedNames(row) {
  return Object.keys(row).filter(
    (personName) => row[personName] === "yes" || row[personName] < 400,
  );
}
