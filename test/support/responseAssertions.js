import assert from "node:assert/strict";

export function assertStatus(response, status) {
  assert.equal(
    response.status,
    status,
    `expected status=${status}, got ${response.status}: ${JSON.stringify(response.body.error)}`,
  );
}

export function assertErrorCode(response, status, code) {
  assertStatus(response, status);
  assert.equal(response.body.error.code, code);
}

/** Asserts a 422 that names exactly `fieldNames`. */
export function assertInvalidFields(response, ...fieldNames) {
  assertStatus(response, 422);
  assert.deepEqual(Object.keys(response.body.error.fields), fieldNames);
}

/** Compares only the properties that `expected` has. */
export function assertProperties(actual, expected) {
  const entries = Object.keys(expected).map((name) => [name, actual[name]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}
