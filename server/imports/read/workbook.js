import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import readExcelFile from "read-excel-file/universal";
import { readSheetLayouts } from "./workbookLayout.js";

// A spreadsheet keeps 15 digits of a number and replaces the rest with zeros.
const MIN_ROUNDED_NUMBER = 1e15;
// Such as "00000" or "00000\ 000000".
const ZERO_PADDED_FORMAT = /^[0\\ ()-]+$/;

/** Restores the zeros that `format` shows: those that lead an ID or a phone number, or end a time such as 9.30. */
function applyNumberFormat(number, format) {
  const digits = String(number);
  if (format === "0.00" && /\.\d$/.test(digits)) return `${digits}0`;
  const width = format.replace(/[^0]/g, "").length;
  const isPadded = ZERO_PADDED_FORMAT.test(format) && /^\d+$/.test(digits) && digits.length < width;
  return isPadded ? digits.padStart(width, "0") : number;
}

function formatCell(value) {
  if (typeof value === "number" && value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  if (!(value instanceof Date)) return String(value ?? "");
  const instant = new Date(Math.round(value / MINUTE_MS) * MINUTE_MS).toISOString();
  // Without a leading zero, because "1:30" is stored as 01:30 even when the afternoon was meant.
  const time = instant.slice(11, 16).replace(/^0/, "");
  return time === "0:00" ? instant.slice(0, 10) : time;
}

/** A cell that is merged over several rows applies to each of them that is not blank. */
function fillMergedRows(rows, [first, last = first]) {
  for (const row of rows.slice(first.rowIndex + 1, last.rowIndex + 1)) {
    if (row.some(Boolean)) row[first.columnIndex] = rows[first.rowIndex][first.columnIndex];
  }
}

/** Resolves to each sheet's `{ name, rows }`, where a row is the text of its cells. */
export async function readWorkbook(bytes) {
  const layouts = readSheetLayouts(bytes);
  // A chart sheet has no data.
  return (await readExcelFile(bytes)).map(({ sheet: name, data: rows = [] }, index) => {
    const { formattedCells, merges } = layouts[index];
    for (const { rowIndex, columnIndex, format } of formattedCells) {
      const value = rows[rowIndex]?.[columnIndex];
      if (typeof value === "number") rows[rowIndex][columnIndex] = applyNumberFormat(value, format);
    }
    for (const merge of merges) fillMergedRows(rows, merge);
    return { name, rows: rows.map((cells) => cells.map(formatCell)) };
  });
}
