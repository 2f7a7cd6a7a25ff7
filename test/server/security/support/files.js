import { unzipSync } from "fflate";
import { createImage } from "../../../support/apiRequests.js";
import { buildSchoolRows, toCsv, toWorkbook, toZip } from "../../imports/files.js";
import { ALL_TEXTS } from "./values.js";

const IMAGES = await Promise.all([
  ...["jpeg", "png", "webp", "gif", "tiff"].map((format) =>
    createImage().toFormat(format).toBuffer(),
  ),
  createImage().withMetadata({ orientation: 6 }).jpeg({ progressive: true }).toBuffer(),
  createImage({ width: 9000, height: 1 }).png().toBuffer(),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
]);
const SHEETS = Object.values(buildSchoolRows(3, "family.example"));
const ONE_ROSTER_FILES = {
  "orgs.csv": "sourcedId,name,type\no1,Oakfield,school",
  "classes.csv": "sourcedId,title,classType,schoolSourcedId\nc1,3A,homeroom,o1",
  "users.csv":
    "sourcedId,orgSourcedIds,role,givenName,familyName,email,agentSourcedIds\ns1,o1,student,Noor,Aziz,,p1\np1,o1,parent,Hala,Aziz,hala@family.example,s1",
  "enrollments.csv":
    "sourcedId,classSourcedId,schoolSourcedId,userSourcedId,role\ne1,c1,o1,s1,student",
};

/** Truncates `bytes`, overwrites some of them, or repeats their tail. */
export function corruptBytes(random, bytes) {
  const offset = random.pickInteger(bytes.length + 1);
  const [head, tail] = [bytes.subarray(0, offset), bytes.subarray(offset)];
  const filler = Buffer.alloc(1 + random.pickInteger(4), random.pickItem([0, 0x22, 0x7f, 0xff]));
  return Buffer.concat(
    random.pickItem([[head], [head, filler, tail.subarray(filler.length)], [head, tail, tail]]),
  );
}

export function generateMalformedImage(random) {
  return corruptBytes(random, random.pickItem(IMAGES));
}

function corruptArchiveEntry(random, archive) {
  const entries = unzipSync(archive);
  const path = random.pickItem(Object.keys(entries));
  return toZip({ ...entries, [path]: corruptBytes(random, entries[path]) });
}

/** A CSV file, workbook or OneRoster zip with edge-case text in one cell, or with corrupt bytes. */
export function generateMalformedRoster(random) {
  const cellText = random.pickItem(ALL_TEXTS);
  const rows = structuredClone(random.pickItem(SHEETS));
  const row = random.pickItem(rows);
  row[random.pickInteger(row.length)] = cellText;
  const csv = Buffer.from(toCsv(rows));
  const archive = random.pickItem([toWorkbook({ Roster: rows }), toZip(ONE_ROSTER_FILES)]);
  return random.pickItem([
    csv,
    corruptBytes(random, csv),
    corruptBytes(random, archive),
    corruptArchiveEntry(random, archive),
  ]);
}
