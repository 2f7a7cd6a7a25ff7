import * as v from "valibot";

const MAX_FIELD_ERRORS = 20;
const LARGE_FIELD_ITEM_COUNT = 1000;

function describeIssue(issue) {
  return issue.input === undefined ? "This is required" : "This value isn't allowed";
}

function countItems(value) {
  if (Array.isArray(value)) return value.length;
  return value instanceof Object && !ArrayBuffer.isView(value) ? Object.keys(value).length : 0;
}

function hasLargeField(input) {
  return (
    input instanceof Object &&
    Object.values(input).some((value) => countItems(value) > LARGE_FIELD_ITEM_COUNT)
  );
}

/** Returns `{ value }`, or `{ fields }` mapping each invalid field's dot path to its first message. */
export function validateInput(schema, input) {
  const result = v.safeParse(schema, input, {
    // An issue takes hundreds of bytes, so one for each item of a huge list could exhaust the heap.
    abortEarly: hasLargeField(input),
    message: describeIssue,
  });
  if (result.success) return { value: result.output };

  const fields = {};
  for (const issue of result.issues.slice(0, MAX_FIELD_ERRORS)) {
    fields[v.getDotPath(issue) ?? "request"] ??= issue.message;
  }
  return { fields };
}
