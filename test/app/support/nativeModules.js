import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { JPEG_SIGNATURE } from "../../standIns/routes/uploads.js";

// Fakes for the native modules whose packages ship no stateful mock.

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const secureValues = new Map();

function requireSecureKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
  return key;
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => secureValues.get(requireSecureKey(key)) ?? null,
  setItemAsync: jest.fn(async (key, value) => secureValues.set(requireSecureKey(key), value)),
  deleteItemAsync: async (key) => secureValues.delete(requireSecureKey(key)),
};

export const androidDateTimePicker = { open: jest.fn() };

export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

/** `{ width, height, encodedByteCount }` for each file that decodes as an image. */
export const imagesByUri = new Map();

export function writeCacheFile(directoryName, extension, bytes) {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

/** Called with `{ width, height, format, encodedByteCount }` for each image that the app encodes. */
export const saveImage = jest.fn(async ({ format, encodedByteCount }) => {
  const bytes = new Uint8Array(encodedByteCount);
  if (format === "jpeg") bytes.set(JPEG_SIGNATURE);
  return { uri: writeCacheFile("ImageManipulator", format, bytes) };
});

function createManipulatorContext(uri) {
  let image = imagesByUri.get(uri);
  const context = {
    resize({ width, height }) {
      const scale = width ? width / image.width : height / image.height;
      image = {
        ...image,
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
      };
      return context;
    },
    async renderAsync() {
      if (!image) throw new Error(`Cannot decode uri=${uri}`);
      const rendered = image;
      return {
        ...rendered,
        saveAsync: ({ format }) => saveImage({ ...rendered, format }),
        release() {},
      };
    },
    release() {},
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate: createManipulatorContext },
  SaveFormat: { JPEG: "jpeg" },
};
