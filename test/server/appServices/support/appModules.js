import { register } from "node:module";

// The imports are dynamic because static ones would be resolved before the hooks are registered.
register("./moduleHooks.js", import.meta.url);

export const { createServices } = await import("@/services/createServices");
export const { observeQuery } = await import("@/services/cache/observeQuery");
export const queries = await import("@/services/cache/queries");
export const { NetworkError, StorageError } = await import("@/services/errors");
export const registers = await import("@/utils/registers");
export const { saveEntry } = await import("@/services/saveEntry");
