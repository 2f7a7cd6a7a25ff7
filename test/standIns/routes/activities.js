import { activitySchema, isUpcoming } from "../../../rules/activities.js";
import { requireValid } from "../errors.js";
import {
  insertPost,
  requireAssignment,
  requireAuthor,
  toPage,
  toPostResponse,
} from "../records.js";

const getOwnActivity = (request) => requireAuthor(request, request.db.activities.get(request.id));

export function addActivityRoutes(addRoute) {
  addRoute("GET /activities", "staff", (request) => {
    const { db, now, query } = request;
    requireAssignment(request, query.class_id);
    const isPast = query.when === "past";
    const activities = db.activities
      .list({ class_id: query.class_id })
      .filter((activity) => isUpcoming(activity, now) !== isPast)
      .sort((first, second) => first.starts_at.localeCompare(second.starts_at))
      .map((activity) => toPostResponse(db, activity));
    return toPage(isPast ? activities.reverse() : activities);
  });

  addRoute("POST /activities 201", "staff", (request) => {
    const input = requireValid(activitySchema, request.body);
    requireAssignment(request, input.class_id);
    return toPostResponse(request.db, insertPost(request, request.db.activities, input));
  });

  addRoute("GET /activities/:id", "staff", ({ db, id }) =>
    toPostResponse(db, db.activities.get(id)),
  );

  addRoute("PATCH /activities/:id", "staff", (request) => {
    const activity = getOwnActivity(request);
    const input = requireValid(activitySchema, { ...activity, ...request.body });
    return toPostResponse(request.db, Object.assign(activity, input));
  });

  addRoute("DELETE /activities/:id 204", "staff", (request) =>
    request.db.activities.remove(getOwnActivity(request)),
  );
}
