import Papa from "papaparse";

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Cells that a spreadsheet would evaluate get a leading apostrophe. */
export function formatCsv(headers, rows) {
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PREFIX });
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
