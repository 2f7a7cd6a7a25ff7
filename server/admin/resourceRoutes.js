import { requireSchoolRow } from "../access/policy.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { summarizeCreation, summarizeRemoval, summarizeUpdate } from "../audit/summarizeChange.js";
import { idParamsSchema } from "../http/requestSchemas.js";
import { definePage, NO_CONTENT } from "../http/responseSchemas.js";
import { runRosterChange } from "./runRosterChange.js";

/**
 * Adds the list, get, create, update and delete routes of one admin resource, each change audited.
 *
 * `resource` has `path`, `entity`, `schemas: { query, create, update, response }` and the functions
 * list(db, actor, query), find(db, actor, id), create(tx, actor, input) returning the id,
 * update(tx, actor, row, changes), remove(tx, actor, row) and describe(row), which returns
 * the description that audit/summarizeChange.js takes.
 */
export function registerResourceRoutes(app, db, resource) {
  const { path, entity, schemas, describe } = resource;
  const itemPath = `${path}/:id`;

  const requireRow = async (connection, actor, id) =>
    requireSchoolRow(actor, await resource.find(connection, actor, id));

  function auditChange(tx, actor, verb, row, summary) {
    const { studentId } = describe(row);
    return recordAuditEntry(tx, actor, {
      action: `${entity}.${verb}`,
      summary,
      targetId: row.id,
      studentId,
    });
  }

  app.get(path, {
    access: "admin",
    schema: {
      summary: `List ${entity} records`,
      querystring: schemas.query,
      response: { 200: definePage(schemas.response) },
    },
    handler: ({ actor, query }) => resource.list(db, actor, query),
  });

  app.get(itemPath, {
    access: "admin",
    schema: {
      summary: `Get one ${entity} record`,
      params: idParamsSchema,
      response: { 200: schemas.response },
    },
    handler: ({ actor, params }) => requireRow(db, actor, params.id),
  });

  app.post(path, {
    access: "admin",
    schema: {
      summary: `Create one ${entity} record`,
      body: schemas.create,
      response: { 201: schemas.response },
    },
    handler({ actor, body }, reply) {
      reply.code(201);
      return runRosterChange(db, actor, async (tx) => {
        const row = await requireRow(tx, actor, await resource.create(tx, actor, body));
        await auditChange(tx, actor, "create", row, summarizeCreation(describe(row)));
        return row;
      });
    },
  });

  app.patch(itemPath, {
    access: "admin",
    schema: {
      summary: `Update one ${entity} record`,
      params: idParamsSchema,
      body: schemas.update,
      response: { 200: schemas.response },
    },
    handler: ({ actor, params, body }) =>
      runRosterChange(db, actor, async (tx) => {
        const previousRow = await requireRow(tx, actor, params.id);
        await resource.update(tx, actor, previousRow, body);
        const row = await requireRow(tx, actor, params.id);
        const summary = summarizeUpdate(describe(previousRow), describe(row));
        await auditChange(tx, actor, "update", row, summary);
        return row;
      }),
  });

  app.delete(itemPath, {
    access: "admin",
    schema: {
      summary: `Delete one ${entity} record, or archive it if it has history`,
      params: idParamsSchema,
      response: { 204: NO_CONTENT },
    },
    async handler({ actor, params }, reply) {
      await runRosterChange(db, actor, async (tx) => {
        const row = await requireRow(tx, actor, params.id);
        // First, because removing a student can anonymise their audit entries, this one included.
        await auditChange(tx, actor, "delete", row, summarizeRemoval(describe(row)));
        await resource.remove(tx, actor, row);
      });
      return reply.code(204).send();
    },
  });
}
