import assert from "node:assert/strict";
import { test } from "node:test";
import { getLaterStatus } from "@chalkpost/rules/chat.js";

test("getLaterStatus never moves a status back", () => {
  for (const [earlier, later] of [
    ["sent", "delivered"],
    ["sent", "read"],
    ["delivered", "read"],
  ]) {
    assert.equal(getLaterStatus(earlier, later), later);
    assert.equal(getLaterStatus(later, earlier), later);
  }
});
