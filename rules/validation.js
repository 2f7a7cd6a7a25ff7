import * as v from "valibot";

const MAX_FIELD_ERRORS = 20;

function describeIssue(issue) {
  return issue.input === undefined ? "This is required" : "This value isn't allowed";
}

/** Returns `{ value }`, or `{ fields }` mapping each invalid field's dot path to its first message. */
export function validateInput(schema, input) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true, message: describeIssue });
  if (result.success) return { value: result.output };

  const fields = {};
  for (const issue of result.issues.slice(0, MAX_FIELD_ERRORS)) {
    fields[v.getDotPath(issue) ?? "request"] ??= issue.message;
  }
  return { fields };
}
