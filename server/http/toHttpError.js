import { DatabaseUnavailableError } from "../database/errors.js";
import { HttpError, ValidationError } from "./errors.js";

/** Maps any thrown value to what the client may see, and logs the unexpected ones. */
export function toHttpError(error, logger) {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) return new HttpError(413, "too_large", "That is too large to send");
  if (error.statusCode === 415)
    return new HttpError(415, "unsupported_type", "That kind of file can't be sent here");
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new ValidationError({ request: "The request couldn't be read" });

  logger.error({ err: error }, "request failed");
  // `syscall` marks a failure of the operating system, such as a full or unwritable PHOTO_DIR.
  if (error instanceof DatabaseUnavailableError || error.syscall)
    return new HttpError(
      503,
      "unavailable",
      "Chalkpost is unavailable just now. Please try again in a moment.",
    );
  return new HttpError(500, "server_error", "Something went wrong on our side. Please try again.");
}
