import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { getResizeTarget, MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from "@/rules/photos";
import { deleteTemporaryFile, getFileSize } from "@/services/device/photoFiles";
import { ignoreError, StorageError, UserError } from "@/services/errors";

const JPEG_QUALITY = 0.8;

export class PhotoPermissionError extends UserError {
  constructor() {
    super("Allow photo access in Settings");
  }
}

// Before Android 10 the camera also asks for storage, and rejects if that is denied.
function launchCamera(options) {
  return ImagePicker.launchCameraAsync(options).catch((error) => {
    throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? new PhotoPermissionError() : error;
  });
}

/** Opens the "camera" or "library" and returns the picked URIs. A browser may return more than `maxCount`. */
export async function pickPhotos(source, maxCount) {
  const isCamera = source === "camera";
  const permission = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!permission.granted) throw new PhotoPermissionError();

  const options = { mediaTypes: ["images"] };
  const result = await (isCamera
    ? launchCamera(options)
    : ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }));
  return (result.assets ?? []).map((asset) => asset.uri);
}

/** The URIs picked just before Android killed the app. Empty elsewhere. */
export async function getInterruptedPick() {
  const result = await ImagePicker.getPendingResultAsync();
  return (result?.assets ?? []).map((asset) => asset.uri);
}

async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const resources = [context];

  async function renderImage() {
    const image = await context.renderAsync().catch((error) => {
      throw new UserError("That file isn't a photo we can read", { cause: error });
    });
    resources.push(image);
    return image;
  }

  try {
    let image = await renderImage();
    const resizeTarget = getResizeTarget(image);
    if (resizeTarget) {
      context.resize(resizeTarget);
      image = await renderImage();
    }
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .catch((error) => {
        throw new StorageError({ cause: error });
      });
    return saved.uri;
  } finally {
    // Ten undisposed 12-megapixel bitmaps would hold half a gigabyte until garbage collection.
    for (const resource of resources) resource.release();
  }
}

/** Re-encodes a picked photo, which may be HEIC, as a JPEG within the size limits. Returns its URI. */
export async function preparePhoto(pickedUri) {
  // The picker's copy still has the photo's location metadata.
  const uri = await encodeJpeg(pickedUri).finally(() =>
    deleteTemporaryFile(pickedUri).catch(ignoreError),
  );
  if ((await getFileSize(uri)) <= MAX_PHOTO_BYTES) return uri;
  await deleteTemporaryFile(uri).catch(ignoreError);
  throw new UserError(PHOTO_TOO_LARGE_MESSAGE);
}
