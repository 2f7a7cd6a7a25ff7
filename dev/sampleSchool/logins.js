export const SAMPLE_PASSWORD = "purple chalk dust";

export const SAMPLE_LOGINS = {
  classTeacher: {
    email: "m.okafor@school.example",
    description: "class teacher of 5B; Maths in 4C and 6A",
  },
  subjectTeacher: {
    email: "t.dvorak@school.example",
    description: "Music teacher with nine classes and quiet hours",
  },
  admin: { email: "a.lindqvist@school.example", description: "school admin" },
  unassignedTeacher: { email: "n.brooks@school.example", description: "teacher with no class yet" },
  emptySchoolAdmin: {
    email: "j.moreau@school.example",
    description: "admin of a second, empty school",
  },
  parent: { email: "luis.ortega@family.example", description: "parent, for the parent simulator" },
};
