import {
  cleanText,
  isSameName,
  splitWords,
  stripLeadingZeros,
  toMatchKey,
  toNameKey,
} from "../read/text.js";

const DEFAULT_TEXT = "Guardian";

const getRealName = ({ name }) => (name === DEFAULT_TEXT ? null : name);
const toDigits = (phone) => phone?.replace(/\D/g, "") ?? "";
const hasSameName = (first, second) =>
  toNameKey(first.name ?? DEFAULT_TEXT) === toNameKey(second.name ?? DEFAULT_TEXT);
const hasSameEmail = (first, second) => Boolean(first.email) && first.email === second.email;
const hasSameDetails = (first, second) =>
  first.email === second.email &&
  hasSameName(first, second) &&
  toDigits(first.phone) === toDigits(second.phone) &&
  toMatchKey(first.relation ?? DEFAULT_TEXT) === toMatchKey(second.relation ?? DEFAULT_TEXT);

// From the strongest evidence to the weakest.
const MATCH_RULES = [
  hasSameEmail,
  hasSameDetails,
  (guardian, known) => Boolean(getRealName(guardian)) && hasSameName(guardian, known),
  (guardian, known) =>
    !getRealName(guardian) && !guardian.email && toDigits(guardian.phone) === toDigits(known.phone),
];

/** `[attribute, key]` pairs that identify a person. A name ignores accents, punctuation and word order. */
function listIdentifiers(guardian) {
  const nameKey = splitWords(getRealName(guardian) ?? "")
    .sort()
    .join(" ");
  return [
    ["email", guardian.email],
    ["full_name", nameKey],
    ["phone", toDigits(guardian.phone)],
  ].filter(([, key]) => key);
}

/** Maps each identifier of the school's removed and restricted guardians to one of them. */
export function indexBlockedGuardians(guardians) {
  return new Map(
    guardians
      .filter((guardian) => guardian.archived || guardian.restricted)
      .flatMap((guardian) => listIdentifiers(guardian).map(([, key]) => [key, guardian])),
  );
}

/** A household shares its phone, so the number identifies only a guardian with no name or address. */
function findBlock(blockedGuardians, guardian) {
  const [attribute, key] =
    listIdentifiers(guardian)
      .filter(([name], index) => name !== "phone" || index === 0)
      .find(([, identifier]) => blockedGuardians.has(identifier)) ?? [];
  return attribute && { attribute, blocked: blockedGuardians.get(key) };
}

/** An address belongs to one guardian of a student, so a second person who shares it goes without. */
function removeDuplicates(review, guardians) {
  const distinctGuardians = [];
  for (const guardian of guardians) {
    const owner = distinctGuardians.find((other) => hasSameEmail(guardian, other));
    if (owner && (!guardian.name || hasSameName(guardian, owner))) continue;
    const candidate = owner ? { ...guardian, email: null } : guardian;
    if (distinctGuardians.some((other) => hasSameDetails(candidate, other))) continue;
    if (owner)
      review.addWarning(
        guardian.row,
        `${guardian.prefix}email`,
        `Another guardian of this student has this address, so ${guardian.name} is imported without it`,
      );
    distinctGuardians.push(candidate);
  }
  return distinctGuardians;
}

function matchGuardians(guardians, knownGuardians) {
  const matches = new Map();
  const unmatchedGuardians = new Set(knownGuardians);
  for (const isMatch of MATCH_RULES) {
    for (const guardian of guardians.filter((item) => !matches.has(item))) {
      const known = [...unmatchedGuardians].find((item) => isMatch(guardian, item));
      if (unmatchedGuardians.delete(known)) matches.set(guardian, known);
    }
  }
  return matches;
}

/** A blank cell never erases a stored value, and a number that has lost its leading 0 or + is no change. */
function listChangedFields(guardian, known) {
  return ["name", "relation", "email", "phone"].filter((field) => {
    if (guardian[field] === null) return false;
    if (field === "phone" && guardian.phone === stripLeadingZeros(toDigits(known.phone)))
      return false;
    return field === "name"
      ? !isSameName(known.name, guardian.name)
      : cleanText(known[field] ?? "") !== guardian[field];
  });
}

/**
 * Returns `{ guardian, known, changedFields }` for each guardian of a student that may be imported.
 * Holds each row that names a restricted guardian, or would add or change a blocked one.
 */
export function filterImportableGuardians(review, blockedGuardians, guardians, knownGuardians) {
  const distinctGuardians = removeDuplicates(
    review,
    guardians.filter(({ row }) => !review.isSkipped(row)),
  );
  const matches = matchGuardians(distinctGuardians, knownGuardians);
  return distinctGuardians.flatMap((guardian) => {
    const known = matches.get(guardian);
    const changedFields = known ? listChangedFields(guardian, known) : [];
    const isAlreadyAllowed = known && !known.restricted && changedFields.length === 0;
    const block = known?.restricted
      ? { attribute: guardian.email ? "email" : "full_name", blocked: known }
      : (findBlock(blockedGuardians, guardian) ?? (known && findBlock(blockedGuardians, known)));
    if (isAlreadyAllowed || !block) return { guardian, known, changedFields };

    const { name, restricted } = block.blocked;
    review.holdRow(
      guardian.row,
      guardian.prefix + block.attribute,
      `This matches ${name}, a guardian who ${restricted ? "is restricted" : "was removed"}.`,
    );
    return [];
  });
}

/** Plans one result of filterImportableGuardians. Returns its description, or null if nothing changes. */
export function planGuardian({ review, plan }, studentId, { guardian, known, changedFields }) {
  if (!known) {
    const { email, phone } = guardian;
    const name = guardian.name ?? DEFAULT_TEXT;
    const relation = guardian.relation ?? DEFAULT_TEXT;
    plan.guardians.push({ student_id: studentId, name, relation, email, phone });
    review.countRecord("guardians", "added");
    return `${relation}: ${[guardian.name, email ?? phone].filter(Boolean).join(", ")}`;
  }

  review.countRecord("guardians", changedFields.length > 0 ? "changed" : "unchanged");
  if (changedFields.length === 0) return null;
  if (known.email && changedFields.includes("email"))
    review.addWarning(
      guardian.row,
      `${guardian.prefix}email`,
      `This address takes over ${known.name}'s access and chats from ${known.email}`,
    );
  plan.guardians.push({
    ...known,
    ...Object.fromEntries(changedFields.map((field) => [field, guardian[field]])),
  });
  return `${known.name}: ${changedFields.map((field) => `${known[field] ?? "blank"} → ${guardian[field]}`).join(", ")}`;
}
