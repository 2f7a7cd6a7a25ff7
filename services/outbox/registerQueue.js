import { ENDPOINTS } from "@/config/endpoints";
import { mergeMarks } from "@/rules/attendanceMerge";
import { getRegisterQuery, HOME_QUERY } from "@/services/cache/queries";
import { isTransientError } from "@/services/errors";
import { getRegisterId, overlayMarks } from "@/utils/registers";

const toWireMark = ({ student_id, status, note }) => ({ student_id, status, note });
const toBase = (register) => ({
  savedAt: register.saved_at,
  marks: register.marks.map(toWireMark),
});

function addSessionToHome(home, register) {
  if (home?.today !== register.date) return undefined;
  const addSession = (sessions) => [
    ...sessions.filter((session) => session.period_id !== register.period_id),
    { period_id: register.period_id, totals: register.totals },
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
 */
export function createRegisterQueue({ api, cache, outbox, connectivity, createId }) {
  // Saves made online overwrite on their first attempt. Any later attempt has waited in the queue.
  const overwritingClientIds = new Set();

  async function cacheRegister(registerKey, register) {
    const registerQuery = getRegisterQuery(registerKey);
    await cache.queryClient.cancelQueries(registerQuery);
    await cache.write(registerQuery, () => register);
    await cache.write(HOME_QUERY, (home) => addSessionToHome(home, register));
  }

  function updatePayload(id, getChanges) {
    return outbox.update(
      id,
      (item) => item && { ...item, payload: { ...item.payload, ...getChanges(item.payload) } },
    );
  }

  function mergeWithServer(id, current) {
    return outbox.update(id, (item) => {
      if (!item) return null;
      const { marks, conflicts } = mergeMarks({
        baseMarks: item.payload.base.marks,
        localMarks: item.payload.marks,
        remoteMarks: current.marks,
      });
      const payload = {
        ...item.payload,
        marks,
        conflicts,
        base: toBase(current),
        attempt: null,
        clientId: createId(),
      };
      return { ...item, payload, state: conflicts.length > 0 ? "conflict" : "waiting" };
    });
  }

  async function send({ id }) {
    const item = await updatePayload(id, ({ attempt, clientId, marks }) => ({
      attempt: attempt ?? { clientId, marks: marks.map(toWireMark) },
    }));
    if (!item) return;

    const { registerKey, attempt, base } = item.payload;
    const baseSavedAt = overwritingClientIds.delete(attempt.clientId) ? undefined : base.savedAt;
    try {
      const saved = await api.put(ENDPOINTS.attendance, {
        ...registerKey,
        marks: attempt.marks,
        client_id: attempt.clientId,
        base_saved_at: baseSavedAt,
      });
      await cacheRegister(registerKey, saved);
      await outbox.update(id, (current) => {
        const hasNewerSave = current && current.payload.clientId !== attempt.clientId;
        return hasNewerSave
          ? { ...current, payload: { ...current.payload, base: toBase(saved), attempt: null } }
          : null;
      });
      cache.invalidateTopics(["attendance"]);
    } catch (error) {
      if (error.code === "conflict") {
        await cacheRegister(registerKey, error.details.current);
        return mergeWithServer(id, error.details.current);
      }
      if (!isTransientError(error)) {
        await updatePayload(id, () => ({ attempt: null }));
        cache.invalidateTopics(["roster"]);
      }
      throw error;
    }
  }

  outbox.registerSender("register", { send });

  /** `register` is the one on screen, `edits` the taps made on it, and `title` its name for the user. */
  function saveRegister({ registerKey, register, edits, title }) {
    const id = getRegisterId(registerKey);
    return outbox.enqueue(id, (queuedItem) => {
      // Read here, because an earlier save may have been answered since the screen was drawn.
      const cachedRegister = cache.queryClient.getQueryData(getRegisterQuery(registerKey).queryKey);
      const latestRegister = cachedRegister ?? register;
      const clientId = createId();
      if (cachedRegister && !queuedItem && !connectivity.isOffline())
        overwritingClientIds.add(clientId);

      const { base = toBase(latestRegister), attempt = null } = queuedItem?.payload ?? {};
      const marks = overlayMarks(latestRegister, queuedItem, edits);
      return {
        kind: "register",
        queueKey: id,
        payload: { registerKey, title, marks, clientId, base, attempt },
      };
    });
  }

  return { saveRegister };
}
