import { useEffect, useState } from "react";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { MINUTE_MS } from "@/rules/durations";
import { STALE_PREVIEW_MESSAGE } from "@/rules/imports";
import { ignoreError, UserError } from "@/services/errors";

const APPLY_TIMEOUT_MS = 5 * MINUTE_MS;
const PROGRESS_INTERVAL_MS = 400;
// An expired preview is not found once it has been deleted.
const STALE_ERROR_CODES = ["stale_preview", "not_found"];

/** Applies the preview with `importId`, polling its progress meanwhile. */
export function useImportApplication(importId, onApplied) {
  const { api, cache } = useSession();
  const [attemptedId, setAttemptedId] = useState(null);
  const [staleId, setStaleId] = useState(null);
  const [percent, setPercent] = useState(0);

  const action = useAction(async () => {
    setAttemptedId(importId);
    setPercent(0);
    const result = await api
      .request({
        method: "POST",
        path: ENDPOINTS.admin.applyImport(importId),
        timeoutMs: APPLY_TIMEOUT_MS,
      })
      .catch((error) => {
        if (!STALE_ERROR_CODES.includes(error.code)) throw error;
        setStaleId(importId);
        throw new UserError(STALE_PREVIEW_MESSAGE);
      });
    cache.invalidateTopics(["roster"]);
    onApplied(result);
  });

  useEffect(() => {
    if (!action.isPending) return undefined;
    const pollProgress = () =>
      api
        .get(ENDPOINTS.admin.importProgress(attemptedId))
        .then((status) => setPercent(status.progress_percent), ignoreError);
    const timer = setInterval(pollProgress, PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [action.isPending, api, attemptedId]);

  const errorMessage = attemptedId === importId ? action.errorMessage : null;
  return { ...action, errorMessage, percent, isStale: staleId === importId };
}
