import { useEffect } from "react";
import { showErrorToast } from "@/components/showErrorToast";
import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { addPhotoToDraft } from "@/services/addPhotoToDraft";
import { getInterruptedPick, preparePhoto } from "@/services/device/photoPicker";

async function recoverPhoto({ drafts, photos }, draftCopy, uri) {
  await addPhotoToDraft(drafts, draftCopy, await photos.addPhoto(await preparePhoto(uri)));
  showToast("Your photo was added to its draft");
}

async function recoverInterruptedPick(session) {
  const openPick = session.preferences.get("openPick");
  if (!openPick) return;
  for (const uri of (await getInterruptedPick()).slice(0, openPick.freeCount))
    await recoverPhoto(session, openPick.draft, uri).catch(showErrorToast);
  await session.preferences.set("openPick", null);
}

/** Adds to their draft the photos that were picked just before Android killed the app. */
export function useInterruptedPick() {
  const session = useSession();
  useEffect(() => {
    recoverInterruptedPick(session).catch(showErrorToast);
  }, [session]);
}
