-- Up Migration
CREATE TABLE uploads (
  photo_key text PRIMARY KEY,
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  attached_at timestamptz
);
CREATE INDEX ON uploads (uploader_id);

CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  class_id uuid NOT NULL,
  author_id uuid NOT NULL,
  client_id uuid,
  kind text NOT NULL CHECK (kind IN ('event', 'activity')),
  title text NOT NULL,
  description text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) CHECK (ends_at >= starts_at),
  photo_keys text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_keys) <= 10),
  deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (author_id, client_id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id),
  FOREIGN KEY (school_id, author_id) REFERENCES staff_users (school_id, id)
);
CREATE INDEX ON activities (class_id, starts_at, id);
CREATE INDEX ON activities USING gin (photo_keys);

CREATE TABLE broadcasts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  -- Null means school scope.
  class_id uuid,
  author_id uuid NOT NULL,
  client_id uuid,
  title text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (author_id, client_id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id),
  FOREIGN KEY (school_id, author_id) REFERENCES staff_users (school_id, id)
);
CREATE INDEX ON broadcasts (school_id, sent_at, id);
CREATE INDEX ON broadcasts (school_id, class_id, sent_at);

CREATE TABLE broadcast_reads (
  broadcast_id uuid NOT NULL REFERENCES broadcasts,
  staff_id uuid NOT NULL REFERENCES staff_users,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (staff_id, broadcast_id)
);
