-- Up Migration
CREATE TABLE diary_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  author_id uuid NOT NULL,
  client_id uuid,
  type text NOT NULL CHECK (type IN ('homework', 'note')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  body text NOT NULL CHECK (char_length(body) <= 5000),
  entry_date date NOT NULL,
  due_date date CHECK (due_date >= entry_date),
  requires_ack boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('draft', 'published', 'deleted')),
  photo_keys text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_keys) <= 5),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  published_at timestamptz(3) CHECK (status <> 'published' OR published_at IS NOT NULL),
  edited_at timestamptz(3),
  last_reminder_at timestamptz(3),
  UNIQUE (author_id, client_id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id),
  FOREIGN KEY (school_id, author_id) REFERENCES staff_users (school_id, id)
);
CREATE INDEX ON diary_entries (class_id, entry_date, created_at, id);
CREATE INDEX ON diary_entries USING gin (photo_keys);

-- The content that a published entry had before each edit.
CREATE TABLE diary_revisions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  entry_id uuid NOT NULL REFERENCES diary_entries,
  title text NOT NULL,
  body text NOT NULL,
  due_date date,
  replaced_at timestamptz NOT NULL
);
CREATE INDEX ON diary_revisions (entry_id);

CREATE TABLE diary_receipts (
  entry_id uuid NOT NULL REFERENCES diary_entries,
  guardian_id uuid NOT NULL REFERENCES guardians ON DELETE CASCADE,
  seen_at timestamptz,
  ack_at timestamptz CHECK (ack_at IS NULL OR seen_at IS NOT NULL),
  PRIMARY KEY (entry_id, guardian_id)
);
CREATE INDEX ON diary_receipts (guardian_id);
