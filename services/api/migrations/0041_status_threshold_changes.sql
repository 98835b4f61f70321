-- Up Migration

CREATE TABLE status_threshold_changes (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  previous_silver_min_points integer NOT NULL,
  previous_gold_min_points integer NOT NULL,
  silver_min_points integer NOT NULL,
  gold_min_points integer NOT NULL,
  promoted_count integer NOT NULL,
  status_year integer NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  reverted_at timestamptz(3)
);

-- The statuses before a change, which reverting it restores. A company without a row was Bronze.
CREATE TABLE status_snapshots (
  change_id integer NOT NULL REFERENCES status_threshold_changes,
  company_id uuid NOT NULL REFERENCES companies,
  status company_status NOT NULL,
  PRIMARY KEY (change_id, company_id)
);
