import { totalsResponse } from "../attendance/responses.js";
import { broadcastResponse } from "../broadcasts/responses.js";
import { assignedClassResponse } from "../classes/assignedClasses.js";
import {
  allowNull,
  DATE,
  defineArray,
  defineObject,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { calendarResponse } from "../schools/calendar.js";
import { createHomeLoader } from "./getHome.js";

const homeResponse = defineObject({
  today: DATE,
  calendar: calendarResponse,
  classes: defineArray(
    defineObject({
      ...assignedClassResponse.properties,
      attendance_status: allowNull(STRING),
      sessions: defineArray(
        defineObject({ period_id: allowNull(UUID), saved_at: INSTANT, totals: totalsResponse }),
      ),
    }),
  ),
  broadcasts: defineArray(broadcastResponse),
  unread_broadcast_count: INTEGER,
  unread_chat_count: INTEGER,
  unread_family_count: INTEGER,
});

export function registerHomeRoutes(app, { db }) {
  const getHome = createHomeLoader(db);

  app.get("/me/home", {
    access: "staff",
    schema: { summary: "Get everything that Home shows", response: { 200: homeResponse } },
    handler: ({ actor }) => getHome(actor),
  });
}
