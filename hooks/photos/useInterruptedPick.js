import { useEffect } from "react";
import { showErrorToast } from "@/components/showErrorToast";
import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { getInterruptedPick, preparePhoto } from "@/services/device/photoPicker";

async function addPhotoToDraft({ drafts, photos }, draftCopy, uri) {
  const photo = await photos.addPhoto(await preparePhoto(uri));
  await drafts.commit(draftCopy.id, (storedDraft) => {
    const draft = storedDraft ?? draftCopy;
    return { ...draft, values: { ...draft.values, photos: [...draft.values.photos, photo] } };
  });
  showToast("Your photo was added to its draft");
}

async function recoverInterruptedPick(session) {
  const openPick = session.preferences.get("openPick");
  if (!openPick) return;
  for (const uri of (await getInterruptedPick()).slice(0, openPick.freeCount))
    await addPhotoToDraft(session, openPick.draft, uri).catch(showErrorToast);
  await session.preferences.set("openPick", null);
}

/** Adds to their draft the photos that were picked just before Android killed the app. */
export function useInterruptedPick() {
  const session = useSession();
  useEffect(() => {
    recoverInterruptedPick(session).catch(showErrorToast);
  }, [session]);
}
