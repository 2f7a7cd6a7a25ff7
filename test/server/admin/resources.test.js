import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "../../../server/database/sql.js";
import { listFieldValues } from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool, generateEmail } from "../../support/fixtures.js";
import {
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

const RESOURCES = [
  {
    path: "/admin/staff",
    entity: "staff",
    buildInput: () => ({ display_name: "Tom Reid", email: generateEmail(), is_admin: true }),
    changes: { display_name: "Thomas Reid" },
    invalidChanges: { display_name: " " },
  },
  {
    path: "/admin/classes",
    entity: "class",
    buildInput: () => ({ name: "6", section: "A" }),
    changes: { section: "C" },
    invalidChanges: { name: null },
  },
  {
    path: "/admin/assignments",
    entity: "assignment",
    buildInput: ({ admin, teacher, schoolClass }) => ({
      staff_id: admin.id,
      class_id: schoolClass.id,
      role: "class",
      covers_staff_id: teacher.id,
      starts_on: "2027-01-11",
      ends_on: "2027-01-12",
    }),
    changes: { ends_on: "2027-01-15" },
    invalidChanges: { ends_on: "2027-01-10" },
  },
  {
    path: "/admin/periods",
    entity: "period",
    buildInput: ({ teacher, schoolClass }) => ({
      class_id: schoolClass.id,
      weekday: 3,
      index: 1,
      subject: "Art",
      teacher_id: teacher.id,
      starts: "09:00",
      ends: "09:45",
    }),
    changes: { weekday: 4, ends: "10:00" },
    invalidChanges: { ends: "09:00" },
  },
  {
    path: "/admin/students",
    entity: "student",
    buildInput: ({ schoolClass }) => ({
      class_id: schoolClass.id,
      full_name: "Zoë Müller",
      roll_no: 7,
      external_id: "S-7",
      joined_on: "2027-01-04",
    }),
    changes: { full_name: "Zoë Miller", roll_no: 8 },
    invalidChanges: { roll_no: "8" },
  },
  {
    path: "/admin/guardians",
    entity: "guardian",
    buildInput: ({ students }) => ({
      student_id: students[0].id,
      name: "Omar Haddad",
      relation: "Father",
      email: generateEmail(),
      phone: "020 7946 0001",
    }),
    changes: { phone: null, restricted: true },
    invalidChanges: { email: "omar" },
  },
];

const otherSchool = await createTestSchool(server, { name: "Hillside" });

for (const { path, entity, buildInput, changes, invalidChanges } of RESOURCES) {
  describe(path, () => {
    async function createRecord() {
      const classroom = await createTestClassroom(server, { studentCount: 1 });
      const input = buildInput(classroom);
      const response = await classroom.admin.client.post(path, input);
      assertStatus(response, 201);
      return {
        ...classroom,
        input,
        record: response.body,
        itemPath: `${path}/${response.body.id}`,
      };
    }

    test("POST returns the record, which the list then holds", async () => {
      const { admin, input, record } = await createRecord();
      assertProperties(record, input);
      const { items } = await admin.client.read(path);
      assert.deepEqual(
        items.find(({ id }) => id === record.id),
        record,
      );
    });

    test("PATCH changes only the fields that it names", async () => {
      const { admin, input, itemPath } = await createRecord();
      assertStatus(await admin.client.patch(itemPath, changes), 200);
      assertProperties(await admin.client.read(itemPath), { ...input, ...changes });
    });

    test("PATCH with an invalid value names the field", async () => {
      const { admin, itemPath } = await createRecord();
      assertInvalidFields(
        await admin.client.patch(itemPath, invalidChanges),
        ...Object.keys(invalidChanges),
      );
    });

    test("each change is written to the audit log", async () => {
      const { admin, itemPath } = await createRecord();
      await admin.client.patch(itemPath, changes);
      assertStatus(await admin.client.delete(itemPath), 204);

      const rows = await server.db.queryRows(
        sql`SELECT action FROM audit_log WHERE staff_id = ${admin.id} ORDER BY id DESC LIMIT 3`,
      );
      assert.deepEqual(
        rows.map(({ action }) => action),
        ["delete", "update", "create"].map((verb) => `${entity}.${verb}`),
      );
    });

    test("the record does not exist for another school's admin", async () => {
      const { record, itemPath } = await createRecord();
      const { admin } = otherSchool;
      assert.ok(!(await listFieldValues(admin, path, "id")).includes(record.id));
      assertStatus(await admin.client.patch(itemPath, changes), 404);
      assertStatus(await admin.client.delete(itemPath), 404);
    });
  });
}

describe("/admin/school", () => {
  test("PATCH stores the name and switches", async () => {
    const { admin } = await createTestSchool(server);
    const changes = { name: "Oakfield Academy", family_mail: true, school_days: [1, 2, 3, 4, 7] };
    await admin.client.patch("/admin/school", changes);
    assertProperties(await admin.client.read("/admin/school"), {
      ...changes,
      timezone: "Europe/London",
    });
  });

  test("a new time zone decides today from the next request", async () => {
    const { admin } = await createTestSchool(server);
    await admin.client.patch("/admin/school", { timezone: "Pacific/Honolulu" });
    assert.equal((await admin.client.read("/me/home")).today, "2027-01-10");
  });

  test("only an IANA time zone name is accepted", async () => {
    const { admin } = await createTestSchool(server);
    for (const timezone of ["Mars/Olympus", "+05:30", "CET"]) {
      assertInvalidFields(await admin.client.patch("/admin/school", { timezone }), "timezone");
    }
  });
});
