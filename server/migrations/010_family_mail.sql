-- Up Migration
-- One row per mail, waiting or sent. It holds no text: a mail is composed when it is sent.
CREATE TABLE family_mails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  school_id uuid NOT NULL,
  -- Access is checked for this account, so a corrected address loses its links and waiting mail.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- One of the account's guardian rows that the mail is about, so that erasure finds the row.
  guardian_id uuid NOT NULL,
  -- The kind of the notification.
  kind text NOT NULL,
  -- Every kind except 'message'.
  notification_id bigint UNIQUE,
  item_id uuid,
  -- The kind 'message'. read_seq is the thread's parent_read_seq when the mail was queued, and
  -- first_seq is the first message that the mail announces.
  thread_id uuid REFERENCES chat_threads ON DELETE CASCADE,
  read_seq integer,
  first_seq integer,
  created_at timestamptz(3) NOT NULL,
  -- Null unless the mail is waiting. A sent mail waits again when its recipient asks for a new link.
  due_at timestamptz(3),
  failure_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz(3),
  CHECK (num_nulls(notification_id, item_id) = CASE kind WHEN 'message' THEN 2 ELSE 0 END),
  CHECK (num_nulls(thread_id, read_seq, first_seq) = CASE kind WHEN 'message' THEN 0 ELSE 3 END),
  FOREIGN KEY (school_id, guardian_id) REFERENCES guardians (school_id, id) ON DELETE CASCADE
);
CREATE INDEX ON family_mails (due_at) WHERE due_at IS NOT NULL;
CREATE UNIQUE INDEX ON family_mails (thread_id, user_id, read_seq) WHERE sent_at IS NULL;
CREATE INDEX ON family_mails (thread_id);
CREATE INDEX ON family_mails (user_id);
CREATE INDEX ON family_mails (guardian_id);

-- One row per attempt to send a mail.
CREATE TABLE family_links (
  secret_hash bytea PRIMARY KEY,
  mail_id bigint NOT NULL REFERENCES family_mails ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON family_links (mail_id);
CREATE INDEX ON family_links (created_at);

CREATE TABLE unreachable_addresses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  school_id uuid NOT NULL REFERENCES schools,
  reason text NOT NULL CHECK (reason IN ('unsubscribed', 'refused')),
  PRIMARY KEY (user_id, school_id, reason)
);

-- current_guardians with why mail does not reach each. The reason is null for a restricted guardian.
CREATE FUNCTION guardian_reachability(instant timestamptz)
RETURNS TABLE (school_id uuid, guardian_id uuid, student_id uuid, class_id uuid,
               restricted boolean, unreachable_reason text)
LANGUAGE sql STABLE AS $$
  SELECT g.school_id, g.guardian_id, g.student_id, g.class_id, g.restricted,
         CASE
           WHEN g.restricted THEN NULL
           WHEN g.parent_user_id IS NULL THEN 'no_address'
           ELSE (SELECT a.reason FROM unreachable_addresses a
                 WHERE a.user_id = g.parent_user_id AND a.school_id = g.school_id
                 ORDER BY a.reason = 'unsubscribed' DESC LIMIT 1)
         END
  FROM current_guardians(instant) g
$$;
