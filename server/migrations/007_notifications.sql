-- Up Migration
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('staff', 'parent')),
  kind text NOT NULL
    CHECK (kind IN ('diary', 'reminder', 'activity', 'broadcast', 'message', 'absence', 'absence_cleared')),
  -- By kind: a diary entry, an activity, a broadcast, a chat message or an absence notice.
  item_id uuid NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, id);
-- For erasure: the kinds whose item is about one student.
CREATE INDEX ON notifications (item_id) WHERE kind IN ('message', 'absence', 'absence_cleared');

CREATE TABLE absence_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  student_id uuid NOT NULL,
  date date NOT NULL,
  status text NOT NULL CHECK (status IN ('held', 'dismissed', 'sent', 'cleared')),
  updated_at timestamptz NOT NULL,
  UNIQUE (class_id, date, student_id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES students (school_id, id) ON DELETE CASCADE
);
CREATE INDEX ON absence_notices (student_id);
