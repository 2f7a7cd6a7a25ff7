/** For a draft whose editor is closed. `draftCopy` is restored if the editor deleted the draft as unused. */
export function addPhotoToDraft(drafts, draftCopy, photo) {
  return drafts.commit(draftCopy.id, (storedDraft) => {
    const draft = storedDraft ?? draftCopy;
    return { ...draft, values: { ...draft.values, photos: [...draft.values.photos, photo] } };
  });
}
