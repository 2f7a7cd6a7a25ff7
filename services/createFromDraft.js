import { addCachedPost, replaceCachedPost } from "@/services/cache/postCache";
import { ignoreNotFound, throwAsUnconfirmed } from "@/services/errors";

/**
 * Creates an item from the draft `draftId` with POST `path`, once per class however often it is tried.
 * A repeat is answered with the first attempt's item, which is then patched with `input`, unless it
 * was deleted or the draft has become another item, as `isSameItem(earlierItem, input)` decides.
 * `listParams` name the cached list that a new item joins.
 */
export async function createFromDraft(
  { api, cache, drafts, createId },
  { draftId, path, input, listParams, isSameItem },
) {
  async function postItem(clientId) {
    const item = await api.post(path, { ...input, client_id: clientId }).catch(throwAsUnconfirmed);
    await addCachedPost(cache, path, item, listParams);
    return item;
  }

  const earlierClientId = drafts.get(draftId).clientIds?.[input.class_id];
  const earlierItem = earlierClientId && (await postItem(earlierClientId).catch(ignoreNotFound));
  if (earlierItem && isSameItem(earlierItem, input)) {
    const item = await api.patch(`${path}/${earlierItem.id}`, input).catch(throwAsUnconfirmed);
    await replaceCachedPost(cache, path, item);
    return item;
  }

  const draft = drafts.get(draftId);
  const clientId = createId();
  await drafts.set(draftId, {
    ...draft,
    clientIds: { ...draft.clientIds, [input.class_id]: clientId },
  });
  return postItem(clientId);
}
