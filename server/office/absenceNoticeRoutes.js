import { idSchema } from "@chalkpost/rules/fields.js";
import * as v from "valibot";
import { requireOpenClass } from "../admin/references.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { ValidationError } from "../http/errors.js";
import { defineObject, INTEGER } from "../http/responseSchemas.js";
import {
  dismissHeldNotices,
  lockDayRegister,
  publishNoticeChange,
  sendHeldNotices,
} from "./absenceNotices.js";

const DECISIONS = [
  { name: "approve", summaryVerb: "Approved", applyDecision: sendHeldNotices },
  { name: "dismiss", summaryVerb: "Withheld", applyDecision: dismissHeldNotices },
];

async function decideHeldNotices(tx, actor, classId, { name, summaryVerb, applyDecision }) {
  const { label } = await requireOpenClass(tx, actor, classId);
  const session = await lockDayRegister(tx, classId, actor.today);
  const noticeIds = session?.are_notices_enabled ? await applyDecision(tx, session, actor.now) : [];
  if (noticeIds.length === 0)
    throw new ValidationError(
      { class_id: "No notices are waiting for this class" },
      "no_held_notices",
    );

  await recordAuditEntry(tx, actor, {
    action: `absence_notices.${name}`,
    summary: `${summaryVerb} the absence notices for ${noticeIds.length} of ${label}'s students`,
    targetId: classId,
  });
  await publishNoticeChange(tx, session);
  return { notice_count: noticeIds.length };
}

export function registerAbsenceNoticeRoutes(app, { db }) {
  for (const decision of DECISIONS) {
    app.post(`/admin/absence-notices/${decision.name}`, {
      access: "admin",
      schema: {
        summary: `Decide on a class's held absence notices for today: ${decision.name} them`,
        body: v.object({ class_id: idSchema }),
        response: { 200: defineObject({ notice_count: INTEGER }) },
      },
      handler: ({ actor, body }) =>
        db.runTransaction((tx) => decideHeldNotices(tx, actor, body.class_id, decision)),
    });
  }
}
