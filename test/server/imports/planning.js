import { importOptionsSchema } from "@chalkpost/rules/imports.js";
import * as v from "valibot";
import { planImport } from "../../../server/imports/plan/planImport.js";

const EMPTY_ROSTER = {
  today: "2027-01-11",
  classes: [],
  students: [],
  enrolments: [],
  guardians: [],
  staff: [],
  assignments: [],
  periods: [],
};

/** Plans `content` for a school that has only `roster`, without a server. `lines` has one line of text per change. */
export async function planFile(content, options = {}, roster = {}) {
  const { preview, plan } = await planImport({
    bytes: Buffer.from(content),
    options: v.parse(importOptionsSchema, options),
    loadRoster: async () => ({ ...EMPTY_ROSTER, ...roster }),
    listTakenEmails: async () => [],
  });
  const lines = preview.changes
    .filter((change) => change.action !== "excluded")
    .map((change) => [change.title, ...change.details].join(" | "));
  return {
    ...preview,
    plan,
    lines,
    askedOptions: preview.questions.map((question) => question.option),
  };
}
