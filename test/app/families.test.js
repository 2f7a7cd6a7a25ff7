import { expectTexts, getControl, press } from "./support/actions.js";
import { startTeacherApp } from "./support/testApp.js";

beforeEach(async () => {
  const app = await startTeacherApp();
  const [student] = app.students;
  const { id, name, relation } = app.guardians[0];
  app.network.setResponse("GET /classes/:id/families", {
    weeks: [{ starts_on: "2027-01-04", seen_percent: 50 }],
    students: [
      {
        ...student,
        guardian_count: 1,
        reachable_count: 1,
        entry_count: 2,
        seen_count: 1,
        absent_count: 1,
      },
    ],
  });
  app.network.setResponse("GET /students/:id/family", {
    ...student,
    guardians: [{ id, name, relation, phone: null, seen_count: 0 }],
    attendance: [{ date: "2027-01-08", status: "absent" }],
    entries: [await app.addEntry()],
  });
  await press("Diary", "Families");
});

it("shows the class's weekly share and each family's", () => {
  expect(getControl("Share seen by week. 4 Jan: 50%")).toBeOnTheScreen();
  expectTexts("Amir Haddad", "1 of 2 seen · 1 absence");
});

it("shows a student's guardians, absences and entries", async () => {
  await press("Amir Haddad");
  expectTexts("Farah Haddad", "Absent: Fri 8 Jan", "Fractions");
});

it("opens the chat with a guardian", async () => {
  await press("Amir Haddad", "Chat with Farah Haddad");
  expectTexts("Mother of Amir Haddad · 5B", "No messages yet.");
});
