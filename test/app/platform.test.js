import NetInfo from "@react-native-community/netinfo";
import { fireEvent, renderHook, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Linking,
  Platform,
  ScrollView,
} from "react-native";
import { DialogProvider } from "@/components/dialog/DialogProvider";
import { FONT_FILES, TEXT_VARIANTS } from "@/constants/typography";
import { useDialogs } from "@/hooks/useDialogs";
import { createNetwork } from "@/services/device/createNetwork";
import { FAKE_API_URL } from "../standIns/fakeNetwork.js";
import {
  expectNoText,
  expectTexts,
  fillFields,
  finishDismissal,
  press,
  pressWithoutDismissal,
  queryModal,
  runAndFlush,
} from "./support/actions.js";
import { describeOnPlatform, pressAndroidBack } from "./support/device.js";
import { androidDateTimePicker, WINDOW_METRICS } from "./support/nativeModules.js";
import { createTestApp, startTeacherApp } from "./support/testApp.js";

describe("network", () => {
  function mockFetchResponse(response) {
    return jest.spyOn(globalThis, "fetch").mockResolvedValueOnce(response);
  }

  it("turns off NetInfo's probe and points it at our own server", () => {
    createNetwork(FAKE_API_URL);
    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityUrl).toBe(`${FAKE_API_URL}/health`);
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it("sends no cookies", async () => {
    const fetchSpy = mockFetchResponse(new Response("[1]"));
    const response = await createNetwork(FAKE_API_URL).fetch(FAKE_API_URL, {});
    expect(await response.json()).toEqual([1]);
    expect(fetchSpy).toHaveBeenCalledWith(FAKE_API_URL, { credentials: "omit" });
  });

  it.each(["json", "text", "arrayBuffer"])("rejects a stalled %s() on abort", async (method) => {
    mockFetchResponse({ [method]: () => new Promise(() => {}) });
    const controller = new AbortController();
    const response = await createNetwork(FAKE_API_URL).fetch(FAKE_API_URL, {
      signal: controller.signal,
    });
    const body = response[method]();
    controller.abort();
    await expect(body).rejects.toThrow("aborted");
  });

  it("adapts the native upload's progress and result", async () => {
    jest.spyOn(File.prototype, "upload").mockImplementationOnce(async (url, options) => {
      options.onProgress({ bytesSent: 25, totalBytes: 100 });
      return { status: 201, headers: { "Chalkpost-Time": "1" }, body: '{"photo_key":"key"}' };
    });
    const onProgress = jest.fn();
    const response = await createNetwork(FAKE_API_URL).uploadFile(FAKE_API_URL, {
      uri: "file:///photo.jpg",
      onProgress,
    });
    expect(onProgress).toHaveBeenCalledWith(0.25);
    expect([response.status, response.headers.get("chalkpost-time")]).toEqual([201, "1"]);
    expect(await response.json()).toEqual({ photo_key: "key" });
  });
});

describe("keyboard", () => {
  const KEYBOARD_TOP = 544;
  const EVENT_PREFIX = Platform.OS === "ios" ? "keyboardWill" : "keyboardDid";

  const emitKeyboardEvent = (suffix) =>
    runAndFlush(() =>
      DeviceEventEmitter.emit(EVENT_PREFIX + suffix, {
        endCoordinates: { screenY: KEYBOARD_TOP, height: 300 },
      }),
    );

  /** Lays out the top screen at `height`, opens the keyboard and returns the screen's frame. */
  async function openKeyboard(height) {
    const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType("View");
    await runAndFlush(() =>
      fireEvent(frame, "layout", { persist() {}, nativeEvent: { layout: { y: 0, height } } }),
    );
    await emitKeyboardEvent("Show");
    return frame;
  }

  afterEach(() => emitKeyboardEvent("Hide"));

  it("lifts an editor's footer without a gap for the bottom inset", async () => {
    const { frame, insets } = WINDOW_METRICS;
    await startTeacherApp("Diary", "New entry");
    expect(await openKeyboard(frame.height)).toHaveStyle({
      paddingBottom: frame.height - KEYBOARD_TOP - insets.bottom,
    });
  });

  it("pads a tab only by the part of the keyboard above the tab bar", async () => {
    await startTeacherApp("Chat");
    expect(await openKeyboard(750)).toHaveStyle({ paddingBottom: 750 - KEYBOARD_TOP });
  });

  it("lets the first tap reach a control in every scroll view", async () => {
    await startTeacherApp("Diary", "New entry", "Add photo");
    const values = screen
      .UNSAFE_getAllByType(ScrollView)
      .map(({ props }) => props.keyboardShouldPersistTaps);
    expect(new Set(values)).toEqual(new Set(["handled"]));
  });
});

it("queues a dialog that opens while another closes, and gives each its own answer", async () => {
  const navigationRef = { getCurrentRoute: () => ({ key: "Home" }), addListener: jest.fn() };
  const wrapper = (props) => <DialogProvider navigationRef={navigationRef} {...props} />;
  const { result } = renderHook(useDialogs, { wrapper });
  const answers = [];
  const openDialog = (title) =>
    runAndFlush(() => {
      answers.push(result.current.confirmAction({ title, confirmLabel: "Yes" }));
    });
  await openDialog("First question");
  await pressWithoutDismissal("Yes");
  await openDialog("Second question");
  await finishDismissal();
  expectTexts("Second question");
  await press("Cancel");
  expect(await Promise.all(answers)).toEqual([true, undefined]);
});

it("opens the screen that a chalkpost:// link names", async () => {
  const app = await startTeacherApp();
  Linking.getInitialURL.mockResolvedValueOnce("chalkpost://profile");
  await app.restart();
  expectTexts("Sign out");
});

it("gives each custom font weight its own bundled family", () => {
  const customVariants = Object.values(TEXT_VARIANTS).filter((variant) => variant.fontFamily);
  expect(
    customVariants.filter(({ fontFamily, fontWeight }) => fontWeight || !FONT_FILES[fontFamily]),
  ).toEqual([]);
});

describeOnPlatform("ios", () => {
  it("announces a field's error to VoiceOver", async () => {
    await startTeacherApp("Diary", "New entry", "Publish");
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      "Enter a title",
      { queue: true },
    );
  });

  it("limits the date picker to today", async () => {
    await startTeacherApp("Attendance", /^Date, /);
    expect(screen.UNSAFE_getByType("RNDateTimePicker")).toHaveProp(
      "maximumDate",
      Date.parse("2027-01-11T23:59:59.999"),
    );
  });

  it("leaves a date unset when its picker is cancelled", async () => {
    await startTeacherApp("Diary", "New entry", /^Due date/, "Cancel");
    expectTexts("No due date");
  });
});

describeOnPlatform("android", () => {
  it("goes back from an editor to its tab, and from the tab to Home", async () => {
    await startTeacherApp("Chat", "Diary", "New entry");
    await pressAndroidBack();
    expectTexts("No homework or notes for 5B yet.");
    await pressAndroidBack();
    expectTexts("Good morning");
  });

  it("closes only the dialog on back", async () => {
    await startTeacherApp("Diary", "New entry", "Add photo");
    await runAndFlush(queryModal().props.onRequestClose);
    expectNoText("Take a photo");
    expectTexts("Publish");
  });

  it("asks before back discards a changed form", async () => {
    const app = await createTestApp();
    await app.launchAndSignIn(app.admin);
    await press("Admin setup", "Classes", "New class");
    await fillFields({ Name: "6A" });
    await pressAndroidBack();
    expectTexts("Leave without saving?");
  });

  it("limits the date dialog to today and keeps the date when it is dismissed", async () => {
    androidDateTimePicker.open.mockResolvedValue({ action: "dismissedAction" });
    await startTeacherApp("Attendance", "Previous day", /^Date, /);
    expect(androidDateTimePicker.open.mock.calls).toMatchObject([
      [{ maximumDate: Date.parse("2027-01-11T23:59:59.999") }],
    ]);
    expectTexts("Yesterday");
  });
});
