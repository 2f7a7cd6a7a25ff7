-- Up Migration
-- A preview. The uploaded file is never stored.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL REFERENCES schools ON DELETE CASCADE,
  -- The rows to write. Null while a question or problem blocks the import, and once it is applied.
  plan jsonb,
  counts jsonb NOT NULL,
  -- The hash of the roster that the plan was made from.
  roster_hash bytea NOT NULL,
  progress_percent integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  applied_at timestamptz
);
CREATE INDEX ON imports (school_id);
