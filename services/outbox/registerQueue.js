import { ENDPOINTS } from "@/config/endpoints";
import { mergeMarks } from "@/rules/attendanceMerge";
import { getRegisterQuery, HOME_QUERY } from "@/services/cache/queries";
import { isTransientError, NetworkError } from "@/services/errors";
import { applyEdits, getRegisterId, getSavedMarks, hasChangedMarks } from "@/utils/registers";

const BLANK_BASE = { savedAt: null, marks: [] };

const toWireMark = ({ student_id, status, note }) => ({ student_id, status, note });
const toBase = (register) => ({
  savedAt: register.saved_at,
  marks: register.marks.map(toWireMark),
});

const updatePayload = (item, changes) => ({ ...item, payload: { ...item.payload, ...changes } });
const rebaseItem = (item, register) => updatePayload(item, { base: toBase(register) });

/** `register` as the teacher saw it. If it changed under her edits, a null `savedAt` makes the server answer 409. */
function getEditedBase(register, baseMarks) {
  const base = toBase(register);
  return hasChangedMarks(base.marks, baseMarks)
    ? { savedAt: null, marks: applyEdits(base.marks, baseMarks) }
    : base;
}

function startAttempt(item) {
  if (item?.state !== "waiting" || item.payload.attempt) return item;
  const { clientId, marks } = item.payload;
  return updatePayload(item, { attempt: { clientId, marks: marks.map(toWireMark) } });
}

function addSessionToHome(home, register) {
  if (home?.today !== register.date) return undefined;
  const addSession = (sessions) => [
    ...sessions.filter((session) => session.period_id !== register.period_id),
    { period_id: register.period_id, saved_at: register.saved_at, totals: register.totals },
  ];
  return {
    ...home,
    classes: home.classes.map((item) =>
      item.id === register.class_id ? { ...item, sessions: addSession(item.sessions) } : item,
    ),
  };
}

/**
 * Saves registers through the outbox, one item per register. Its payload holds:
 * - `marks` and `clientId`: the teacher's latest save
 * - `base`: the server's version that the save started from
 * - `attempt`: a save that may have reached the server. It is repeated until answered, and a newer
 *   save is then rebased on that answer, so a teacher never conflicts with herself.
 * - `conflicts`: the students to ask about while the item's state is "conflict"
 * - `remoteSave`: the author and time of the save that those conflict with
 */
export function createRegisterQueue({ api, cache, outbox, connectivity, createId }) {
  // A save made online overwrites whatever its first attempt finds. It still names its base and is
  // rebased on the 409, because a request without one would erase newer saves if it arrived late.
  const overwritingClientIds = new Set();

  async function cacheRegister(registerKey, register) {
    const registerQuery = getRegisterQuery(registerKey);
    await cache.queryClient.cancelQueries(registerQuery);
    await cache.write(registerQuery, () => register);
    await cache.write(HOME_QUERY, (home) => addSessionToHome(home, register));
  }

  function mergeItem(item, register) {
    const { marks, conflicts } = mergeMarks({
      baseMarks: item.payload.base.marks,
      localMarks: item.payload.marks,
      remoteMarks: register.marks,
    });
    const remoteSave = {
      authorId: register.taken_by,
      authorName: register.taken_by_name,
      savedAt: register.saved_at,
    };
    return {
      ...updatePayload(rebaseItem(item, register), {
        marks,
        conflicts,
        remoteSave,
        clientId: createId(),
      }),
      state: conflicts.length > 0 ? "conflict" : "waiting",
    };
  }

  /** Applies an answer, unless the item was discarded or another browser tab has applied it. */
  function finishAttempt({ id, payload }, getNextItem) {
    return outbox.update(id, (current) =>
      current?.payload.attempt?.clientId === payload.attempt.clientId
        ? getNextItem(updatePayload(current, { attempt: null }))
        : current,
    );
  }

  async function sendItem({ id, payload }) {
    const shouldOverwrite = overwritingClientIds.delete(payload.clientId);
    // Without an attempt, a newer save replaces this one, and marks since corrected are never sent.
    if (connectivity.isOffline()) throw new NetworkError();
    const item = await outbox.update(id, startAttempt);
    if (item?.state !== "waiting") return;

    const { registerKey, attempt, base } = item.payload;
    try {
      const saved = await api.put(ENDPOINTS.attendance, {
        ...registerKey,
        marks: attempt.marks,
        client_id: attempt.clientId,
        base_saved_at: base.savedAt,
      });
      await cacheRegister(registerKey, saved);
      await finishAttempt(item, (current) =>
        current.payload.clientId === attempt.clientId ? null : rebaseItem(current, saved),
      );
      cache.invalidateTopics(["attendance"]);
    } catch (error) {
      if (error.code === "conflict") {
        const resolveConflict = shouldOverwrite ? rebaseItem : mergeItem;
        await cacheRegister(registerKey, error.details.current);
        return finishAttempt(item, (current) => resolveConflict(current, error.details.current));
      }
      if (!isTransientError(error)) {
        await finishAttempt(item, (current) => current);
        cache.invalidateTopics(["roster"]);
      }
      throw error;
    }
  }

  outbox.registerSender("register", { send: sendItem });

  /**
   * `register` is the one on screen, `edits` the taps made on it, and `title` its name for the user.
   * `baseMarks` are the saved marks that those taps replaced.
   * With `isBaseUnknown`, the edits began before the saved marks loaded, so they overwrite none.
   */
  function saveRegister({
    registerKey,
    register,
    edits,
    baseMarks = {},
    title,
    isBaseUnknown = false,
  }) {
    const id = getRegisterId(registerKey);
    return outbox.enqueue(id, (queuedItem) => {
      // Read here, because an earlier save may have been answered since the screen was drawn.
      const cachedRegister = cache.queryClient.getQueryData(getRegisterQuery(registerKey).queryKey);
      const latestRegister = cachedRegister ?? register;
      const clientId = createId();
      if (cachedRegister && !isBaseUnknown && !queuedItem && !connectivity.isOffline())
        overwritingClientIds.add(clientId);

      const {
        base = isBaseUnknown ? BLANK_BASE : getEditedBase(latestRegister, baseMarks),
        attempt = null,
      } = queuedItem?.payload ?? {};
      const marks = applyEdits(getSavedMarks(latestRegister, queuedItem), edits);
      return {
        kind: "register",
        queueKey: id,
        payload: { registerKey, title, marks, clientId, base, attempt },
      };
    });
  }

  return { saveRegister };
}
