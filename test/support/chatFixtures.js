import { createThread, listFieldValues } from "./apiRequests.js";
import { createTestClassroom } from "./fixtures.js";

/** A classroom of two students, with a thread between the teacher and the first student's guardian. */
export async function createTestChat(server) {
  const classroom = await createTestClassroom(server, { studentCount: 2 });
  const { teacher, students, guardians } = classroom;
  const thread = await createThread(teacher, guardians[0]);
  const messagesPath = `/threads/${thread.id}/messages`;
  return {
    ...classroom,
    student: students[0],
    guardian: guardians[0],
    thread,
    messagesPath,
    /** Oldest first, as the teacher sees them. */
    listMessageValues: async (fieldName) =>
      (await listFieldValues(teacher, messagesPath, fieldName)).reverse(),
  };
}
