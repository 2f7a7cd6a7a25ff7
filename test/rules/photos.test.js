import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { getResizeTarget } from "@chalkpost/rules/photos.js";
import fc from "fast-check";
import { checkProperty } from "../support/properties.js";

describe("getResizeTarget", () => {
  test("limits the long edge to 1,600 px", () => {
    assert.deepEqual(getResizeTarget({ width: 4032, height: 3024 }), { width: 1600 });
    assert.deepEqual(getResizeTarget({ width: 900, height: 1601 }), { height: 1600 });
  });

  test("never enlarges a photo", () => {
    const edgeArbitrary = fc.integer({ min: 1, max: 1600 });
    checkProperty(edgeArbitrary, edgeArbitrary, (width, height) =>
      assert.equal(getResizeTarget({ width, height }), null),
    );
  });
});
