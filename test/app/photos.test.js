import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Linking } from "react-native";
import { MAX_PHOTO_BYTES } from "@/rules/photos";
import { shareFile } from "@/services/device/shareFile";
import { START_TIME } from "../standIns/classroom.js";
import { createRateLimitError } from "../standIns/errors.js";
import {
  advanceTime,
  expectTexts,
  fillFields,
  finishDismissal,
  getControl,
  press,
  pressWithoutDismissal,
  runAndFlush,
} from "./support/actions.js";
import {
  createPickerResult,
  describeOnPlatform,
  emptyDirectory,
  listFileUris,
} from "./support/device.js";
import { imagePicker, saveImage, writeCacheFile } from "./support/nativeModules.js";
import { pickFromLibrary } from "./support/pickers.js";
import { DISK_FULL_MESSAGE, openFirstChat, startTeacherApp } from "./support/testApp.js";

let app;

beforeEach(async () => {
  app = await startTeacherApp("Activities", "New activity");
});

async function publishActivity() {
  await fillFields({ Title: "Pond dipping" });
  await press("Publish");
}

describe("picking", () => {
  it.each([
    ["Take a photo", imagePicker.requestCameraPermissionsAsync],
    ["Choose from library", imagePicker.requestMediaLibraryPermissionsAsync],
  ])(
    "offers Settings when the permission for “%s” is denied",
    async (source, requestPermission) => {
      requestPermission.mockResolvedValue({ granted: false });
      await press("Add photo", source);
      expectTexts("Allow photo access in Settings");
      await press("Open Settings");
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  it("adds a photo from the camera", async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(createPickerResult({}));
    await press("Add photo", "Take a photo");
    expectTexts("1 / 10");
  });

  it("keeps only as many photos as there is room for", async () => {
    await pickFromLibrary(...Array(11).fill({}));
    expectTexts("10 / 10", "There is room for 10 photos, so the rest were left out");
    expect(screen.queryByLabelText("Add photo")).not.toBeOnTheScreen();
  });

  describeOnPlatform("ios", () => {
    it("opens the picker only after the dialog has been dismissed", async () => {
      imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
      await press("Add photo");
      await pressWithoutDismissal("Take a photo");
      expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
      await finishDismissal();
      expect(imagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
    });
  });

  describeOnPlatform("android", () => {
    it("offers Settings when the camera's storage permission is denied", async () => {
      imagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
      await press("Add photo", "Take a photo");
      expectTexts("Allow photo access in Settings", "Open Settings");
    });

    async function interruptPick(...photos) {
      imagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
      await press("Add photo", "Choose from library");
      imagePicker.getPendingResultAsync.mockResolvedValueOnce(createPickerResult(...photos));
      await app.restart();
    }

    it.each([
      ["with text", "Pond dipping", "Pond dipping"],
      ["that was still blank", "", "Untitled"],
    ])("adds an interrupted pick to its draft %s", async (name, title, draftLabel) => {
      await fillFields({ Title: title });
      await interruptPick({});
      expectTexts("Your photo was added to its draft");
      await press("Activities", draftLabel);
      expectTexts("1 / 10");
    });

    it("recovers the photos that follow an unreadable file", async () => {
      await interruptPick({ isImage: false }, {}, {});
      await press("Activities", "Untitled");
      expectTexts("2 / 10");
    });
  });
});

describe("encoding", () => {
  it.each([
    ["shrinks a landscape photo", { width: 4032, height: 3024 }, { width: 1600, height: 1200 }],
    ["shrinks a portrait photo", { width: 3024, height: 4032 }, { width: 1200, height: 1600 }],
    [
      "converts a small HEIC without enlarging it",
      { width: 900, height: 700, extension: "heic" },
      { width: 900, height: 700 },
    ],
  ])("%s", async (name, photo, expectedSize) => {
    await pickFromLibrary(photo);
    expect(saveImage.mock.calls).toMatchObject([[{ ...expectedSize, format: "jpeg" }]]);
    expect(app.db.uploads.list()).toHaveLength(1);
  });

  it.each([
    ["Photo too large", { encodedByteCount: MAX_PHOTO_BYTES + 1 }],
    ["That file isn't a photo we can read", { isImage: false }],
  ])("says “%s”, uploads nothing and leaves no copy", async (expectedMessage, photo) => {
    await pickFromLibrary(photo);
    expectTexts(expectedMessage, "0 / 10");
    expect(app.network.listRequests("POST /uploads")).toHaveLength(0);
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  it("keeps a photo in the draft when the editor closes before it is resized", async () => {
    const encodeImage = saveImage.getMockImplementation();
    saveImage.mockImplementationOnce(async (image) => {
      await new Promise((resolve) => setTimeout(resolve, 20000));
      return encodeImage(image);
    });
    await fillFields({ Title: "Pond dipping" });
    await pickFromLibrary({});
    await press("Close");
    await advanceTime(20000);
    await press("Pond dipping");
    expectTexts("1 / 10");
  });

  it("reports a full disk", async () => {
    saveImage.mockRejectedValueOnce(new Error("ENOSPC"));
    await pickFromLibrary({});
    expectTexts(DISK_FULL_MESSAGE);
  });
});

describe("uploading", () => {
  it("shows progress", async () => {
    app.network.setFault("POST /uploads", "timeout");
    await pickFromLibrary({});
    expect(getControl("Uploading photo")).toHaveAccessibilityValue({ now: 50 });
  });

  it("retries only the photo that failed", async () => {
    await pickFromLibrary({});
    app.network.setFault("POST /uploads", createRateLimitError("Too many uploads", START_TIME));
    await pickFromLibrary({});
    app.network.clearFaults();
    await press("Retry uploading photo 2");
    expect(screen.queryByLabelText(/^Retry uploading/)).not.toBeOnTheScreen();
    expect(app.db.uploads.list()).toHaveLength(2);
  });

  it("uploads again when the server no longer has the key", async () => {
    await pickFromLibrary({});
    app.db.uploads.list().forEach(app.db.uploads.remove);
    await publishActivity();
    expect(app.db.activities.list()).toMatchObject([{ photo_keys: [app.db.uploads.list()[0].id] }]);
  });

  it("sends a chat photo that was queued before a restart", async () => {
    await press("Close");
    await app.setOnline(false);
    await openFirstChat();
    await pickFromLibrary({});
    expect(getControl("Add photo")).toBeDisabled();
    await press("Send");
    await app.restart();
    await app.setOnline(true);
    expect(app.db.messages.list()).toMatchObject([{ photo_key: app.db.uploads.list()[0].id }]);
  });
});

describe("files on the phone", () => {
  /** Files, and the AsyncStorage keys that hold photos on iOS. */
  async function listStoredCopies() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("chalkpost_"));
    return [...listFileUris(Paths.cache), ...listFileUris(Paths.document), ...keys];
  }

  describeOnPlatform("ios", () => {
    it("keeps a draft's photo out of the backed-up documents directory", async () => {
      await pickFromLibrary({});
      expect(listFileUris(Paths.document)).toEqual([]);
    });
  });

  it.each([
    ["a restart", () => app.restart()],
    ["an expired sign-in", () => app.expireSignIn().then(() => app.signIn())],
  ])("keeps a draft's photo through %s and an emptied cache", async (name, interruptSession) => {
    await fillFields({ Title: "Pond dipping" });
    await pickFromLibrary({});
    emptyDirectory(Paths.cache);
    await interruptSession();
    await press("Activities", "Pond dipping", "Publish");
    expectTexts("Activity · 09:00 · 1 photo");
  });

  it("deletes a photo's copy once it is published", async () => {
    await pickFromLibrary({});
    expect(await listStoredCopies()).not.toEqual([]);
    await publishActivity();
    expect(await listStoredCopies()).toEqual([]);
  });

  it("leaves no photo, export or picker's copy after sign-out", async () => {
    await pickFromLibrary({});
    await shareFile({ fileName: "attendance.csv", mimeType: "text/csv", bytes: new Uint8Array(8) });
    for (const directoryName of ["ImagePicker", "ImageManipulator", "DocumentPicker"])
      writeCacheFile(directoryName, "tmp", "left by a crash");
    await press("Close", "Home", "Profile", "Sign out", "Delete and sign out");
    expect(await listStoredCopies()).toEqual([]);
  });
});

describe("viewing", () => {
  beforeEach(async () => {
    await pickFromLibrary({}, {});
    await publishActivity();
  });

  const getFirstSource = () => screen.UNSAFE_getAllByType(Image)[0].props.source;

  it("requests a thumbnail with the access token, cached by photo key", () => {
    const [photoKey] = app.db.activities.list()[0].photo_keys;
    expect(getFirstSource()).toEqual({
      uri: `https://chalkpost.test/photos/${photoKey}?size=thumb`,
      cacheKey: `${photoKey}.thumb`,
      headers: { Authorization: `Bearer ${app.getPhoneSession().access_token}` },
    });
  });

  it("keeps the same source object across renders", async () => {
    const source = getFirstSource();
    await advanceTime(65000);
    expect(getFirstSource()).toBe(source);
  });

  it("opens the pressed photo full screen", async () => {
    await press("Pond dipping", "Photo 2 of 2");
    const pager = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === "View" && props.onLayout && !props.children,
    ).at(-1);
    await runAndFlush(() =>
      fireEvent(pager, "layout", { nativeEvent: { layout: { width: 390, height: 600 } } }),
    );
    expectTexts("2 of 2");
    expect(getControl("Photo 2")).toBeOnTheScreen();
    expect(getControl("Next photo")).toBeDisabled();
  });
});
