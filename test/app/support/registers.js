import { press } from "./actions.js";
import { pickDateTime } from "./pickers.js";

export const takeRegister = () =>
  press("Take attendance for 5B", "Mark all present", "Absent, Bea Ortega", "Save");

export const pickDate = (date) => pickDateTime(/^Date, /, `${date}T12:00`);

export const listSavedStatuses = (app, date) =>
  app.db.registers.find({ date }).marks.map((mark) => mark.status);
