import { idSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { ValidationError } from "../http/errors.js";
import { parseInput } from "../http/requestSchemas.js";
import { toHttpError } from "../http/toHttpError.js";
import { sendFrame } from "./connectionRegistry.js";

const envelopeSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ type: v.string() }));

/** Validates one incoming frame and runs its handler. Any failure is answered with an `error` frame. */
export async function handleFrame(context, frames, connection, data) {
  let envelope = null;
  try {
    envelope = parseInput(envelopeSchema, data.toString());
    if (!Object.hasOwn(frames, envelope.type))
      throw new ValidationError({ type: "This value isn't allowed" });
    const { schema, handle } = frames[envelope.type];
    await handle(context, connection, parseInput(schema, envelope));
  } catch (error) {
    const clientId = v.is(idSchema, envelope?.client_id) ? envelope.client_id : undefined;
    const httpError = toHttpError(error, context.logger);
    sendFrame(connection, {
      type: "error",
      status: httpError.statusCode,
      ...httpError.toJSON(),
      client_id: clientId,
    });
  }
}
