import { createStore } from "zustand/vanilla";
import { ENDPOINTS } from "@/config/endpoints";
import { getErrorMessage, ignoreError, StorageError, UserError } from "@/services/errors";

const UPLOAD_IDLE_TIMEOUT_MS = 45000;

/**
 * A photo is `{ localId }` while its file is on this device, or `{ photoKey }` once it is on an item.
 * `uploadStore` maps a localId to `{ progress }`, `{ photoKey }` or `{ errorMessage }`.
 */
export function createPhotoService({ api, photoFiles, createId }) {
  const uploadStore = createStore(() => ({}));
  const uploadsByLocalId = new Map();

  const setUploadState = (localId, state) => uploadStore.setState({ [localId]: state });

  async function startUpload(localId) {
    try {
      setUploadState(localId, { progress: 0 });
      const uri = await photoFiles.getUri(localId);
      if (!uri)
        throw new UserError("A photo is no longer on this device. Remove it and add it again.");
      const { photo_key: photoKey } = await api.request({
        method: "POST",
        path: ENDPOINTS.uploads,
        file: { uri, contentType: "image/jpeg" },
        timeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
        onProgress: (progress) => setUploadState(localId, { progress }),
      });
      setUploadState(localId, { photoKey });
      return photoKey;
    } catch (error) {
      uploadsByLocalId.delete(localId);
      setUploadState(localId, { errorMessage: getErrorMessage(error) });
      throw error;
    }
  }

  /** Resolves to the photo's key, uploading it unless that is done or under way. */
  async function uploadPhoto({ localId, photoKey }) {
    if (photoKey) return photoKey;
    if (!uploadsByLocalId.has(localId)) uploadsByLocalId.set(localId, startUpload(localId));
    return uploadsByLocalId.get(localId);
  }

  return {
    uploadStore,
    uploadPhoto,
    getLocalUri: photoFiles.getUri,

    /** Copies a prepared JPEG out of the system's cache. */
    async addPhoto(uri) {
      const localId = createId();
      await photoFiles.save(localId, uri).catch((error) => {
        throw new StorageError({ cause: error });
      });
      return { localId };
    },

    /** Calls `submit(photoKeys)`, uploading the photos again if the server no longer has a key. */
    async submitWithPhotos(photos, submit) {
      const uploadAndSubmit = async () => submit(await Promise.all(photos.map(uploadPhoto)));
      try {
        return await uploadAndSubmit();
      } catch (error) {
        if (error.code !== "photo_missing") throw error;
        for (const { localId } of photos) uploadsByLocalId.delete(localId);
        return uploadAndSubmit();
      }
    },

    async removePhotos(photos) {
      await Promise.all(
        photos
          .filter((photo) => photo.localId)
          .map((photo) => photoFiles.remove(photo.localId).catch(ignoreError)),
      );
    },
  };
}
