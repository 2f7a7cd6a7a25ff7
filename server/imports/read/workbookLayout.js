import { posix } from "node:path";
import { unzipSync } from "fflate";
import { Parser } from "saxen";

// read-excel-file gives cell values only. This reads the number formats and merges that it omits.

const BUILT_IN_FORMATS = [["2", "0.00"]];
const CHUNK_BYTES = 32 * 1024;
const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Calls `visit(localName, getAttributes)` for each element of the XML file at `path` in the zip. */
function visitElements(zipBytes, path, visit) {
  const parser = new Parser();
  parser.on("openTag", (name, getAttributes) => visit(name.split(":").at(-1), getAttributes));
  const entries = unzipSync(zipBytes, { filter: ({ name }) => name === path });
  const content = entries[path] ?? [];
  // In chunks, so that a large sheet is never held as one string.
  const decoder = new TextDecoder();
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES)
    parser.write(decoder.decode(content.subarray(offset, offset + CHUNK_BYTES), { stream: true }));
}

function listSheetPaths(zipBytes) {
  const pathsById = new Map();
  visitElements(zipBytes, "xl/_rels/workbook.xml.rels", (name, getAttributes) => {
    const { Id: id, Target: target } = getAttributes();
    if (name === "Relationship") pathsById.set(id, posix.resolve("/xl", target).slice(1));
  });

  const paths = [];
  visitElements(zipBytes, "xl/workbook.xml", (name, getAttributes) => {
    if (name === "sheet") paths.push(pathsById.get(getAttributes()["r:id"]));
  });
  return paths;
}

/** The number format of each cell style, by the style's index. */
function listStyleFormats(zipBytes) {
  const formatsById = new Map(BUILT_IN_FORMATS);
  const formats = [];
  let isInCellStyles = false;
  visitElements(zipBytes, "xl/styles.xml", (name, getAttributes) => {
    const { numFmtId, formatCode } = getAttributes();
    if (name === "numFmt" && !isInCellStyles) formatsById.set(numFmtId, formatCode);
    if (name === "cellXfs") isInCellStyles = true;
    if (name === "xf" && isInCellStyles) formats.push(formatsById.get(numFmtId));
  });
  return formats;
}

/** "AB12" has rowIndex 11 and columnIndex 27. */
function parseCellReference(reference) {
  const [, letters, digits] = reference.match(/^([A-Z]+)(\d+)$/);
  const columnNumber = [...letters].reduce(
    (number, letter) => number * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

/**
 * For each sheet in order, `{ formattedCells, merges }`. A formatted cell is
 * `{ rowIndex, columnIndex, format }`, and a merge is its first and last cell.
 */
export function readSheetLayouts(zipBytes) {
  const styleFormats = listStyleFormats(zipBytes);
  return listSheetPaths(zipBytes).map((path) => {
    const formattedCells = [];
    const merges = [];
    visitElements(zipBytes, path, (name, getAttributes) => {
      if (name === "mergeCell") merges.push(getAttributes().ref.split(":").map(parseCellReference));
      if (name !== "c") return;
      const { r: reference, s: styleIndex } = getAttributes();
      const format = styleFormats[styleIndex];
      if (reference && format?.includes("0"))
        formattedCells.push({ ...parseCellReference(reference), format });
    });
    return { formattedCells, merges };
  });
}
