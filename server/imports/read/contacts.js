import { groupBy } from "../../groupBy.js";
import {
  CELL_SCHEMAS,
  hasValue,
  NAME_FIELDS,
  readCell,
  readName,
  readOptionalCell,
} from "./cells.js";
import { splitWords, toExcerpt, toMatchKey } from "./text.js";

const GUARDIAN_KIND =
  /^(step|foster|adoptive|legal)?(mother|father|mum|mom|dad|parent|guardian|carer|caregiver)+s?$/;
const UNSTATED_KIND = "Not stated";

const getKind = (contact) => toExcerpt(contact.relation ?? UNSTATED_KIND);
const isGuardianKind = (kind) =>
  kind === UNSTATED_KIND || GUARDIAN_KIND.test(splitWords(kind).join(""));

// A contact is `{ row, prefix, relation }`: the cells of `row` whose fields start with `prefix`.

export function hasContact(row, prefix) {
  return [...NAME_FIELDS, "email", "phone"].some((attribute) => hasValue(row, prefix + attribute));
}

/** Asks which kinds of contact are guardians, if that is in doubt. Returns a predicate for contacts. */
export function createGuardianFilter({ review, options }, contacts) {
  const getKindKey = (contact) => toMatchKey(getKind(contact));
  const choices = [...groupBy(contacts, getKindKey)]
    .map(([value, group]) => ({
      value,
      label: getKind(group[0]),
      description: `${group.length} in this file`,
    }))
    .sort((first, second) => isGuardianKind(second.label) - isGuardianKind(first.label));
  const defaultKinds = choices
    .filter(({ label }) => isGuardianKind(label))
    .map(({ value }) => value);
  const kinds = new Set(options.guardian_kinds?.map(toMatchKey) ?? defaultKinds);
  if (defaultKinds.length < choices.length || options.guardian_kinds) {
    review.addQuestion(
      {
        option: "guardian_kinds",
        type: "choices",
        message: "Which kinds of contact are guardians?",
        required: false,
        choices,
        answer: [...kinds],
      },
      Boolean(options.guardian_kinds),
    );
  }
  return (contact) => kinds.has(getKindKey(contact));
}

/** A blank cell is read as null. */
export function readGuardian(review, { row, prefix, relation }) {
  const hasName = NAME_FIELDS.some((attribute) => hasValue(row, prefix + attribute));
  return {
    row,
    prefix,
    name: hasName ? readName(review, row, prefix) : null,
    relation: relation
      ? readCell(review, row, `${prefix}relation`, CELL_SCHEMAS.relation, relation)
      : null,
    email: readOptionalCell(review, row, `${prefix}email`, CELL_SCHEMAS.email),
    phone: readOptionalCell(review, row, `${prefix}phone`, CELL_SCHEMAS.phone),
  };
}
