-- Up Migration
CREATE TABLE schools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  timezone text NOT NULL,
  family_mail boolean NOT NULL DEFAULT false,
  absence_notices boolean NOT NULL DEFAULT false,
  school_days integer[] NOT NULL DEFAULT '{1,2,3,4,5}' CHECK (school_days <@ '{1,2,3,4,5,6,7}')
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  UNIQUE (id, email)
);

CREATE TABLE staff_users (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL REFERENCES schools,
  display_name text NOT NULL,
  email text NOT NULL,
  is_admin boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  invited_at timestamptz,
  push_tokens text[] NOT NULL DEFAULT '{}',
  notify_chat boolean NOT NULL DEFAULT true,
  notify_school_broadcasts boolean NOT NULL DEFAULT true,
  notify_class_broadcasts boolean NOT NULL DEFAULT true,
  quiet_starts time,
  quiet_ends time,
  CHECK ((quiet_starts IS NULL) = (quiet_ends IS NULL)),
  UNIQUE (school_id, id),
  FOREIGN KEY (id, email) REFERENCES users (id, email)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('staff', 'parent')),
  refresh_generation integer NOT NULL DEFAULT 1,
  refreshed_at timestamptz NOT NULL,
  push_token text UNIQUE
);
CREATE INDEX ON sessions (user_id);

-- A push token lasts as long as the session that registered it, however that session ends.
CREATE FUNCTION sync_push_tokens() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE staff_users
  SET push_tokens = array_remove(array_remove(push_tokens, OLD.push_token) || NEW.push_token, NULL)
  WHERE id = OLD.user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER sync_push_tokens AFTER UPDATE OF push_token OR DELETE ON sessions
  FOR EACH ROW WHEN (OLD.role = 'staff') EXECUTE FUNCTION sync_push_tokens();

CREATE TABLE password_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_codes (user_id);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  school_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  action text NOT NULL,
  target_id uuid,
  -- Set whenever summary or reason names a student or their guardian, so that erasure finds the row.
  student_id uuid,
  summary text NOT NULL,
  reason text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_users (school_id, id)
);
CREATE INDEX ON audit_log (school_id, id);
CREATE INDEX ON audit_log (target_id, id);
CREATE INDEX ON audit_log (student_id) WHERE student_id IS NOT NULL;
