import { useEffect, useRef, useState } from "react";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { useDialogs } from "@/hooks/useDialogs";
import { addPhotoToDraft } from "@/services/addPhotoToDraft";
import { PhotoPermissionError, pickPhotos, preparePhoto } from "@/services/device/photoPicker";
import { ignoreError, UserError } from "@/services/errors";
import { formatCount } from "@/utils/formatText";

const SOURCE_OPTIONS = [
  { value: "camera", label: "Take a photo", icon: "camera-outline" },
  { value: "library", label: "Choose from library", icon: "images-outline" },
];

/** Adds photos to, and removes them from, the `photos` field of a useDraftForm `form`. */
export function usePhotoPicker(form, maxCount) {
  const { drafts, photos, preferences } = useSession();
  const { chooseOption } = useDialogs();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function pickUris(source, draft, freeCount) {
    // Android may kill the app while the picker is open; useInterruptedPick finishes the job.
    await preferences.set("openPick", { draft, freeCount });
    try {
      return await pickPhotos(source, freeCount);
    } catch (error) {
      setIsPermissionDenied(error instanceof PhotoPermissionError);
      throw error;
    } finally {
      preferences.set("openPick", null).catch(ignoreError);
    }
  }

  async function addPhoto(draft, uri) {
    const photo = await photos.addPhoto(await preparePhoto(uri));
    if (isMountedRef.current) form.setValue("photos", [...form.getValues("photos"), photo]);
    else await addPhotoToDraft(drafts, draft, photo);
    photos.uploadPhoto(photo).catch(ignoreError);
  }

  const { run, isPending, errorMessage } = useAction(async () => {
    if (form.isLocked) return;
    setIsPermissionDenied(false);
    const source = await chooseOption({ title: "Add a photo", options: SOURCE_OPTIONS });
    if (!source) return;

    const freeCount = maxCount - form.getValues("photos").length;
    await form.saveDraft();
    const draft = drafts.get(form.draftId);
    const uris = await pickUris(source, draft, freeCount);
    const errors = [];
    for (const uri of uris.slice(0, freeCount))
      await addPhoto(draft, uri).catch((error) => errors.push(error));
    if (errors.length > 0) throw errors[0];
    if (uris.length > freeCount)
      throw new UserError(
        `There is room for ${formatCount(maxCount, "photo")}, so the rest were left out`,
      );
  });

  function removePhoto(index) {
    if (form.isLocked) return;
    const currentPhotos = form.getValues("photos");
    form.setValue(
      "photos",
      currentPhotos.filter((photo, photoIndex) => photoIndex !== index),
    );
    photos.removePhotos([currentPhotos[index]]);
  }

  return { maxCount, isPending, errorMessage, isPermissionDenied, addPhotos: run, removePhoto };
}
