import { IMPORT_LIMIT_MESSAGES, MAX_IMPORT_ROWS } from "@chalkpost/rules/imports.js";
import { FileError } from "./FileError.js";
import { countKnownHeaders, isSensitiveHeader, MAX_TITLE_ROWS, toHeaderKey } from "./headers.js";
import { toExcerpt } from "./text.js";

const SAMPLE_COUNT = 3;

const countFilledCells = (cells) => cells.filter(Boolean).length;

/** The row with the most known headers or, if none is known, the first of the widest rows. */
function findHeaderIndex(rows) {
  const candidates = rows.slice(0, MAX_TITLE_ROWS + 1).map((row) => row.cells);
  const knownCounts = candidates.map(countKnownHeaders);
  const scores = knownCounts.some(Boolean) ? knownCounts : candidates.map(countFilledCells);
  return scores.indexOf(Math.max(...scores));
}

/** Gives every column a distinct name: a second "Name" becomes "Name (2)". */
function nameColumns(cells) {
  const occurrences = new Map();
  return cells.map((cell, index) => {
    const header = toExcerpt(cell) || `Column ${index + 1}`;
    const occurrence = (occurrences.get(toHeaderKey(header)) ?? 0) + 1;
    occurrences.set(toHeaderKey(header), occurrence);
    return occurrence > 1 ? `${header} (${occurrence})` : header;
  });
}

function listSamples(rows, columnIndex) {
  const samples = new Set();
  for (const { cells } of rows) {
    if (cells[columnIndex]) samples.add(toExcerpt(cells[columnIndex]));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** Splits a sheet's rows at its header. A header that is repeated on each printed page is dropped. */
export function toTable(sheetRows, headerIndex = findHeaderIndex(sheetRows)) {
  const headerCells = sheetRows[headerIndex].cells;
  const rows = sheetRows
    .slice(headerIndex + 1)
    .filter(({ cells }) => headerCells.some((header, index) => header !== (cells[index] ?? "")));
  if (rows.length > MAX_IMPORT_ROWS) throw new FileError(IMPORT_LIMIT_MESSAGES.rows);

  const isAsWideAsHeader = ({ cells }) =>
    countFilledCells(cells) >= Math.max(2, countFilledCells(headerCells));
  return {
    headers: nameColumns(headerCells),
    rows,
    unreadRows: sheetRows.slice(0, headerIndex).filter(isAsWideAsHeader),
  };
}

export function describeColumns(table, mapping) {
  return table.headers.map((header, index) => ({
    header,
    field: Object.keys(mapping).find((field) => mapping[field] === header) ?? null,
    sensitive: isSensitiveHeader(header),
    samples: isSensitiveHeader(header) ? [] : listSamples(table.rows, index),
  }));
}

/**
 * Keeps only the mapped columns. Each result is `{ key, file, number, headers, values }`, where
 * `headers` and `values` are keyed by field and `key` identifies the row in the import's options.
 */
export function mapRows(review, table, mapping, file = null) {
  const columnIndexes = Object.entries(mapping).map(([field, header]) => [
    field,
    table.headers.indexOf(header),
  ]);
  // Some programs drop trailing blank cells from every row, so only an occasional short row is suspect.
  const isShort = (cells) => cells.length < table.headers.length;
  const areShortRowsRare =
    table.rows.filter(({ cells }) => isShort(cells)).length < table.rows.length / 2;
  return table.rows.map(({ number, cells, multilineIndexes }) => {
    const values = {};
    for (const [field, index] of columnIndexes) values[field] = cells[index] ?? "";
    const row = {
      key: file ? `${file}:${number}` : String(number),
      file,
      number,
      headers: mapping,
      values,
    };
    review.registerRow(row);
    for (const [field, index] of columnIndexes) {
      if (multilineIndexes.includes(index))
        review.addWarning(row, field, "This cell has several lines, which are read as one");
    }
    if (cells.findLastIndex(Boolean) >= table.headers.length)
      review.addError(
        row,
        null,
        "This row has more cells than the header. Put quotation marks around any value that contains a comma.",
      );
    if (areShortRowsRare && isShort(cells))
      review.addWarning(
        row,
        null,
        "This row has fewer cells than the header. Check that its values are in the right columns.",
      );
    return row;
  });
}
