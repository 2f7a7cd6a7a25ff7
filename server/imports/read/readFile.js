import { posix } from "node:path";
import {
  IMPORT_LIMIT_MESSAGES,
  MAX_IMPORT_ROWS,
  MAX_UNPACKED_BYTES,
} from "@chalkpost/rules/imports.js";
import { unzipSync } from "fflate";
import Papa from "papaparse";
import { FileError } from "./FileError.js";
import { countKnownHeaders, MAX_TITLE_ROWS } from "./headers.js";
import { cleanText } from "./text.js";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 64 * 1024;
// The height of an Excel sheet, which it can pad a CSV file to with blank rows.
const MAX_LINE_COUNT = 2 ** 20 + 1;
const MAX_COLUMN_COUNT = 500;
// The most that an Excel cell holds.
const MAX_CELL_LENGTH = 32767;
const ONEROSTER_FILE = /^(manifest|orgs|users|roles|classes|enrollments|academicsessions)\.csv$/;

const ENCODING_MESSAGE =
  "This file isn't UTF-8 text, an .xlsx workbook or a zip. Open it in your spreadsheet, choose Save As, and pick “CSV UTF-8” or “Excel Workbook (.xlsx)”, without a password.";
const DAMAGED_MESSAGE = "This file is damaged or has a password. Save a new copy and try again.";

function decodeText(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new FileError(ENCODING_MESSAGE);
  }
}

/** Papa Parse guesses from row widths, which a title or "Surname, Given" misleads. Known headers decide first. */
function findDelimiter(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      skipEmptyLines: "greedy",
    });
    return Math.max(0, ...data.slice(0, MAX_TITLE_ROWS + 1).map(countKnownHeaders));
  });
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : undefined;
}

function appendRow(rows, number, allCells) {
  if (allCells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT)
    throw new FileError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Remove those you don't need.`,
    );
  const cells = allCells.slice(0, MAX_COLUMN_COUNT);
  if (cells.some((cell) => cell.length > MAX_CELL_LENGTH))
    throw new FileError(`Row ${number} has a cell that is too long to read. Shorten or remove it.`);

  const cleanCells = cells.map((cell) => cell && cleanText(cell));
  const multilineIndexes = [...cells.keys()].filter((index) => cells[index].trim().includes("\n"));
  if (cleanCells.some(Boolean)) rows.push({ number, cells: cleanCells, multilineIndexes });
  if (rows.length > MAX_IMPORT_ROWS + MAX_TITLE_ROWS + 1 || number > MAX_LINE_COUNT)
    throw new FileError(IMPORT_LIMIT_MESSAGES.rows);
}

function parseCsv(bytes) {
  const text = decodeText(bytes).replace(/\r\r?\n|\r/g, "\n");
  if (text.includes("\0")) throw new FileError(ENCODING_MESSAGE);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: findDelimiter(text),
    // Fast mode splits the whole text before the row limit can stop it.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.some((error) => error.type === "Quotes"))
        throw new FileError(
          `Row ${rowNumber} has a quotation mark (") that isn't closed. Correct it and try again.`,
        );
      appendRow(rows, rowNumber, data);
    },
  });
  return rows;
}

async function parseWorkbook(bytes) {
  // Loaded on demand, because a process starts for every preview.
  const { readWorkbook } = await import("./workbook.js");
  const sheets = await readWorkbook(bytes).catch(() => {
    throw new FileError(DAMAGED_MESSAGE);
  });
  return sheets.map((sheet) => {
    const rows = [];
    sheet.rows.forEach((cells, index) => appendRow(rows, index + 1, cells));
    return { name: sheet.name, rows };
  });
}

function unzipEntries(bytes, filter) {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new FileError(DAMAGED_MESSAGE);
  }
}

/** Inflates nothing. fflate never writes more than an entry's declared size, so the sum is a bound. */
function listZipEntries(bytes) {
  const paths = [];
  let unpackedBytes = 0;
  unzipEntries(bytes, ({ name, size, originalSize }) => {
    paths.push(name);
    unpackedBytes += Math.max(size, originalSize);
    return false;
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new FileError(IMPORT_LIMIT_MESSAGES.unpackedBytes);
  return paths;
}

function parseOneRosterZip(bytes) {
  const toFileName = (path) => posix.basename(path).toLowerCase();
  const entries = unzipEntries(bytes, ({ name }) => ONEROSTER_FILE.test(toFileName(name)));
  const files = {};
  for (const [path, content] of Object.entries(entries)) {
    const fileName = toFileName(path);
    if (files[fileName])
      throw new FileError(`This zip holds ${fileName} twice. Zip one export at a time.`);
    files[fileName] = parseCsv(content);
  }
  if (!files["users.csv"])
    throw new FileError(
      "This isn't an .xlsx workbook, or a OneRoster zip with a users.csv. Save it as .xlsx or “CSV UTF-8”.",
    );
  return files;
}

/**
 * Judges a file by its content. Resolves to `{ sheets: [{ name, rows }] }` or `{ oneRosterFiles }`,
 * which maps file names to rows. A row is `{ number, cells, multilineIndexes }`; blank rows are dropped.
 */
export async function readFile(bytes) {
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte))
    return { sheets: [{ name: "", rows: parseCsv(bytes) }] };
  if (listZipEntries(bytes).includes("xl/workbook.xml"))
    return { sheets: await parseWorkbook(bytes) };
  return { oneRosterFiles: parseOneRosterZip(bytes) };
}
