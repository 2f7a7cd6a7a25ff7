import { enqueueInvitations } from "../accounts/passwordMail.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { sql } from "../database/sql.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { defineObject, INTEGER } from "../http/responseSchemas.js";
import { requireActiveStaff } from "./references.js";
import { runRosterChange } from "./runRosterChange.js";

const response = { 200: defineObject({ invited_count: INTEGER }) };

async function inviteAll(tx, actor, staffMembers) {
  if (staffMembers.length > 0) {
    await enqueueInvitations(
      tx,
      staffMembers.map((staff) => staff.id),
      actor.now,
    );
    const recipients =
      staffMembers.length === 1
        ? staffMembers[0].display_name
        : `${staffMembers.length} members of staff`;
    await recordAuditEntry(tx, actor, {
      action: "staff.invite",
      summary: `Sent an invitation to ${recipients}`,
    });
  }
  return { invited_count: staffMembers.length };
}

export function registerInvitationRoutes(app, { db }) {
  app.post("/admin/staff/:id/invite", {
    access: "admin",
    schema: {
      summary: "Mail one member of staff a new invitation",
      params: idParamsSchema,
      response,
    },
    handler: ({ actor, params }) =>
      runRosterChange(db, actor, async (tx) =>
        inviteAll(tx, actor, [await requireActiveStaff(tx, actor, params.id, "id")]),
      ),
  });

  app.post("/admin/invitations", {
    access: "admin",
    schema: { summary: "Invite all staff who have never been invited", response },
    handler: ({ actor }) =>
      runRosterChange(db, actor, async (tx) => {
        const uninvitedStaff = await tx.queryRows(sql`
          SELECT id, display_name FROM staff_users WHERE school_id = ${actor.schoolId} AND active AND invited_at IS NULL`);
        return inviteAll(tx, actor, uninvitedStaff);
      }),
  });
}
