import { useEffect } from "react";
import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { getInterruptedPick, preparePhoto } from "@/services/device/photoPicker";
import { getErrorMessage } from "@/services/errors";

async function recoverInterruptedPick({ drafts, preferences, photos }) {
  const openPick = preferences.get("openPick");
  if (!openPick) return;

  for (const uri of (await getInterruptedPick()).slice(0, openPick.freeCount)) {
    const photo = await photos.addPhoto(await preparePhoto(uri));
    await drafts.commit(
      openPick.draftId,
      (draft) =>
        draft && { ...draft, values: { ...draft.values, photos: [...draft.values.photos, photo] } },
    );
    showToast("Your photo was added to its draft");
  }
  await preferences.set("openPick", null);
}

/** Adds to their draft the photos that were picked just before Android killed the app. */
export function useInterruptedPick() {
  const session = useSession();
  useEffect(() => {
    recoverInterruptedPick(session).catch((error) =>
      showToast(getErrorMessage(error), { tone: "danger" }),
    );
  }, [session]);
}
