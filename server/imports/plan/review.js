import { getNameText, NAME_FIELDS } from "../read/cells.js";
import { toExcerpt } from "../read/text.js";

const MAX_PROBLEMS_PER_SEVERITY = 5000;
const MAX_OPEN_QUESTIONS = 50;
const ENTITIES = ["classes", "students", "guardians", "staff", "periods"];

/** The person whom `row` is about, or null if it names nobody or `field` is part of that name. */
function getPersonName(row, field) {
  if (!row || NAME_FIELDS.includes(field)) return null;
  return toExcerpt(getNameText(row)) || null;
}

/** A problem with a full name points at the first name's column when the name is split. */
function describeProblem(severity, row, field, message) {
  const mappedField = row?.headers[field] ? field : field?.replace("full_name", "given_name");
  return {
    severity,
    file: row?.file ?? null,
    row: row?.number ?? null,
    row_key: row?.key ?? null,
    name: getPersonName(row, field),
    column: row?.headers[mappedField] ?? null,
    value: toExcerpt(row?.values[mappedField] ?? "") || null,
    message,
  };
}

/**
 * Collects what the admin sees of an import. An error skips its row and blocks the import until the
 * row is excluded. A held row is skipped without blocking. A warning only informs.
 */
export function createReview(options) {
  const excludedKeys = new Set(options.excluded_rows);
  const releasedKeys = new Set(options.released_rows);
  const skippedKeys = new Set(excludedKeys);
  const problems = { error: [], held: [], warning: [] };
  const openQuestions = [];
  const answeredQuestions = [];
  const changes = [];
  const counts = Object.fromEntries(
    ENTITIES.map((entity) => [entity, { added: 0, changed: 0, unchanged: 0 }]),
  );
  let problemCount = 0;

  /** `row` is null for a problem with the whole file, and `field` for one with the whole row. */
  function addProblem(severity, row, field, message) {
    if (excludedKeys.has(row?.key)) return;
    if (row && severity !== "warning") skippedKeys.add(row.key);
    problemCount += 1;
    if (problems[severity].length < MAX_PROBLEMS_PER_SEVERITY)
      problems[severity].push(describeProblem(severity, row, field, message));
  }

  function addQuestion(question, isAnswered = question.answer !== undefined) {
    const indexedQuestion = { ...question, index: openQuestions.length + answeredQuestions.length };
    if (isAnswered) answeredQuestions.push(indexedQuestion);
    else if (!question.key || openQuestions.length < MAX_OPEN_QUESTIONS)
      openQuestions.push(indexedQuestion);
  }

  const needsAnswer = () => openQuestions.some((question) => question.required);

  function countRecord(entity, action) {
    counts[entity][action] += 1;
  }

  return {
    addQuestion,
    needsAnswer,
    countRecord,
    isSkipped: (row) => skippedKeys.has(row.key),
    addError: (row, field, message) => addProblem("error", row, field, message),
    addWarning: (row, field, message) => addProblem("warning", row, field, message),

    skipRow(row, field, message) {
      addProblem("warning", row, field, message);
      skippedKeys.add(row.key);
    },

    holdRow(row, field, message) {
      if (releasedKeys.has(row.key))
        addProblem("warning", row, field, `${message} The row is imported without them.`);
      else addProblem("held", row, field, message);
    },

    /** Returns `question.answer` if it is one of the choices. Otherwise the question stays open. */
    askChoice(question) {
      const answer = question.choices.find(({ value }) => value === question.answer)?.value;
      addQuestion({ type: "choice", required: true, ...question, answer });
      return answer;
    },

    /** Lists an excluded row among the changes, so that the admin can put it back. */
    registerRow(row) {
      if (!excludedKeys.has(row.key)) return;
      const title = toExcerpt(Object.values(row.values).filter(Boolean).join(", "));
      changes.push({ action: "excluded", row_keys: [row.key], title, details: [] });
    },

    /** Counts a record, and lists it if it is new or `details` describe a change. */
    addRecord(entity, { isNew, rows, title, details }) {
      if (!isNew && details.length === 0) return countRecord(entity, "unchanged");
      const action = isNew ? "added" : "changed";
      changes.push({ action, row_keys: rows.map((row) => row.key), title, details });
      return countRecord(entity, action);
    },

    buildPreview: () => ({
      can_apply: problems.error.length === 0 && !needsAnswer(),
      counts,
      questions: openQuestions,
      answered_questions: answeredQuestions,
      problem_count: problemCount,
      problems: Object.values(problems).flatMap((list) =>
        list.toSorted((first, second) => first.row - second.row),
      ),
      changes,
    }),
  };
}
