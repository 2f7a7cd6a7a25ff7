// badInput.test.js sends these files through their routes. Calling the readers directly tries many more.
import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { FileError } from "../../../server/imports/read/FileError.js";
import { normalizePhoto } from "../../../server/photos/normalizePhoto.js";
import { planFile } from "../imports/planning.js";
import { generateMalformedImage, generateMalformedRoster } from "./support/files.js";
import { INPUT_COUNT, SEED } from "./support/fuzzSettings.js";
import { createRandom } from "./support/random.js";

const FILE_COUNT = INPUT_COUNT / 10;
// JSON.stringify escapes NUL and unpaired surrogates, both of which jsonb rejects.
const UNSTORABLE_ESCAPE = /(?<!\\)\\u(0000|d[89a-f])/;

test("a malformed image is refused or becomes a JPEG", async () => {
  const random = createRandom(SEED);
  for (let index = 0; index < FILE_COUNT; index += 1) {
    await normalizePhoto(generateMalformedImage(random)).then(
      async ({ full }) => assert.equal((await sharp(full).metadata()).format, "jpeg"),
      (error) => assert.equal(error.code, "invalid_photo"),
    );
  }
});

test("a malformed roster is refused with a reason or gives a plan that can be stored", async () => {
  const random = createRandom(SEED);
  for (let index = 0; index < FILE_COUNT; index += 1) {
    await planFile(generateMalformedRoster(random)).then(
      ({ plan }) => assert.doesNotMatch(JSON.stringify({ plan }), UNSTORABLE_ESCAPE),
      (error) => assert.ok(error instanceof FileError, `index=${index} ${error.stack}`),
    );
  }
});
