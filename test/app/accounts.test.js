import AsyncStorage from "@react-native-async-storage/async-storage";
import { START_TIME } from "../standIns/classroom.js";
import { createRateLimitError, ResponseError } from "../standIns/errors.js";
import {
  advanceTime,
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { dumpStorage } from "./support/device.js";
import { secureStore, secureValues } from "./support/nativeModules.js";
import {
  createTestApp,
  sendFirstMessage,
  startTeacherApp,
  UNREACHABLE_MESSAGE,
} from "./support/testApp.js";

async function expectNothingStored() {
  expect(secureValues.size).toBe(0);
  expect(await dumpStorage()).toBe("");
}

describe("Sign in", () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp();
    await app.launch();
  });

  it("opens Home", async () => {
    await app.signIn();
    expectTexts("Good morning", "Monday 11 January", "5B");
  });

  it("names each empty field without sending a request", async () => {
    await press("Sign in");
    expectTexts("Enter an e-mail address", "Enter your password");
    expect(app.network.listRequests("POST /auth/login")).toEqual([]);
  });

  it("refuses a wrong password and stores nothing", async () => {
    await app.signIn({ credentials: { ...app.teacher.credentials, password: "not the password" } });
    expectTexts("Wrong e-mail or password");
    await expectNothingStored();
  });

  it("refuses a parent's account and stores nothing", async () => {
    await app.signIn(app.guardians[0]);
    expectTexts("This account is not a staff account");
    await expectNothingStored();
  });

  it.each([
    ["a timeout", "timeout", UNREACHABLE_MESSAGE],
    ["a captive portal", "captivePortal", UNREACHABLE_MESSAGE],
    ["a 429", createRateLimitError("Too many attempts", START_TIME), "Too many attempts"],
  ])("reports %s and stores nothing", async (name, fault, expectedMessage) => {
    app.network.setFault("POST /auth/login", fault);
    await app.signIn();
    await advanceTime(30000);
    expectTexts(expectedMessage);
    await expectNothingStored();
  });

  it("keeps the refresh token in SecureStore, bound to this device", async () => {
    await app.signIn();
    expect(secureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      app.getPhoneSession().refresh_token,
      {
        keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  });

  it("writes no token or password to AsyncStorage", async () => {
    await app.signIn();
    const { access_token, refresh_token, user } = app.getPhoneSession();
    for (const secret of [access_token, refresh_token, user.password])
      expect(await dumpStorage()).not.toContain(secret);
  });

  it("deletes a token that outlived a reinstall", async () => {
    await app.signIn();
    await app.terminate();
    await AsyncStorage.clear();
    await app.launch();
    expectTexts("Forgot password");
    await expectNothingStored();
  });

  it("carries the typed e-mail address to Forgot password", async () => {
    await fillFields({ "E-mail": "maya@school.example" });
    await press("Forgot password");
    expectTexts("Send link");
    expect(getControl("E-mail")).toHaveDisplayValue("maya@school.example");
  });

  it("prefills the e-mail address after an expired sign-in", async () => {
    await app.signIn();
    await app.expireSignIn();
    expect(getControl("E-mail")).toHaveDisplayValue(app.teacher.email);
  });

  it("prefills nothing after a sign-out", async () => {
    await app.signIn();
    await press("Profile", "Sign out");
    expect(getControl("E-mail")).toHaveDisplayValue("");
  });

  it("requests a reset link from Forgot password", async () => {
    await press("Forgot password");
    await fillFields({ "E-mail": "maya@school.example" });
    await press("Send link");
    expectTexts("Check your e-mail");
    expect(app.network.listRequests("POST /auth/forgot")).toMatchObject([
      { body: { email: "maya@school.example" } },
    ]);
  });
});

describe("token refresh", () => {
  it("renews a rejected access token and repeats the request", async () => {
    const app = await startTeacherApp();
    await app.addEntry();
    app.getPhoneSession().access_token = "expired";
    await press("Diary");
    expectTexts("Fractions");
    expect(app.network.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it.each([
    ["times out", "timeout"],
    ["answers 503", new ResponseError(503, "unavailable", "Try again shortly")],
    ["meets a captive portal", "captivePortal"],
  ])("stays signed in with cached lists when it %s", async (name, fault) => {
    const app = await startTeacherApp();
    await app.addEntry();
    await press("Diary");
    app.network.setFault("POST /auth/refresh", fault);
    await app.restart();
    await advanceTime(30000);
    await press("Diary");
    expectTexts("Fractions");
    expect(secureValues.size).toBe(1);
  });

  it("returns to Sign in after a 401, clearing lists and keeping drafts", async () => {
    const app = await startTeacherApp("Diary", "New entry");
    await fillFields({ Title: "Spelling list" });
    await app.expireSignIn();
    expectTexts("Please sign in again. Your drafts and unsent work are still here.");
    expect(await dumpStorage()).not.toContain("Amir Haddad");

    await app.signIn();
    await press("Diary");
    expectTexts("Spelling list", "Draft on this device");
  });
});

describe("Sign out", () => {
  async function startWithQueuedMessage() {
    const app = await startTeacherApp();
    await app.setOnline(false);
    await sendFirstMessage("Amir did well");
    await press("Back", "Home", "Profile", "Sign out");
    return app;
  }

  it("ends the session on the server and deletes the token", async () => {
    const app = await startTeacherApp("Profile");
    const { id } = app.getPhoneSession();
    await press("Sign out");
    expect(app.db.sessions.find({ id })).toBeUndefined();
    await expectNothingStored();
  });

  it("warns about unsent work", async () => {
    await startWithQueuedMessage();
    expectTexts("Signing out deletes 1 unsent item from this device.");
    await press("Stay signed in", "Not sent yet");
    expectTexts("Amir did well");
  });

  it("lets the next teacher see and send none of the first one's work", async () => {
    const app = await startWithQueuedMessage();
    await press("Delete and sign out");
    await app.setOnline(true);
    const colleague = await app.addStaff("Tom Reid");
    await app.addPeriod(colleague);
    await app.signIn(colleague);
    await press("Chat");
    expectTexts(/^No chats yet/);
    expect(app.db.messages.list()).toEqual([]);
    expect(await dumpStorage()).not.toContain("Amir did well");
  });

  it("shows the next teacher none of the first one's banners", async () => {
    const app = await startTeacherApp("Profile", "Sign out");
    await app.signIn(await app.addStaff("Tom Reid"));
    await runAndFlush(async () => app.sendParentMessage(await app.addThread(), "For Maya only"));
    expectNoText("For Maya only");
    expectTexts("No unread messages");
  });
});
