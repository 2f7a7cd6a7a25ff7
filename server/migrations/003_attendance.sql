-- Up Migration
CREATE TABLE attendance_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  date date NOT NULL,
  mode text NOT NULL CHECK (mode IN ('day', 'period')),
  period_id uuid CHECK ((period_id IS NULL) = (mode = 'day')),
  -- Copied at the first save, because the period may later be edited or moved.
  period_index integer,
  subject text,
  taken_by uuid NOT NULL,
  saved_at timestamptz(3) NOT NULL,
  CONSTRAINT attendance_sessions_key UNIQUE NULLS NOT DISTINCT (class_id, date, mode, period_id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id),
  FOREIGN KEY (class_id, period_id) REFERENCES periods (class_id, id),
  FOREIGN KEY (school_id, taken_by) REFERENCES staff_users (school_id, id)
);
CREATE INDEX ON attendance_sessions (school_id, date);

CREATE TABLE attendance_marks (
  session_id uuid NOT NULL REFERENCES attendance_sessions,
  student_id uuid NOT NULL REFERENCES students,
  status text NOT NULL CHECK (status IN ('present', 'absent', 'late', 'excused')),
  note text,
  PRIMARY KEY (session_id, student_id)
);
CREATE INDEX ON attendance_marks (student_id);

CREATE TABLE attendance_revisions (
  session_id uuid NOT NULL REFERENCES attendance_sessions,
  saved_at timestamptz(3) NOT NULL,
  saved_by uuid NOT NULL REFERENCES staff_users,
  client_id uuid,
  -- [{student_id, status, note}]
  marks jsonb NOT NULL,
  PRIMARY KEY (session_id, saved_at),
  UNIQUE (session_id, client_id)
);
