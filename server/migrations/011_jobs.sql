-- One row per live job runner. id is the value that graphile_worker.jobs shows in locked_by.
CREATE TABLE job_runners (
  id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);
