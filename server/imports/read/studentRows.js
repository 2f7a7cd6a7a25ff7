import { GUARDIAN_ATTRIBUTES, GUARDIAN_NUMBERS } from "@chalkpost/rules/imports.js";
import { groupBy } from "../../groupBy.js";
import {
  CELL_SCHEMAS,
  filterActiveRows,
  hasValue,
  readClass,
  readName,
  readOptionalCell,
} from "./cells.js";
import { createGuardianFilter, hasContact, readGuardian } from "./contacts.js";
import { getImpliedRelation } from "./headers.js";
import { toMatchKey, toNameKey } from "./text.js";

function listContactColumns(mapping) {
  return GUARDIAN_NUMBERS.flatMap((number) => {
    const prefix = `guardian_${number}_`;
    const headers = GUARDIAN_ATTRIBUTES.map((attribute) => mapping[prefix + attribute]).filter(
      Boolean,
    );
    return headers.length > 0
      ? { prefix, impliedRelation: headers.map(getImpliedRelation).find(Boolean) }
      : [];
  });
}

function readEntry({ review, options, classes }, row, contactColumns) {
  const schoolClass = readClass(review, row, row.values.class ?? options.class_name);
  return {
    row,
    name: readName(review, row) ?? "",
    externalId: readOptionalCell(review, row, "external_id", CELL_SCHEMAS.externalId),
    classId: schoolClass && classes.resolveId(schoolClass),
    rollNo: readOptionalCell(review, row, "roll_no", CELL_SCHEMAS.rollNo),
    contacts: contactColumns
      .filter(({ prefix }) => hasContact(row, prefix))
      .map(({ prefix, impliedRelation }) => ({
        row,
        prefix,
        relation: hasValue(row, `${prefix}relation`)
          ? row.values[`${prefix}relation`]
          : impliedRelation,
      })),
  };
}

function getIdentityKey(review, { row, externalId, classId, name, rollNo }) {
  if (review.isSkipped(row)) return `row ${row.key}`;
  return externalId ? `id ${externalId}` : `name ${classId} ${rollNo} ${toNameKey(name)}`;
}

const isAmbiguousGroup = (entries) =>
  entries.length > 1 && !entries[0].externalId && !entries[0].rollNo;

function askAboutRepeatedNames({ review, options }, [first, second]) {
  return review.askChoice({
    option: "repeated_names",
    message: `Some names repeat within a class, such as ${first.name} on rows ${first.row.number} and ${second.row.number}. Who are they?`,
    choices: [
      { value: "same", label: "One student, with a row for each guardian" },
      { value: "different", label: "Different students who share a name" },
    ],
    answer: options.repeated_names,
  });
}

/** Two mothers or two fathers under one name may be two families, whatever holds for the rest of the file. */
function checkSingleFamily(review, entries) {
  const parentRelations = entries
    .flatMap((entry) => entry.contacts.map((contact) => toMatchKey(contact.relation ?? "")))
    .filter((relation) => ["mother", "father"].includes(relation));
  if (new Set(parentRelations).size === parentRelations.length) return;
  for (const { row, name } of entries)
    review.addError(
      row,
      "full_name",
      `There may be two students called ${name} in this class. Add a student ID or roll number to their rows.`,
    );
}

function checkSameStudent(review, [first, ...others]) {
  for (const { row, name, classId, rollNo } of others) {
    const hasOtherRollNo = rollNo && first.rollNo && rollNo !== first.rollNo;
    if (toNameKey(name) !== toNameKey(first.name) || classId !== first.classId || hasOtherRollNo)
      review.addError(
        row,
        "external_id",
        `Row ${first.row.number} has this ID with another name, class or roll number`,
      );
  }
}

/** Returns `students`, each `{ rows, name, externalId, classId, rollNo, guardians }`. */
export function readStudentRows(context, rows, mapping) {
  const { review } = context;
  const contactColumns = listContactColumns(mapping);
  const entries = filterActiveRows(review, rows).map((row) =>
    readEntry(context, row, contactColumns),
  );
  const isGuardian = createGuardianFilter(
    context,
    entries.flatMap((entry) => entry.contacts),
  );
  let groups = [...groupBy(entries, (entry) => getIdentityKey(review, entry)).values()];

  const ambiguousGroups = groups.filter(isAmbiguousGroup);
  if (ambiguousGroups.length > 0) {
    const answer = askAboutRepeatedNames(context, ambiguousGroups[0]);
    if (!answer) return {};
    if (answer === "same") ambiguousGroups.forEach((group) => checkSingleFamily(review, group));
    else
      groups = groups.flatMap((group) =>
        isAmbiguousGroup(group) ? group.map((entry) => [entry]) : [group],
      );
  }

  const students = groups.map((group) => {
    checkSameStudent(review, group);
    const { name, externalId, classId } = group[0];
    return {
      rows: group.map((entry) => entry.row),
      name,
      externalId,
      classId,
      rollNo: group.find((entry) => entry.rollNo)?.rollNo ?? null,
      guardians: group
        .flatMap((entry) => entry.contacts)
        .filter(isGuardian)
        .map((contact) => readGuardian(review, contact)),
    };
  });
  return { students };
}
