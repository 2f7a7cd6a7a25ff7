// JSON Schema for responses. Fastify serialises only declared properties, so a column that a
// query happens to return cannot leak.

export const STRING = { type: "string" };
export const INTEGER = { type: "integer" };
export const NUMBER = { type: "number" };
export const BOOLEAN = { type: "boolean" };
export const UUID = { type: "string", format: "uuid" };
export const DATE = { type: "string", format: "date" };
export const INSTANT = { type: "string", format: "date-time" };
export const BINARY = { type: "string", format: "binary" };
export const NO_CONTENT = { type: "null", description: "No content" };

export function allowNull(schema) {
  return { ...schema, nullable: true };
}

export function defineEnum(values) {
  return { type: "string", enum: values };
}

export function defineObject(properties) {
  return { type: "object", properties };
}

export function defineArray(items) {
  return { type: "array", items };
}

export function definePage(itemSchema, extraProperties = {}) {
  return defineObject({
    items: defineArray(itemSchema),
    next: allowNull(STRING),
    ...extraProperties,
  });
}
