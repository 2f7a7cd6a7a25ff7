import { STALE_PREVIEW_MESSAGE } from "@chalkpost/rules/imports.js";
import { HttpError } from "../http/errors.js";

export class StalePreviewError extends HttpError {
  constructor() {
    super(409, "stale_preview", STALE_PREVIEW_MESSAGE);
  }
}
