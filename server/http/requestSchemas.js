import { idSchema } from "@chalkpost/rules/fields.js";
import { validateInput } from "@chalkpost/rules/validation.js";
import * as v from "valibot";
import { ValidationError } from "./errors.js";

export const idParamsSchema = v.object({ id: idSchema });

/** Returns the parsed `input`, or throws a ValidationError that names each invalid field. */
export function parseInput(schema, input) {
  const { value, fields } = validateInput(schema, input);
  if (fields) throw new ValidationError(fields);
  return value;
}

/** Refuses `changes` that give one of `fieldNames` a different value from `row`. */
export function requireUnchanged(row, changes, fieldNames) {
  const changedField = fieldNames.find(
    (name) => changes[name] !== undefined && changes[name] !== row[name],
  );
  if (changedField)
    throw new ValidationError({ [changedField]: "This can't be changed. Add a new one instead." });
}

/** Fastify's validator compiler for Valibot schemas. */
export function compileValidator({ schema }) {
  return (input) => {
    const { value, fields } = validateInput(schema, input ?? {});
    return fields ? { error: new ValidationError(fields) } : { value };
  };
}
