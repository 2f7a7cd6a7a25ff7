-- Up Migration
CREATE TABLE chat_threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  guardian_id uuid NOT NULL,
  student_id uuid NOT NULL,
  -- The student's class when the thread was last written to.
  class_id uuid NOT NULL,
  last_message_at timestamptz(3),
  last_seq integer NOT NULL DEFAULT 0,
  -- The highest seq that each side has received and read.
  staff_delivered_seq integer NOT NULL DEFAULT 0,
  staff_read_seq integer NOT NULL DEFAULT 0,
  parent_delivered_seq integer NOT NULL DEFAULT 0,
  parent_read_seq integer NOT NULL DEFAULT 0,
  UNIQUE (staff_id, guardian_id),
  FOREIGN KEY (school_id, staff_id) REFERENCES staff_users (school_id, id),
  FOREIGN KEY (school_id, guardian_id) REFERENCES guardians (school_id, id),
  FOREIGN KEY (school_id, student_id) REFERENCES students (school_id, id),
  FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id)
) WITH (fillfactor = 70);
CREATE INDEX ON chat_threads (guardian_id);
CREATE INDEX ON chat_threads (student_id);
CREATE INDEX ON chat_threads (class_id);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_role text NOT NULL CHECK (sender_role IN ('staff', 'parent')),
  sender_id uuid NOT NULL,
  text text CHECK (char_length(text) BETWEEN 1 AND 2000),
  photo_key text,
  client_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- The account that wrote or read this before the guardian's address changed. No other parent account sees it.
  former_parent_user_id uuid,
  CHECK (num_nonnulls(text, photo_key) > 0),
  UNIQUE (thread_id, seq),
  CONSTRAINT chat_messages_client_id_key UNIQUE (sender_id, client_id)
);
CREATE INDEX ON chat_messages (photo_key) WHERE photo_key IS NOT NULL;

-- Without this, an admin could read a guardian's chats by entering an address of their own.
CREATE FUNCTION set_former_parent_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE chat_messages m SET former_parent_user_id = OLD.parent_user_id
  FROM chat_threads t
  WHERE t.guardian_id = OLD.id AND m.thread_id = t.id AND m.former_parent_user_id IS NULL
    AND (m.sender_role = 'parent' OR m.seq <= t.parent_read_seq);
  RETURN NULL;
END $$;
CREATE TRIGGER set_former_parent_user AFTER UPDATE OF parent_user_id ON guardians FOR EACH ROW
  WHEN (OLD.parent_user_id IS DISTINCT FROM NEW.parent_user_id) EXECUTE FUNCTION set_former_parent_user();
