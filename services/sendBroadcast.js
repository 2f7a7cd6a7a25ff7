import { ENDPOINTS } from "@/config/endpoints";
import { addCachedPost } from "@/services/cache/postCache";
import { throwAsUnconfirmed, UserError } from "@/services/errors";

const CONTENT_FIELDS = ["class_id", "title", "body"];

/**
 * Sends `input` under the client_id of the draft `draftId`. A broadcast cannot be edited, so if an
 * earlier attempt with other content turns out to have arrived, this sends nothing and throws.
 */
export async function sendBroadcast({ api, cache, drafts, createId }, { draftId, input }) {
  const draft = drafts.get(draftId);
  const clientId = draft.clientId ?? createId();
  await drafts.set(draftId, { ...draft, clientId });

  const broadcast = await api
    .post(ENDPOINTS.broadcasts, { ...input, client_id: clientId })
    .catch(throwAsUnconfirmed);
  await addCachedPost(cache, ENDPOINTS.broadcasts, broadcast);
  cache.invalidateTopics(["broadcasts"]);
  if (CONTENT_FIELDS.every((field) => broadcast[field] === input[field])) return;

  await drafts.commit(draftId, (current) => current && { ...current, clientId: null });
  throw new UserError(
    `Your earlier version, “${broadcast.title}”, did go out. This one hasn't: send it again if you want it to follow as a second broadcast.`,
  );
}
