import { screen } from "@testing-library/react-native";
import {
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { fillDisk, setAppState } from "./support/device.js";
import {
  createTestApp,
  DISK_FULL_MESSAGE,
  openFirstChat,
  sendFirstMessage,
  startTeacherApp,
} from "./support/testApp.js";

function receiveMessage(app, text = "Is there swimming?") {
  return runAndFlush(async () => app.sendParentMessage(await app.addThread(), text));
}

describe("Chat", () => {
  let app;

  beforeEach(async () => {
    app = await startTeacherApp();
  });

  it("draws an empty thread outside the inverted list", async () => {
    await openFirstChat();
    expectTexts("No messages yet.");
    expect(screen.UNSAFE_queryAllByProps({ inverted: true })).toHaveLength(0);
  });

  it("moves a message from sent through delivered to read", async () => {
    await sendFirstMessage("Amir did well");
    expectTexts("Amir did well", "sent");
    const markPath = `/parent/threads/${(await app.addThread()).id}/mark`;
    for (const status of ["delivered", "read"]) {
      await runAndFlush(() => app.guardians[0].send("POST", markPath, { seq: 1, status }));
      expectTexts(status);
    }
  });

  it("counts a new message on Home, the tab and the thread's row", async () => {
    await receiveMessage(app);
    expectTexts("1 unread message");
    await press("Chat, 1 unread");
    expect(getControl(/^Farah Haddad.*Is there swimming\? · 09:00 · 1 unread$/)).toBeOnTheScreen();
  });

  it("leaves a message unread until the open thread returns to the foreground", async () => {
    await openFirstChat();
    await setAppState("background");
    await receiveMessage(app);
    expect(app.db.messages.list()).toMatchObject([{ status: "delivered" }]);
    await setAppState("active");
    expect(app.db.messages.list()).toMatchObject([{ status: "read" }]);
  });

  it("lists a new chat although the list's request times out", async () => {
    app.network.setFault("GET /threads", "timeout");
    await sendFirstMessage("Hello");
    await press("Back");
    expectTexts("You: Hello");
  });

  it("refuses more than 2,000 characters", async () => {
    await sendFirstMessage("a".repeat(2001));
    expectTexts("Too long: 2001 of 2000 characters");
    expect(app.db.messages.list()).toEqual([]);
  });

  it("says that earlier messages are missing above one queued offline", async () => {
    const thread = await app.addThread();
    await app.terminate();
    await app.teacher.send("POST", `/threads/${thread.id}/messages`, { text: "From my laptop" });
    await app.launch();
    await app.setOnline(false);
    await sendFirstMessage("See you at 3");
    expectTexts("waiting", "Earlier messages will load when you reconnect.");
  });

  describe("offline", () => {
    beforeEach(() => app.setOnline(false));

    it("shows waiting, then sends the message once on reconnecting", async () => {
      await sendFirstMessage("See you at 3");
      expectTexts("Offline", "waiting");
      await app.setOnline(true);
      expectTexts("sent");
      expect(screen.getAllByText("See you at 3")).toHaveLength(1);
      expect(app.db.messages.list()).toHaveLength(1);
    });

    it("fails a message after 24 hours and sends it only on Retry", async () => {
      await sendFirstMessage("See you at 3");
      await setAppState("background");
      jest.setSystemTime(new Date("2027-01-12T09:01Z"));
      await setAppState("active");
      await app.setOnline(true);
      expectTexts("failed", "Couldn't be sent for 24 hours");
      expect(app.db.messages.list()).toEqual([]);
      await press("Retry");
      expectTexts("sent");
    });

    describe("when the guardian of a queued message is restricted", () => {
      beforeEach(async () => {
        await app.addThread();
        await sendFirstMessage("See you at 3");
        await app.admin.send("PATCH", `/admin/guardians/${app.guardians[0].id}`, {
          restricted: true,
        });
        await app.setOnline(true);
      });

      it("says Do not contact in the thread, and offers only Discard", () => {
        expectTexts("failed", "Do not contact", "Discard");
        expectNoText("Retry");
      });

      it("says Do not contact in the chat list", async () => {
        await press("Back");
        expectTexts("You: See you at 3", "Do not contact");
      });

      it("offers no Retry under Not sent yet", async () => {
        await press("Back", "Home", "See what hasn't been sent");
        expectTexts("See you at 3", "Discard");
        expectNoText("Retry");
      });
    });

    it("reports a full disk, keeps the text and does not say waiting", async () => {
      fillDisk();
      await sendFirstMessage("See you at 3");
      expectTexts(DISK_FULL_MESSAGE);
      expectNoText("waiting");
      expect(getControl("Message")).toHaveDisplayValue("See you at 3");
    });
  });
});

describe("Broadcasts", () => {
  async function composeBroadcast(submitLabel = "Send to 5B") {
    await press("Broadcasts", "New broadcast");
    await fillFields({ Title: "Sports day", Message: "Bring trainers" });
    await press(submitLabel);
  }

  it("shows the latest 3 on Home", async () => {
    const app = await createTestApp();
    for (const title of ["First", "Second", "Third", "Fourth"]) await app.addBroadcast({ title });
    await app.launchAndSignIn();
    expectTexts("Second", "Third", "Fourth");
    expectNoText("First");
  });

  it("marks a broadcast read when it is opened", async () => {
    const app = await createTestApp();
    await app.addBroadcast();
    await app.launchAndSignIn();
    await press("Broadcasts, 1 unread", "Early finish");
    expectTexts("School", "We close at 2");
    await press("Back");
    expectNoText(/Unread/);
  });

  describe("opened offline", () => {
    let app;

    beforeEach(async () => {
      app = await createTestApp();
      await app.addBroadcast();
      await app.launchAndSignIn();
      await app.restartOfflineAt("2027-01-12T08:00Z");
      await press("Early finish", "Back");
    });

    it("leaves the age of Home's data unchanged", () => {
      expectTexts("Last updated yesterday at 09:00");
    });

    it("shows as read at once", () => {
      expectNoText(/Unread/);
      expect(getControl("Broadcasts")).toHaveAccessibleName("Broadcasts");
    });

    it("is reported as read after a restart with a connection", async () => {
      await app.restart();
      await app.setOnline(true);
      expect(app.db.broadcastReads.find({ staff_id: app.teacher.id })).toBeDefined();
    });
  });

  it("sends a teacher's broadcast to their class", async () => {
    await startTeacherApp();
    await composeBroadcast();
    expectTexts("Broadcast sent", "Sports day", "5B");
  });

  it("lists a sent broadcast although the list's request times out", async () => {
    const app = await startTeacherApp("Broadcasts");
    app.network.setFault("GET /broadcasts", "timeout");
    await composeBroadcast();
    expectTexts("Sports day");
  });

  it("sends an admin's broadcast to the school", async () => {
    const app = await createTestApp();
    await app.launchAndSignIn(app.admin);
    await composeBroadcast("Send to the whole school");
    expectTexts("Sports day", "School");
  });

  describe("after a lost response", () => {
    let app;
    const listSentTitles = () => app.db.broadcasts.list().map(({ title }) => title);

    beforeEach(async () => {
      app = await startTeacherApp();
      app.network.setFault("POST /broadcasts", "lostResponse");
      await composeBroadcast();
      app.network.clearFaults();
      await app.setOnline(true);
    });

    it("says that the outcome is unknown", () => {
      expectTexts(/may or may not have been sent/);
    });

    it("does not send the same text twice", async () => {
      await press("Send to 5B");
      expectTexts("Broadcast sent");
      expect(listSentTitles()).toEqual(["Sports day"]);
    });

    it("says that the first version went out before it sends a corrected one", async () => {
      await fillFields({ Title: "Sports afternoon" });
      await press("Send to 5B");
      expectTexts(/^Your earlier version, “Sports day”, did go out/);
      expect(listSentTitles()).toEqual(["Sports day"]);
      await press("Send to 5B");
      expect(listSentTitles()).toEqual(["Sports day", "Sports afternoon"]);
    });
  });

  it("shows Home's broadcasts when the list is first opened offline", async () => {
    const app = await createTestApp();
    await app.addBroadcast();
    await app.launchAndSignIn();
    await app.setOnline(false);
    await press("See all");
    expectTexts("Early finish", "Earlier broadcasts will load when you reconnect.");
  });

  it("does not let a teacher choose the school scope", async () => {
    await startTeacherApp("Broadcasts", "New broadcast", "Send to, 5B");
    expect(getControl("Whole school")).toBeDisabled();
  });
});

describe("banners", () => {
  it("opens the thread from a message's banner", async () => {
    await receiveMessage(await startTeacherApp());
    await press("Is there swimming?");
    expectTexts("Mother of Amir Haddad · 5B");
  });

  it("opens the broadcast from its banner", async () => {
    const app = await startTeacherApp();
    await runAndFlush(app.addBroadcast);
    await press("We close at 2");
    expectTexts("Ada Lindqvist · today at 09:00");
  });

  it("clears a chat's text once it is sent from a second copy that a banner opened", async () => {
    const app = await startTeacherApp();
    await openFirstChat();
    await fillFields({ Message: "Hello" });
    await runAndFlush(app.addBroadcast);
    await press("We close at 2");
    await receiveMessage(app);
    await press("Is there swimming?", "Send", "Back", "Back");
    expect(getControl("Message")).toHaveDisplayValue("");
  });

  it("shows none for the thread on screen", async () => {
    const app = await startTeacherApp();
    await openFirstChat();
    await receiveMessage(app);
    expect(screen.getAllByText("Is there swimming?")).toHaveLength(1);
  });

  it("shows one for an event that arrives by both socket and push", async () => {
    const pushChannel = { register: async () => "push-token", onReceive: jest.fn(() => jest.fn()) };
    const app = await createTestApp({ createPushChannel: () => pushChannel });
    await app.launchAndSignIn();
    await runAndFlush(app.addBroadcast);
    await press("We close at 2", "Back");

    const [[handlePush]] = pushChannel.onReceive.mock.calls;
    const [broadcast] = app.db.broadcasts.list();
    await runAndFlush(() => handlePush({ ...broadcast, kind: "broadcast", item_id: broadcast.id }));
    expectNoText("We close at 2");
  });
});

describe("Profile", () => {
  it("shows the name and school, with every toggle on", async () => {
    await startTeacherApp("Profile");
    expectTexts("Maya Okafor", "Oakfield Primary");
    expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(3);
  });

  it("silences chat banners but not the unread count", async () => {
    await receiveMessage(await startTeacherApp("Profile", "Chat messages", "Back"));
    expectNoText("Is there swimming?");
    expectTexts("1 unread message");
  });

  it("silences school broadcast banners but not the list", async () => {
    const app = await startTeacherApp("Profile", "School broadcasts", "Back");
    await runAndFlush(app.addBroadcast);
    expectNoText("We close at 2");
    expectTexts("Early finish");
  });

  it("restores a toggle that could not be saved", async () => {
    const app = await startTeacherApp("Profile");
    await app.setOnline(false);
    await press("Class broadcasts");
    expect(screen.getByRole("switch", { name: "Class broadcasts" })).toBeChecked();
    expectTexts(/^Can't reach Chalkpost/);
  });
});
