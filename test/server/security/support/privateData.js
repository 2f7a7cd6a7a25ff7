const getStudentValues = (student) => [student.id, student.full_name];
const getGuardianValues = (guardian) => [guardian.id, guardian.name];
const getPostValues = (post) => [post.id, post.title, ...(post.photo_keys ?? [])];
const getChatValues = (message) => [message.thread_id, message.text, message.photo_key];

/** For each row of the "Data" table in access-table.md, the strings that reveal it. */
export function getPrivateData(school) {
  return {
    "The child": getStudentValues(school.child),
    "The child's parent": getGuardianValues(school.parent),
    "The restricted guardian": getGuardianValues(school.restrictedGuardian),
    "The note on the child's absence": [school.marks[0].note],
    "A classmate and their parent": [
      ...getStudentValues(school.classmate),
      ...getGuardianValues(school.classmateParent),
    ],
    "That parent's e-mail address": [school.classmateParent.email],
    "The child in 6A": getStudentValues(school.otherChild),
    "A leaver": getStudentValues(school.leaver),
    "Posts to 5B": [school.entry, school.activity, school.classBroadcast].flatMap(getPostValues),
    "Posts to 6A": school.otherClassPosts.flatMap(getPostValues),
    "Posts to an archived class": getPostValues(school.archivedEntry),
    "A school broadcast": getPostValues(school.schoolBroadcast),
    "The class teacher's draft": getPostValues(school.draft),
    "Chat: class teacher and parent": getChatValues(school.message),
    "Chat: class teacher and classmate's parent": getChatValues(school.classmateMessage),
    "Chat: class teacher and restricted guardian": getChatValues(school.restrictedMessage),
    "Chat: former substitute and parent": getChatValues(school.substituteMessage),
    "The e-mail address of 6A's teacher": [school.colleague.email],
    "Assignments, cover and closed days": [
      school.assignment.id,
      school.cover.id,
      school.closure.id,
    ],
    "The subject teacher's period": [school.period.id],
  };
}

/** The labels of the items of `privateData` that `text` reveals. */
export function listRevealedData(privateData, text) {
  return Object.keys(privateData).filter((label) =>
    privateData[label].some((value) => text.includes(value)),
  );
}
