export const FAMILY_ENDPOINTS = {
  classFamilies: (classId) => `/classes/${classId}/families`,
  studentFamily: (studentId) => `/students/${studentId}/family`,
  unreachableGuardians: "/admin/unreachable-guardians",
};
