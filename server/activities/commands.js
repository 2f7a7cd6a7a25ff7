import { activitySchema } from "@chalkpost/rules/activities.js";
import { requireAuthoredRow, requireClassAccess } from "../access/policy.js";
import { insertOnce } from "../database/insertOnce.js";
import { sql } from "../database/sql.js";
import { parseInput, requireUnchanged } from "../http/requestSchemas.js";
import { recordNotifications } from "../notifications/recordNotifications.js";
import { attachPhotos } from "../photos/attachPhotos.js";
import { publishDataChange } from "../realtime/publishEvent.js";
import { getActivity } from "./queries.js";

function publishActivityChange(tx, actor, classId) {
  return publishDataChange(tx, { schoolId: actor.schoolId, classId, topics: ["activities"] });
}

async function lockOwnActivity(tx, actor, activityId) {
  return requireAuthoredRow(actor, await getActivity(tx, actor, activityId, { forUpdate: true }));
}

export async function createActivity(tx, actor, input) {
  await requireClassAccess(tx, actor, input.class_id);
  const { id, isNew } = await insertOnce(tx, actor, "activities", {
    ...input,
    created_at: actor.now,
  });
  if (isNew) {
    await attachPhotos(tx, actor, input.photo_keys);
    await recordNotifications(tx, {
      kind: "activity",
      now: actor.now,
      recipients: sql`
        SELECT parent_user_id AS user_id, 'parent' AS role, item_id FROM activity_audience(${actor.now}) WHERE item_id = ${id}`,
    });
    await publishActivityChange(tx, actor, input.class_id);
  }
  return getActivity(tx, actor, id);
}

export async function updateActivity(tx, actor, activityId, changes) {
  const activity = await lockOwnActivity(tx, actor, activityId);
  requireUnchanged(activity, changes, ["class_id"]);
  const updated = parseInput(activitySchema, {
    ...activity,
    starts_at: activity.starts_at.toISOString(),
    ends_at: activity.ends_at?.toISOString(),
    ...changes,
  });
  await attachPhotos(tx, actor, updated.photo_keys, activity.photo_keys);
  await tx.execute(sql`
    UPDATE activities
    SET kind = ${updated.kind}, title = ${updated.title}, description = ${updated.description},
        starts_at = ${updated.starts_at}, ends_at = ${updated.ends_at}, photo_keys = ${updated.photo_keys}
    WHERE id = ${activityId}`);
  await publishActivityChange(tx, actor, activity.class_id);
  return { ...activity, ...updated };
}

export async function deleteActivity(tx, actor, activityId) {
  const activity = await lockOwnActivity(tx, actor, activityId);
  await tx.execute(sql`UPDATE activities SET deleted = true WHERE id = ${activityId}`);
  await publishActivityChange(tx, actor, activity.class_id);
}
