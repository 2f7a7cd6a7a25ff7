import { randomUUID } from "node:crypto";
import { formatClassLabel } from "@chalkpost/rules/classes.js";
import { stripZeroFraction, toMatchKey } from "../read/text.js";

/** "5 b" and "5-B" are class "5B", but "1-1" is not class "11". */
function toClassKey(label) {
  return stripZeroFraction(toMatchKey(label)).replace(
    /(?<=\d)[ -]+(?=\p{L})|(?<=\p{L})[ -]+(?=\d)/gu,
    "",
  );
}

/** Gives each class that a file names the id of an existing class, or a new id. */
export function createClassDirectory(existingClasses) {
  const classesById = new Map(existingClasses.map((item) => [item.id, item]));
  const idsByLabel = new Map(existingClasses.map(({ id, label }) => [label, id]));
  const idsByKey = new Map(existingClasses.map(({ id, label }) => [toClassKey(label), id]));
  const usedIds = new Set();

  function addClass(fields) {
    const id = randomUUID();
    classesById.set(id, { ...fields, id, is_new: true });
    idsByKey.set(toClassKey(fields.label), id);
    return id;
  }

  return {
    resolveId({ name, section }) {
      const label = formatClassLabel(name, section);
      return (
        idsByLabel.get(label) ??
        idsByKey.get(toClassKey(label)) ??
        addClass({ name, section, label })
      );
    },
    getLabel: (id) => classesById.get(id)?.label ?? "an archived class",
    /** A class that only skipped rows name is not created. */
    markUsed: (id) => usedIds.add(id),
    listUsed: () => [...usedIds].map((id) => classesById.get(id)),
  };
}
