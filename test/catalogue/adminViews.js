const UPLOAD_STEP = {
  upload: "Choose a file",
  text: [
    "Student name,Class,Parent name,Parent email",
    "Zoë Brontë,5B,Chloé Brontë,chloe.bronte@family.example",
    "سلمى الخطيب,5B,هدى الخطيب,huda@",
  ].join("\n"),
};

const CLASSLESS_UPLOAD_STEP = { upload: "Choose a file", text: "Name,Seat\nZoë Brontë,2" };
const REVIEW_STEPS = [UPLOAD_STEP, { press: "See the changes" }];

export const ADMIN_VIEWS = [
  { name: "Home", path: "" },
  { name: "Menu", path: "admin" },
  { name: "School", path: "admin/school" },
  { name: "Time zone picker", path: "admin/school", steps: [{ press: /^Time zone, / }] },
  { name: "Staff", path: "admin/staff" },
  { name: "Staff form", path: "admin/staff/edit/:staffId" },
  { name: "Classes", path: "admin/classes" },
  { name: "Class form", path: "admin/classes/edit/:classId" },
  { name: "Class", path: "admin/class/:classId" },
  { name: "Assignment form", path: "admin/class/:classId/teacher" },
  { name: "Timetable", path: "admin/class/:classId/timetable" },
  { name: "Period form", path: "admin/class/:classId/period/:periodId" },
  { name: "Students", path: "admin/students?classId=:classId" },
  { name: "Student form", path: "admin/students/edit/:studentId" },
  { name: "Student, long name", path: "admin/student/:studentId" },
  { name: "Student, Arabic name", path: "admin/student/:arabicStudentId" },
  { name: "Move or leave", path: "admin/student/:arabicStudentId/membership" },
  { name: "Guardian form", path: "admin/student/:studentId/guardian/:guardianId" },
  { name: "Import", path: "admin/import" },
  { name: "Import columns", path: "admin/import", steps: [UPLOAD_STEP] },
  { name: "Import question", path: "admin/import", steps: [CLASSLESS_UPLOAD_STEP] },
  { name: "Import problems", path: "admin/import", steps: REVIEW_STEPS },
  { name: "Import changes", path: "admin/import", steps: [...REVIEW_STEPS, { choose: "Changes" }] },
  {
    name: "Import leavers",
    path: "admin/import",
    steps: [...REVIEW_STEPS, { choose: "Missing" }, { press: /^Tick / }],
  },
  { name: "Today", path: "admin/today" },
  { name: "Cover", path: "admin/cover" },
  { name: "Cover form", path: "admin/cover/edit" },
  { name: "School days", path: "admin/school-days" },
  { name: "Closed days form", path: "admin/school-days/closed" },
  { name: "Absence notices", path: "admin/absence-notices" },
  { name: "Cannot be reached", path: "admin/unreachable" },
  { name: "Reports", path: "admin/reports" },
  { name: "Needs a teacher", path: "admin/vacancies" },
  { name: "Audit log", path: "admin/audit-log" },
  { name: "Leavers", path: "admin/leavers" },
  { name: "Leaver", path: "admin/leaver/:leaverId" },
  { name: "Erasure", path: "admin/leaver/:leaverId/erase" },
  { name: "Year end", path: "admin/year-end" },
  {
    name: "Year end preview",
    path: "admin/year-end",
    steps: [{ press: "Preview" }, { press: "Show names" }],
  },
];

export const ARCHIVE_VIEWS = [
  { name: "Archived classes", path: "admin/archived-classes" },
  { name: "Archived class", path: "admin/archived-class/:archivedClassId" },
];

export const EMPTY_ADMIN_VIEWS = [
  { name: "Home", path: "" },
  { name: "Menu", path: "admin" },
  { name: "Diary", path: "diary" },
  { name: "Classes", path: "admin/classes" },
  { name: "Today", path: "admin/today" },
  { name: "Reports", path: "admin/reports" },
];
