import Papa from "papaparse";

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
// A spreadsheet turns "007" into 7, "1/2" into a date and "5E1" into 50.
const NUMBER_LIKE_TEXT = /^\d[\d.,:/-]*(e[+-]?\d+)?$/i;
// A short integer, an ISO date and a time keep their meaning when they are converted.
const LOSSLESS_TEXT = /^(0|[1-9]\d{0,10}|\d{4}-\d\d-\d\d|\d\d:\d\d)$/;
// A spreadsheet may also split at semicolons and tabs.
const QUOTED_TEXT = /^'|[;\t]/;

/** Text that a spreadsheet would evaluate or alter gets a leading apostrophe. */
function escapeCell(cell) {
  if (typeof cell !== "string") return cell;
  const wouldBeAltered = NUMBER_LIKE_TEXT.test(cell) && !LOSSLESS_TEXT.test(cell);
  return FORMULA_PREFIX.test(cell) || wouldBeAltered ? `'${cell}` : cell;
}

function formatCsv(headers, rows) {
  const lines = [headers, ...rows.map((row) => row.map(escapeCell))];
  return BYTE_ORDER_MARK + Papa.unparse(lines, { quotes: (cell) => QUOTED_TEXT.test(cell) });
}

/** `fileName` must be ASCII chosen by the server, never user text. */
export function sendDownload(reply, { fileName, contentType, body }) {
  return reply
    .header("Content-Disposition", `attachment; filename="${fileName}"`)
    .type(contentType)
    .send(body);
}

export function sendCsv(reply, { fileName, headers, rows }) {
  return sendDownload(reply, {
    fileName,
    contentType: "text/csv; charset=utf-8",
    body: formatCsv(headers, rows),
  });
}
