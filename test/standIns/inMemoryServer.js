import { randomUUID } from "node:crypto";
import { toSchoolDate } from "../../rules/schoolTime.js";
import { createForbiddenError, createUnauthorizedError, requireFound } from "./errors.js";
import { createSocketHub } from "./fakeSocket.js";
import { createDatabase } from "./records.js";
import { addAccountRoutes } from "./routes/accounts.js";
import { addActivityRoutes } from "./routes/activities.js";
import { addAdminRoutes } from "./routes/admin.js";
import { addAttendanceRoutes } from "./routes/attendance.js";
import { addBroadcastRoutes } from "./routes/broadcasts.js";
import { addChatRoutes } from "./routes/chat.js";
import { addDiaryRoutes } from "./routes/diary.js";
import { addHomeRoutes } from "./routes/home.js";
import { addUploadRoutes } from "./routes/uploads.js";

const routesByName = new Map();

/** `definition` is "METHOD /path", optionally followed by a success status other than 200. */
function addRoute(definition, access, handler) {
  const [method, path, status = 200] = definition.split(" ");
  routesByName.set(`${method} ${path}`, { status: Number(status), access, handler });
}

addAccountRoutes(addRoute);
addActivityRoutes(addRoute);
addAdminRoutes(addRoute);
addAttendanceRoutes(addRoute);
addBroadcastRoutes(addRoute);
addChatRoutes(addRoute);
addDiaryRoutes(addRoute);
addHomeRoutes(addRoute);
addUploadRoutes(addRoute);

function requireAccess(db, session, access) {
  if (access === "public") return;
  if (!session) throw createUnauthorizedError();
  const isAdmin = session.role === "staff" && db.staff.get(session.user.id).is_admin;
  const isAllowed = access === "admin" ? isAdmin : ["user", session.role].includes(access);
  if (!isAllowed) throw createForbiddenError();
}

/**
 * One school with one admin, held in memory. It has the routes that the core screens call, without
 * paging, search, mail, cover, leavers or token expiry. test/contract compares it with the real server.
 */
export function createInMemoryServer({
  timezone = "Europe/London",
  clock = { now: () => new Date() },
} = {}) {
  const db = createDatabase(timezone);
  const sockets = createSocketHub({ db, clock });
  const adminUser = db.users.insert({ email: "ada@school.example" });

  return {
    db,
    clock,
    admin: db.staff.insert({ ...adminUser, display_name: "Ada Lindqvist", is_admin: true }),
    openSocket: sockets.openSocket,

    /** Replaces the invitation mail: gives the user a password and returns it. */
    issuePassword(userId) {
      const user = db.users.get(userId);
      user.password = randomUUID();
      return user.password;
    },

    /** Returns `{ status, body }` or throws a ResponseError. `routeName` is, for example, "GET /diary/:id". */
    handleRequest({ routeName, accessToken, ...request }) {
      const { status, access, handler } = requireFound(routesByName.get(routeName));
      const session = db.sessions.find({ access_token: accessToken });
      requireAccess(db, session, access);
      const now = clock.now();
      const today = toSchoolDate(db.utcOffsets, now);
      return {
        status,
        body: handler({ ...request, db, sockets, session, user: session?.user, now, today }),
      };
    },
  };
}
