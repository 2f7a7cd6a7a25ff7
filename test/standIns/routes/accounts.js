import { randomUUID } from "node:crypto";
import { forgotPasswordSchema, loginSchema, NOT_STAFF_MESSAGE } from "../../../rules/accounts.js";
import { notificationSettingsSchema } from "../../../rules/notifications.js";
import { createForbiddenError, createUnauthorizedError, requireValid } from "../errors.js";

const DEFAULT_NOTIFICATIONS = {
  notify_chat: true,
  notify_school_broadcasts: true,
  notify_class_broadcasts: true,
  quiet_starts: null,
  quiet_ends: null,
};

function getProfile(db, user) {
  return {
    user: { ...db.staff.get(user.id), school_id: db.school.id },
    school: { ...db.school, utc_offsets: db.utcOffsets },
    notifications: user.notifications ?? DEFAULT_NOTIFICATIONS,
  };
}

function verifyCredentials({ db, body }) {
  const { email, password } = requireValid(loginSchema, body);
  const user = db.users.find({ email, password });
  if (!user) throw createUnauthorizedError("Wrong e-mail or password");
  return user;
}

function issueTokens(session) {
  const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
  Object.assign(session, tokens);
  return tokens;
}

export function addAccountRoutes(addRoute) {
  addRoute("GET /health", "public", () => ({}));

  addRoute("POST /auth/login", "public", (request) => {
    const { db } = request;
    const user = verifyCredentials(request);
    const staff = db.staff.find({ id: user.id });
    if (!staff) throw createForbiddenError(NOT_STAFF_MESSAGE, "not_staff");
    return {
      ...getProfile(db, user),
      school_id: db.school.id,
      is_admin: staff.is_admin,
      ...issueTokens(db.sessions.insert({ user, role: "staff" })),
    };
  });

  addRoute("POST /parent/auth/login", "public", (request) =>
    issueTokens(request.db.sessions.insert({ user: verifyCredentials(request), role: "parent" })),
  );

  addRoute("POST /auth/refresh", "public", ({ db, body }) => {
    const session = db.sessions.find({ refresh_token: body.refresh_token });
    if (!session) throw createUnauthorizedError();
    return { user_id: session.user.id, ...issueTokens(session) };
  });

  addRoute("POST /auth/forgot 202", "public", ({ body }) => {
    requireValid(forgotPasswordSchema, body);
    return {};
  });

  addRoute("POST /auth/logout 204", "user", ({ db, session }) => db.sessions.remove(session));
  addRoute("POST /auth/socket-token", "user", ({ session }) => ({ token: session.access_token }));
  addRoute("GET /me", "staff", ({ db, user }) => getProfile(db, user));

  addRoute("PATCH /me/notifications", "staff", ({ db, user, body }) => {
    const { notifications } = getProfile(db, user);
    user.notifications = requireValid(notificationSettingsSchema, { ...notifications, ...body });
    return user.notifications;
  });

  addRoute("PUT /me/push-token 204", "user", ({ session, body }) => {
    session.push_token = body.token;
  });
}
