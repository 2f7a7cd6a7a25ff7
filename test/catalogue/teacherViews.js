const LONG_NAME = /^Note for Maximiliana/;

export const SIGNED_OUT_VIEWS = [
  { name: "Sign in", path: "" },
  { name: "Sign in, invalid", path: "", steps: [{ press: "Sign in" }] },
  { name: "Forgot password", path: "forgot-password" },
  { name: "Choose a password", path: "set-password#code=:passwordCode" },
  { name: "Privacy", path: "privacy" },
  { name: "Expired link", path: "set-password#code=expired" },
];

export const TAB_VIEWS = [
  { name: "Home", path: "" },
  { name: "Diary", path: "diary" },
  { name: "Attendance", path: "attendance" },
  { name: "Activities", path: "activities" },
  { name: "Chat list", path: "chat" },
  { name: "Broadcasts", path: "broadcasts" },
];

const NEW_ENTRY_PATH = "diary/edit/:draftId?classId=:classId";

export const CLASS_TEACHER_VIEWS = [
  ...TAB_VIEWS,
  { name: "Class picker", path: "diary", steps: [{ press: /change class$/ }] },
  { name: "Entry detail", path: "diary/:entryId" },
  { name: "Entry deletion", path: "diary/:entryId", steps: [{ press: "Delete" }] },
  { name: "Entry editor", path: "diary/edit/:entryId" },
  { name: "New entry, invalid", path: NEW_ENTRY_PATH, steps: [{ press: "Publish" }] },
  { name: "Photo source", path: NEW_ENTRY_PATH, steps: [{ press: "Add photo" }] },
  { name: "Families", path: "families" },
  { name: "Family, long name", path: "families/:studentId" },
  { name: "Family, Arabic name", path: "families/:arabicStudentId" },
  { name: "Attendance note", path: "attendance", steps: [{ press: LONG_NAME }] },
  { name: "Class report", path: "reports?classId=:classId" },
  { name: "Register history", path: "reports/registers/:registerId" },
  { name: "Past activities", path: "activities", steps: [{ choose: "Past" }] },
  { name: "Activity detail", path: "activities/:activityId" },
  { name: "Activity editor", path: "activities/edit/:activityId" },
  { name: "Photo viewer", path: "photos/:photoKeys" },
  { name: "New chat", path: "chat/new" },
  { name: "Guardian picker", path: "chat/new", steps: [{ press: /ليلى/ }] },
  { name: "Chat", path: "chat/:chatGuardianId" },
  { name: "Chat, long name", path: "chat/:guardianId" },
  { name: "Chat, Arabic name", path: "chat/:arabicGuardianId" },
  { name: "Broadcast detail", path: "broadcasts/:broadcastId" },
  { name: "New broadcast", path: "broadcasts/new" },
  { name: "Broadcast scope", path: "broadcasts/new", steps: [{ press: /^Send to, / }] },
  { name: "Profile", path: "profile" },
  { name: "Change password", path: "profile/password" },
  { name: "Not sent yet", path: "unsent" },
];

export const SUBJECT_TEACHER_VIEWS = [
  { name: "Home", path: "" },
  { name: "Attendance", path: "attendance" },
  { name: "Profile", path: "profile" },
];

export const LOADING_VIEWS = [
  { name: "Diary", path: "diary" },
  { name: "Entry detail", path: "diary/:entryId" },
];

// The save is first, because a server error counts as offline, which disables Publish.
export const ERROR_VIEWS = [
  {
    name: "Failed save",
    path: NEW_ENTRY_PATH,
    steps: [{ fill: "Title", text: "Spelling list" }, { press: "Publish" }],
  },
  ...LOADING_VIEWS,
];

// In order: the first two views queue the work that the last two show.
export const OFFLINE_VIEWS = [
  {
    name: "Attendance",
    path: "attendance",
    steps: [{ choose: "Late, Amir Haddad" }, { press: "Save" }],
  },
  {
    name: "Chat",
    path: "chat/:chatGuardianId",
    steps: [{ fill: "Message", text: "I'll keep the sheet on her desk." }, { press: "Send" }],
  },
  { name: "New entry", path: NEW_ENTRY_PATH },
  { name: "Home", path: "" },
  { name: "Not sent yet", path: "unsent" },
];
