import { replaceCachedPost } from "@/services/cache/postCache";
import { throwAsUnconfirmed } from "@/services/errors";

/**
 * Patches `item` with only the fields that the draft `draftId` changed, so that another device's
 * changes to the others survive. A field that an unanswered attempt sent is always sent again.
 */
export async function updateFromDraft({ api, cache, drafts }, { draftId, path, item, input }) {
  const draft = drafts.get(draftId);
  // Without `status`, "Save draft" would edit an entry that has since been published.
  const requiredFields = draft.sentFields ?? ["status"];
  const changes = Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) =>
        requiredFields.includes(field) || JSON.stringify(value) !== JSON.stringify(item[field]),
    ),
  );
  await drafts.set(draftId, { ...draft, sentFields: Object.keys(changes) });

  const savedItem = await api.patch(`${path}/${item.id}`, changes).catch(throwAsUnconfirmed);
  await replaceCachedPost(cache, path, savedItem);
  return savedItem;
}
