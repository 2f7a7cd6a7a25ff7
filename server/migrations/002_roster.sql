-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES schools,
  name text NOT NULL,
  section text NOT NULL DEFAULT '',
  -- The result of formatClassLabel(name, section) in rules/classes.js.
  label text NOT NULL,
  -- The last day of an archived class.
  archived_on date,
  UNIQUE (school_id, id)
);
CREATE UNIQUE INDEX classes_label_key ON classes (school_id, lower(label)) WHERE archived_on IS NULL;

CREATE TABLE teacher_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  class_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('class', 'subject')),
  covers_staff_id uuid CHECK (covers_staff_id <> staff_id),
  starts_on date,
  ends_on date,
  dates daterange NOT NULL GENERATED ALWAYS AS (daterange(starts_on, ends_on, '[]')) STORED,
  CHECK (num_nulls(covers_staff_id, starts_on, ends_on) IN (0, 3)),
  CONSTRAINT teacher_assignments_key UNIQUE NULLS NOT DISTINCT (staff_id, class_id, covers_staff_id, starts_on),
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_users (school_id, id),
  FOREIGN KEY (school_id, covers_staff_id) REFERENCES staff_users (school_id, id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id) ON DELETE CASCADE
);
CREATE INDEX ON teacher_assignments (school_id);
CREATE INDEX ON teacher_assignments (class_id);
CREATE UNIQUE INDEX teacher_assignments_class_teacher_key ON teacher_assignments (class_id)
  WHERE role = 'class' AND covers_staff_id IS NULL;

CREATE VIEW class_teachers AS
  SELECT class_id, staff_id AS class_teacher_id
  FROM teacher_assignments
  WHERE role = 'class' AND covers_staff_id IS NULL;

CREATE TABLE periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  index integer NOT NULL CHECK (index >= 0),
  subject text NOT NULL,
  -- Null while the period needs a teacher.
  teacher_id uuid,
  starts time NOT NULL,
  ends time NOT NULL CHECK (ends > starts),
  archived_at timestamptz,
  UNIQUE (class_id, id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, teacher_id) REFERENCES staff_users (school_id, id)
);
CREATE UNIQUE INDEX periods_slot_key ON periods (class_id, weekday, index) WHERE archived_at IS NULL;
CREATE INDEX ON periods (teacher_id);

CREATE TABLE closed_days (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES schools,
  name text NOT NULL,
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on)
);
CREATE INDEX ON closed_days (school_id, ends_on);

CREATE TABLE students (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES schools,
  full_name text NOT NULL,
  external_id text,
  archived_at timestamptz,
  UNIQUE (school_id, id),
  CONSTRAINT students_external_id_key UNIQUE (school_id, external_id)
);
CREATE INDEX ON students (school_id, full_name, id);

-- Class membership. Both dates are inclusive; ends_on is null while it lasts, and is the day before
-- starts_on for a student who left without attending.
CREATE TABLE enrolments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  class_id uuid NOT NULL,
  roll_no integer NOT NULL CHECK (roll_no > 0),
  starts_on date NOT NULL,
  ends_on date,
  dates daterange NOT NULL GENERATED ALWAYS AS (daterange(starts_on, ends_on + 1)) STORED,
  -- On expressions, so that the planner cannot pick this index: it is several times slower than those below.
  CONSTRAINT enrolments_no_overlap
    EXCLUDE USING gist (uuid_send(student_id) WITH =, daterange(starts_on, ends_on + 1) WITH &&),
  FOREIGN KEY (school_id, student_id) REFERENCES students (school_id, id) ON DELETE CASCADE,
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id)
);
CREATE INDEX ON enrolments (school_id);
CREATE INDEX ON enrolments (class_id);
CREATE INDEX ON enrolments (student_id, starts_on);

-- Each student's state on on_date. An inactive student reports their next class, or else their last.
CREATE FUNCTION students_on(on_date date)
RETURNS TABLE (id uuid, school_id uuid, full_name text, external_id text, archived_at timestamptz,
               class_id uuid, roll_no integer, active boolean, starts_on date, ends_on date)
LANGUAGE sql STABLE AS $$
  SELECT s.id, s.school_id, s.full_name, s.external_id, s.archived_at,
         e.class_id, e.roll_no, coalesce(e.dates @> on_date, false), e.starts_on, e.ends_on
  FROM students s
  LEFT JOIN LATERAL (
    SELECT * FROM enrolments WHERE student_id = s.id
    ORDER BY dates && daterange(on_date, NULL) DESC, starts_on > on_date, abs(on_date - starts_on) LIMIT 1
  ) e ON true
$$;

CREATE TABLE guardians (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  student_id uuid NOT NULL,
  -- Null when the guardian has no e-mail address.
  parent_user_id uuid REFERENCES users,
  relation text NOT NULL,
  name text NOT NULL,
  phone text,
  restricted boolean NOT NULL DEFAULT false,
  archived_at timestamptz,
  UNIQUE (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES students (school_id, id) ON DELETE CASCADE
);
CREATE INDEX ON guardians (student_id);
CREATE INDEX ON guardians (parent_user_id);
CREATE INDEX ON guardians (parent_user_id) WHERE restricted;
