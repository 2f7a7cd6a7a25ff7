import * as v from "valibot";
import { corruptBytes, generateMalformedImage, generateMalformedRoster } from "./files.js";
import { getAtPath, listPaths, replaceAtPath } from "./objectPaths.js";
import { encodeRequest } from "./sendRequest.js";
import { buildValueGroups, groupIdsByKind } from "./values.js";

// Node refuses a request line of 16 kB before any route sees it.
const MAX_PATH_LENGTH = 15000;
const NESTING_DEPTH = 5000;
const CONTENT_TYPES = [
  "application/json",
  "application/json; charset=utf-16",
  "application/x-www-form-urlencoded",
  "multipart/form-data",
  "multipart/form-data; boundary=x",
  "text/plain",
  ";",
];
const MALFORMED_BODIES = [
  "",
  "null",
  "1",
  '"text"',
  "[]",
  "{",
  '{"a":1e999}',
  '{"__proto__":{"isAdmin":true}}',
  '{"type":"constructor"}',
  "a=%ff&a=%",
  "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${"}".repeat(NESTING_DEPTH)}`,
].map((text) => Buffer.from(text));
const OVERSIZED_BODY = Buffer.alloc(256 * 1024 + 1, " ");
const PATH_SUFFIXES = [
  "%",
  "%00",
  "%ED%A0%BD",
  "/..",
  "//",
  "?a=%",
  "?cursor=a&cursor=b",
  "?__proto__=1",
  "x".repeat(300),
];

/** Each field of a Valibot object or variant schema, as `[name, schema]`. */
function listFields(schema) {
  return schema?.options?.flatMap(listFields) ?? Object.entries(schema?.entries ?? {});
}

/** Mutates valid inputs with edge-case values and the ids of `records`. Most mutations keep the input valid. */
export function createMutator(random, records) {
  const valueGroups = buildValueGroups(records);
  const idGroups = groupIdsByKind(records);
  const { pickItem, pickInteger } = random;
  const groups = Object.values(valueGroups);
  const validGroupsBySchema = new Map();
  const pickAnyValue = () => pickItem(pickItem(groups));

  function pickValidValue(schema) {
    if (!validGroupsBySchema.has(schema)) {
      const picklistOptions = (schema.wrapped ?? schema).options ?? [];
      const validGroups = [...groups, picklistOptions]
        .map((group) => group.filter((value) => v.is(schema, value)))
        .filter((group) => group.length > 0);
      validGroupsBySchema.set(schema, validGroups.length > 0 ? validGroups : groups);
    }
    return pickItem(pickItem(validGroupsBySchema.get(schema)));
  }

  function setValidField(input, schema) {
    const fields = listFields(schema);
    if (fields.length === 0) return input;
    const [name, fieldSchema] = pickItem(fields);
    const similarIds = idGroups.find((ids) => ids.includes(input[name]));
    return { ...input, [name]: similarIds ? pickItem(similarIds) : pickValidValue(fieldSchema) };
  }

  function replaceNestedValue(input, getReplacement) {
    const path = pickItem([...listPaths(input), ["unknown_field"]]);
    return replaceAtPath(input, path, getReplacement(getAtPath(input, path)));
  }

  function pickSimilarValue(value) {
    if (Array.isArray(value))
      return pickItem([[...value, ...value], value.slice(1), [value[0], value[0]]]);
    return pickItem(
      [...idGroups, ...groups].find((group) => group.includes(value)) ?? valueGroups.texts,
    );
  }

  const setSimilarValue = (input) => replaceNestedValue(input, pickSimilarValue);
  const setAnyValue = (input, schema) =>
    replaceNestedValue(setValidField(input, schema), pickAnyValue);

  function mutateFields(input, schema) {
    const mutated = pickItem([setValidField, setValidField, setSimilarValue, setAnyValue])(
      input,
      schema,
    );
    return pickInteger(3) === 0 ? mutateFields(mutated, schema) : mutated;
  }

  function corruptBody(bytes = Buffer.alloc(0)) {
    return pickItem([corruptBytes(random, bytes), pickItem(MALFORMED_BODIES)]);
  }

  function corruptEncoding(encoded) {
    const change = pickItem([
      { path: encoded.path + pickItem(PATH_SUFFIXES) },
      { contentType: pickItem(CONTENT_TYPES) },
      { bytes: corruptBody(encoded.bytes) },
      { bytes: pickItem([OVERSIZED_BODY, ...MALFORMED_BODIES]) },
      { headers: { Authorization: `Bearer ${pickItem(valueGroups.cursors)}.e30.` } },
    ]);
    return { contentType: "application/json", ...encoded, ...change };
  }

  /** Resolves to the encoded mutation of `request`. `schema` is that of its route. */
  async function mutateRequest(request, schema = {}) {
    const partSchemas = { params: schema.params, query: schema.querystring, body: schema.body };
    const parts = Object.keys(partSchemas).filter((part) => request[part] ?? partSchemas[part]);
    const mutated = { ...request };
    if (request.file && (!request.body || pickInteger(4) > 0)) {
      mutated.file = request.body
        ? generateMalformedRoster(random)
        : generateMalformedImage(random);
    } else if (parts.length > 0) {
      // A changed path usually ends in 404, so the last part is changed more often.
      const part = pickItem([...parts, parts.at(-1), parts.at(-1)]);
      mutated[part] = mutateFields(request[part] ?? {}, partSchemas[part]);
    } else {
      return corruptEncoding(await encodeRequest(request));
    }
    const encoded = await encodeRequest(mutated);
    encoded.path = encoded.path.slice(0, MAX_PATH_LENGTH);
    return pickInteger(8) === 0 ? corruptEncoding(encoded) : encoded;
  }

  /** The bytes of a mutation of `frame`. */
  function mutateFrame(frame, schema) {
    const bytes = Buffer.from(JSON.stringify(mutateFields(frame, schema)));
    return pickInteger(8) === 0 ? corruptBody(bytes) : bytes;
  }

  return { mutateRequest, mutateFrame };
}
