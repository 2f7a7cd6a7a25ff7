import { randomUUID } from "node:crypto";

// A `backend` is `{ apiUrl, network, admin, issuePassword(userId) }`, in memory or real.

/** A Monday morning in London. */
export const START_TIME = "2027-01-11T09:00:00.000Z";
export const START_DATE = "2027-01-11";

const FAMILIES = [
  ["Amir Haddad", "Farah Haddad"],
  ["Bea Ortega", "Lucia Ortega"],
];

const createEmail = () => `${randomUUID()}@school.example`;

export function createClient({ apiUrl, network }, accessToken) {
  /** Resolves to `{ status, headers, body }`. A Buffer `body` is sent as a JPEG. */
  async function request(method, path, body) {
    const isFile = Buffer.isBuffer(body);
    const headers = { "Content-Type": isFile ? "image/jpeg" : "application/json" };
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
    const response = await network.fetch(apiUrl + path, {
      method,
      headers,
      body: isFile ? body : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: response.status === 204 ? null : await response.json(),
    };
  }

  /** Resolves to the body of a request that must succeed. */
  async function send(method, path, body) {
    const response = await request(method, path, body);
    if (response.status < 300) return response.body;
    throw new Error(
      `${method} ${path} failed with status=${response.status}: ${response.body.error.message}`,
    );
  }

  return { request, send };
}

async function signIn(backend, { id, email }, loginPath = "/auth/login") {
  const credentials = { email, password: await backend.issuePassword(id) };
  const tokens = await createClient(backend).send("POST", loginPath, credentials);
  return { credentials, tokens, ...createClient(backend, tokens.access_token) };
}

/** Builds class 5B, its teacher and two families through the admin routes. Each person is a signed-in client. */
export async function createClassroom(backend) {
  const admin = { id: backend.admin.id, ...(await signIn(backend, backend.admin)) };
  const addRecord = (resource, fields) => admin.send("POST", `/admin/${resource}`, fields);

  async function addStaff(displayName) {
    const staff = await addRecord("staff", { display_name: displayName, email: createEmail() });
    return { ...staff, ...(await signIn(backend, staff)) };
  }

  const teacher = await addStaff("Maya Okafor");
  const { id: classId } = await addRecord("classes", { name: "5B", class_teacher_id: teacher.id });
  const students = [];
  const guardians = [];
  for (const [studentName, name] of FAMILIES) {
    const email = createEmail();
    const student = await addRecord("students", {
      class_id: classId,
      full_name: studentName,
      joined_on: "2026-09-01",
    });
    const guardian = await addRecord("guardians", {
      student_id: student.id,
      name,
      relation: "Mother",
      email,
    });
    const parent = await signIn(
      backend,
      { id: guardian.parent_user_id, email },
      "/parent/auth/login",
    );
    students.push(student);
    guardians.push({ ...guardian, ...parent });
  }

  const buildEntry = (fields) => ({
    class_id: classId,
    type: "homework",
    title: "Fractions",
    entry_date: START_DATE,
    status: "published",
    ...fields,
  });
  const buildBroadcast = (fields) => ({
    class_id: null,
    title: "Early finish",
    body: "We close at 2",
    ...fields,
  });

  return {
    admin,
    teacher,
    classId,
    students,
    guardians,
    addRecord,
    addStaff,
    buildEntry,
    buildBroadcast,
    buildRegister: (statuses, fields) => ({
      class_id: classId,
      date: START_DATE,
      mode: "day",
      marks: statuses.map((status, index) => ({ student_id: students[index].id, status })),
      ...fields,
    }),
    addEntry: (fields) => teacher.send("POST", "/diary", buildEntry(fields)),
    addBroadcast: (fields) => admin.send("POST", "/broadcasts", buildBroadcast(fields)),
    addActivity: (fields) =>
      teacher.send("POST", "/activities", {
        class_id: classId,
        kind: "event",
        title: "Museum trip",
        starts_at: "2027-01-20T09:00:00.000Z",
        ...fields,
      }),
    addPeriod: (staff, fields) =>
      addRecord("periods", {
        class_id: classId,
        teacher_id: staff.id,
        subject: "Maths",
        weekday: 1,
        index: 2,
        starts: "10:00",
        ends: "10:50",
        ...fields,
      }),
    addThread: () => teacher.send("POST", "/threads", { guardian_id: guardians[0].id }),
    sendParentMessage: (thread, text) =>
      guardians[0].send("POST", `/parent/threads/${thread.id}/messages`, { text }),
  };
}
