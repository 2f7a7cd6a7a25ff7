import { randomUUID } from "node:crypto";

const TEXTS = [
  "",
  " ",
  "\t\r\n",
  "a",
  "5B",
  "6a",
  "4C",
  "İß",
  "😀",
  "e\u0301",
  "\u202Eabc",
  "\uFFFF",
  "\u0001\u007F",
  "'",
  '"',
  "\\",
  "%",
  "_",
  "$1",
  "(",
  "[a-",
  "{a,b}",
  "NULL",
  "\\u0000",
  "' OR 1=1 --",
  "<script>",
  "<%= it %>",
  "=1+1",
  "../..",
  "a.js",
  "__proto__",
  "constructor",
  "a\r\nBcc: b@school.example",
];
const UNSTORABLE_TEXTS = ["\0", "a\0b", "\uD83D", "\uDE00a", "a\0.js"];
const LONG_TEXTS = [20, 40, 60, 120, 121, 200, 255, 300, 512, 2000, 2001, 5000, 5001].flatMap(
  (length) => ["x".repeat(length), "😀".repeat(length)],
);
export const ALL_TEXTS = [...TEXTS, ...UNSTORABLE_TEXTS, ...LONG_TEXTS];
const DATES = [
  "1970-01-01",
  "2026-08-31",
  "2026-09-01",
  "2026-12-28",
  "2027-01-03",
  "2027-01-04",
  "2027-01-10",
  "2027-01-11",
  "2027-01-12",
  "2027-01-18",
  "2028-02-29",
  "2199-12-31",
  "2027-02-30",
  "0000-00-00",
  "9999-12-31",
  "infinity",
];
const TIMES = ["00:00", "10:00", "10:50", "23:59", "24:00", "9:5"];
const INSTANTS = [
  "1970-01-01T00:00:00Z",
  "2027-01-11T09:00Z",
  "2027-01-11T08:40:00.000Z",
  "2027-03-28T01:30:00.123456789+14:00",
  "2199-12-31T23:59:59.999Z",
  "1970-01-01T00:00:00+23:59",
  "2027-01-11 09:00:00 +01",
  "2027-01-11T23:59:60Z",
];
const NUMBERS = [
  0,
  1,
  2,
  7,
  30,
  -1,
  1.5,
  999999999,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
];
const TIME_ZONES = ["UTC", "Pacific/Kiritimati", "Etc/GMT+12", "CET", "Mars/Olympus"];
const CONTAINERS = [
  [],
  {},
  [[]],
  [null],
  [1, 1, 7],
  { length: 1e9 },
  { toString: 1 },
  JSON.parse("[".repeat(200) + "]".repeat(200)),
];

function buildCursors(id) {
  const sortKeys = [
    ...NUMBERS.flatMap((number) => [[number], [DATES[0], number, id]]),
    ...INSTANTS.flatMap((instant) => [
      [instant, id],
      [DATES[7], instant, id],
    ]),
    ...[...TEXTS, ...UNSTORABLE_TEXTS].map((text) => [text, id]),
  ];
  return sortKeys.map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString("base64url"));
}

/** The ids of `records`, grouped by the kind of record, which its field names tell. */
export function groupIdsByKind(records) {
  const getKind = (record) => Object.keys(record).join();
  const identifiedRecords = records.filter((record) => record.id);
  return [
    ...[...new Set(identifiedRecords.map(getKind))].map((kind) =>
      identifiedRecords.filter((record) => getKind(record) === kind).map(({ id }) => id),
    ),
    records.flatMap((record) => record.thread_id ?? []),
    records.flatMap((record) => record.photo_keys ?? record.photo_key ?? []),
  ];
}

/** Values for mutations to insert, grouped by kind. The ids and addresses include those of `records`. */
export function buildValueGroups(records) {
  const ids = groupIdsByKind(records).flat();
  return {
    ids: [...ids, randomUUID(), ids[0].toUpperCase(), `urn:uuid:${ids[0]}`],
    emails: [...records.flatMap((record) => record.email ?? []), "NEW@Family.Example", "a@b"],
    cursors: buildCursors(ids[0]),
    texts: TEXTS,
    unstorableTexts: UNSTORABLE_TEXTS,
    longTexts: LONG_TEXTS,
    dates: DATES,
    times: TIMES,
    instants: INSTANTS,
    numbers: [...NUMBERS, ...NUMBERS.map(String)],
    timeZones: TIME_ZONES,
    containers: CONTAINERS,
    literals: [true, false, null, undefined],
  };
}
