/**
 * Creates an item from the draft `draftId` with POST `path`, once per class however often it is tried.
 * A repeat is answered with the first attempt's content, so it is followed by a PATCH with `input`.
 */
export async function createFromDraft({ api, drafts, createId }, { draftId, path, input }) {
  const draft = drafts.get(draftId);
  const earlierClientId = draft.clientIds?.[input.class_id];
  const clientId = earlierClientId ?? createId();
  await drafts.set(draftId, {
    ...draft,
    clientIds: { ...draft.clientIds, [input.class_id]: clientId },
  });

  const item = await api.post(path, { ...input, client_id: clientId });
  return earlierClientId ? api.patch(`${path}/${item.id}`, input) : item;
}
