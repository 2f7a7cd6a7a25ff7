import {
  allowNull,
  BOOLEAN,
  defineArray,
  defineEnum,
  defineObject,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

const entityCounts = defineObject({ added: INTEGER, changed: INTEGER, unchanged: INTEGER });

const counts = defineObject({
  classes: entityCounts,
  students: entityCounts,
  guardians: entityCounts,
  staff: entityCounts,
  periods: entityCounts,
  leavers: INTEGER,
});

const question = defineObject({
  option: { ...STRING, description: "The property of `options` that takes the answer" },
  key: { ...STRING, description: "The key within that property, if it is an object" },
  index: INTEGER,
  type: defineEnum(["choice", "choices", "class", "date"]),
  message: STRING,
  required: BOOLEAN,
  choices: defineArray(defineObject({ value: STRING, label: STRING, description: STRING })),
  answer: { description: "The given or default answer" },
});

export const importResponse = defineObject({
  id: UUID,
  counts,
  progress_percent: INTEGER,
  applied_at: allowNull(INSTANT),
});

export const previewResponse = defineObject({
  id: UUID,
  kind: allowNull(defineEnum(["students", "staff", "timetable", "oneroster"])),
  can_apply: BOOLEAN,
  has_changes: BOOLEAN,
  counts,
  columns: defineArray(
    defineObject({
      header: STRING,
      field: allowNull(STRING),
      samples: defineArray(STRING),
      sensitive: BOOLEAN,
    }),
  ),
  questions: defineArray(question),
  answered_questions: defineArray(question),
  problem_count: INTEGER,
  problems: defineArray(
    defineObject({
      severity: defineEnum(["error", "held", "warning"]),
      file: allowNull(STRING),
      row: allowNull(INTEGER),
      row_key: allowNull(STRING),
      name: allowNull(STRING),
      column: allowNull(STRING),
      value: allowNull(STRING),
      message: STRING,
    }),
  ),
  changes: defineArray(
    defineObject({
      action: defineEnum(["added", "changed", "excluded"]),
      row_keys: defineArray(STRING),
      title: STRING,
      details: defineArray(STRING),
    }),
  ),
  leavers: defineArray(defineObject({ id: UUID, full_name: STRING, class_label: STRING })),
});
