import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { resetPasswordSchema } from "@chalkpost/rules/accounts.js";
import { registerKeySchema } from "@chalkpost/rules/attendance.js";
import { messageSchema } from "@chalkpost/rules/chat.js";
import { entrySchema } from "@chalkpost/rules/diary.js";
import { countCodePoints, emailSchema, instantSchema } from "@chalkpost/rules/fields.js";
import { validateInput } from "@chalkpost/rules/validation.js";
import fc from "fast-check";
import { checkProperty } from "../support/properties.js";

const ID = "0b0f6f0e-6f0b-4c57-9d53-2f1f3c1f7a10";
const ENTRY = {
  class_id: ID,
  type: "homework",
  title: "Fractions",
  entry_date: "2027-01-11",
  status: "published",
};

const listInvalidFields = (schema, input) => Object.keys(validateInput(schema, input).fields ?? {});
const isValid = (schema, input) => !validateInput(schema, input).fields;

describe("length limits count code points", () => {
  const LIMITS = [
    ["title", 120, entrySchema, ENTRY],
    ["body", 5000, entrySchema, ENTRY],
    ["text", 2000, messageSchema, {}],
    ["password", 128, resetPasswordSchema, { code: "code" }],
  ];
  const characterArbitrary = fc
    .string({ unit: "binary", minLength: 1, maxLength: 1 })
    .filter((character) => character.trim() !== "" && character !== "\0");

  for (const [fieldName, maxLength, schema, input] of LIMITS) {
    test(`${fieldName} takes up to ${maxLength}`, () => {
      checkProperty(characterArbitrary, (character) => {
        const validateLength = (length) =>
          listInvalidFields(schema, { ...input, [fieldName]: character.repeat(length) });
        assert.deepEqual(validateLength(maxLength), []);
        assert.deepEqual(validateLength(maxLength + 1), [fieldName]);
      });
    });
  }

  test("a password needs 10", () => {
    assert.equal(isValid(resetPasswordSchema, { code: "code", password: "🍎".repeat(9) }), false);
    assert.equal(isValid(resetPasswordSchema, { code: "code", password: "🍎".repeat(10) }), true);
  });

  test("countCodePoints counts an emoji once and a combining mark separately", () => {
    assert.deepEqual(["🍎", "e\u0301"].map(countCodePoints), [1, 2]);
  });
});

describe("fields", () => {
  test("a title cannot be blank or hold NUL or an unpaired surrogate", () => {
    for (const title of [" \n", "a\0", "a\uD83D", "\uDE00a"])
      assert.deepEqual(listInvalidFields(entrySchema, { ...ENTRY, title }), ["title"]);
  });

  test("an entry takes five photos and no more", () => {
    assert.equal(isValid(entrySchema, { ...ENTRY, photo_keys: [..."abcde"] }), true);
    assert.equal(isValid(entrySchema, { ...ENTRY, photo_keys: [..."abcdef"] }), false);
  });

  test("an e-mail address is trimmed and lower-cased", () => {
    assert.deepEqual(validateInput(emailSchema, " Sam.O'Neil+5B@School.Example "), {
      value: "sam.o'neil+5b@school.example",
    });
  });

  test("an e-mail address is one mailbox with a domain", () => {
    for (const email of [
      "sam",
      "sam@school",
      "a@school.example, b@school.example",
      "a@school.example\nBcc: b",
    ])
      assert.equal(isValid(emailSchema, email), false, email);
  });

  test("an instant is normalised to UTC, with or without seconds", () => {
    for (const text of [
      "2027-03-28T08:00Z",
      "2027-03-28T09:00+01:00",
      "2027-03-28T09:00:00+01:00",
      "2027-03-28T08:00:00.000123Z",
    ]) {
      assert.deepEqual(validateInput(instantSchema, text), { value: "2027-03-28T08:00:00.000Z" });
    }
  });

  test("an instant needs an offset and a real date in the supported range", () => {
    for (const text of ["2027-03-28T09:00:00", "2027-02-30T09:00:00Z", "2199-12-31T23:00:00-05:00"])
      assert.equal(isValid(instantSchema, text), false, text);
  });
});

describe("rules across fields", () => {
  test("a due date can equal the entry date but not precede it", () => {
    assert.equal(isValid(entrySchema, { ...ENTRY, due_date: "2027-01-11" }), true);
    assert.deepEqual(validateInput(entrySchema, { ...ENTRY, due_date: "2027-01-10" }).fields, {
      due_date: "The due date can't be before the entry date",
    });
  });

  test("a wrong due date is reported together with another field's error", () => {
    for (const title of ["x".repeat(125), undefined])
      assert.deepEqual(
        listInvalidFields(entrySchema, { ...ENTRY, title, due_date: "2027-01-09" }),
        ["title", "due_date"],
      );
  });

  test("a message needs text or a photo", () => {
    assert.deepEqual(listInvalidFields(messageSchema, { text: "  " }), ["text"]);
    assert.equal(isValid(messageSchema, { photo_key: ID }), true);
  });

  test("period_id is required for period mode and refused for day mode", () => {
    const key = { class_id: ID, date: "2027-01-11" };
    assert.deepEqual(listInvalidFields(registerKeySchema, { ...key, mode: "period" }), [
      "period_id",
    ]);
    assert.deepEqual(listInvalidFields(registerKeySchema, { ...key, mode: "day", period_id: ID }), [
      "period_id",
    ]);
  });
});
