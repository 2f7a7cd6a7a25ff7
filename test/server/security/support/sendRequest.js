import { once } from "node:events";
import { request as createHttpRequest } from "node:http";
import { buffer } from "node:stream/consumers";
import { buildUpload } from "../../imports/requests.js";

const toText = (value) => (typeof value === "string" ? value : JSON.stringify(value ?? null));

function encodeFields(fields) {
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, toText(item)]),
  );
  return String(new URLSearchParams(pairs));
}

async function encodeMultipart(options, file) {
  const encoded = new Response(buildUpload(file, options));
  return { contentType: encoded.headers.get("content-type"), bytes: await buffer(encoded.body) };
}

function encodeBody({ body, file, isForm }) {
  if (file) return body ? encodeMultipart(body, file) : { contentType: "image/jpeg", bytes: file };
  if (!body) return {};
  return isForm
    ? { contentType: "application/x-www-form-urlencoded", bytes: Buffer.from(encodeFields(body)) }
    : { contentType: "application/json", bytes: Buffer.from(JSON.stringify(body)) };
}

/** Turns `{ method, url, params?, query?, body?, file?, isForm? }` into `{ method, path, contentType?, bytes? }`. */
export async function encodeRequest(request) {
  const { method, url, params, query } = request;
  const path = url.replace(/:(\w+)|\*/g, (match, name = "*") =>
    encodeURIComponent(toText(params[name]).toWellFormed()),
  );
  return {
    method,
    path: query ? `${path}?${encodeFields(query)}` : path,
    ...(await encodeBody(request)),
  };
}

/** Starts a request whose body the caller writes. Unlike fetch, node:http leaves `path` as it is. */
export function openRequest(baseUrl, person, { method, path, contentType, headers }) {
  const request = createHttpRequest(baseUrl, {
    method,
    path,
    headers: {
      ...(person.client && { Authorization: `Bearer ${person.client.getAccessToken()}` }),
      ...(contentType && { "Content-Type": contentType }),
      ...headers,
    },
  });
  // The server may close the connection after it has answered. An earlier error rejects readResponse.
  return request.on("error", () => {});
}

/** Resolves to `{ status, headers, text }`. */
export async function readResponse(request) {
  const [response] = await once(request, "response");
  return {
    status: response.statusCode,
    headers: response.headers,
    text: String(await buffer(response)),
  };
}

export function sendEncodedRequest(baseUrl, person, encoded) {
  const headers = { "Content-Length": encoded.bytes?.length ?? 0, ...encoded.headers };
  return readResponse(openRequest(baseUrl, person, { ...encoded, headers }).end(encoded.bytes));
}

export async function sendRequest(baseUrl, person, request) {
  return sendEncodedRequest(baseUrl, person, await encodeRequest(request));
}
