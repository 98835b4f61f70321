-- Up Migration

-- subject_id is a user's or a company's ID, or the nil UUID for a quota of the whole program.
CREATE TABLE daily_quota_usage (
  subject_id uuid NOT NULL,
  quota_name text NOT NULL,
  usage_date date NOT NULL,
  used_count integer NOT NULL,
  PRIMARY KEY (subject_id, quota_name, usage_date)
);
