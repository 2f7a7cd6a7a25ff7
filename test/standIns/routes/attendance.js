import {
  applyMarks,
  countTotals,
  FUTURE_DATE_MESSAGE,
  isDateEditable,
  matchesRoster,
  READ_ONLY_DATE_MESSAGE,
  registerKeySchema,
  registerSchema,
} from "../../../rules/attendance.js";
import {
  createForbiddenError,
  createValidationError,
  requireValid,
  ResponseError,
} from "../errors.js";
import { requireAssignment, toPage } from "../records.js";

function findSaveError(request, { class_id: classId, date, period_id: periodId }) {
  const { role } = requireAssignment(request, classId);
  if (!periodId && role !== "class")
    return createForbiddenError("Only the class teacher can take day attendance");
  if (periodId && request.db.periods.get(periodId).teacher_id !== request.user.id)
    return createForbiddenError("Only the period's teacher can take its attendance");
  if (!isDateEditable(date, request.today))
    return createValidationError({ date: READ_ONLY_DATE_MESSAGE }, "read_only_date");
  return null;
}

function getRegister(request, registerKey) {
  const { db, today } = request;
  const editable = !findSaveError(request, registerKey);
  if (registerKey.date > today)
    throw createValidationError({ date: FUTURE_DATE_MESSAGE }, "future_date");
  const saved = db.registers.find(registerKey);
  const roster = db.students
    .list({ class_id: registerKey.class_id })
    .filter((student) => student.joined_on <= registerKey.date)
    .map(({ id, full_name, roll_no }) => ({
      student_id: id,
      full_name,
      roll_no,
      status: null,
      note: null,
    }));
  const marks = applyMarks(roster, saved?.marks ?? []);
  return {
    ...registerKey,
    marks,
    editable,
    totals: countTotals(marks),
    taken_by: saved?.taken_by ?? null,
    saved_at: saved?.saved_at ?? null,
  };
}

function saveRegister(request) {
  const { db, user, now, body, sockets } = request;
  const {
    marks,
    client_id: clientId,
    base_saved_at: baseSavedAt,
    ...registerKey
  } = requireValid(registerSchema, body);
  const current = getRegister(request, registerKey);
  const earlierResponse = db.registers.find(registerKey)?.responsesByClientId[clientId];
  if (earlierResponse) return earlierResponse;

  if (!current.editable) throw findSaveError(request, registerKey);
  if (baseSavedAt !== undefined && baseSavedAt !== current.saved_at)
    throw new ResponseError(409, "conflict", "This register was changed on another device", {
      current: { ...current, taken_by_name: db.staff.find({ id: current.taken_by })?.display_name },
    });
  if (!matchesRoster(marks, current.marks))
    throw createValidationError(
      { marks: "The class list has changed. Check the marks and save again." },
      "roster_changed",
    );

  const row = db.registers.findOrInsert(registerKey, { responsesByClientId: {} });
  Object.assign(row, { marks, taken_by: user.id, saved_at: now.toISOString() });
  const response = getRegister(request, registerKey);
  if (clientId) row.responsesByClientId[clientId] = response;
  sockets.publishChange("attendance");
  return response;
}

export function addAttendanceRoutes(addRoute) {
  addRoute("GET /attendance", "staff", (request) =>
    getRegister(request, requireValid(registerKeySchema, request.query)),
  );
  addRoute("PUT /attendance", "staff", saveRegister);
  addRoute("GET /attendance/sessions", "staff", ({ db, query }) =>
    toPage(
      db.registers.list(query).map(({ id, mode, period_id, taken_by, saved_at }) => {
        const { index = null, subject = null } = db.periods.find({ id: period_id }) ?? {};
        return { id, mode, period_id, period_index: index, subject, taken_by, saved_at };
      }),
    ),
  );
}
