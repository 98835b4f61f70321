-- Up Migration

-- companies.points is always the sum of delta. Only PointsLedgerService inserts here.
CREATE TABLE points_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  source text NOT NULL
    CHECK (source IN ('quiz', 'survey', 'event', 'scan', 'redemption', 'adjustment', 'refund')),
  delta integer NOT NULL CHECK (delta <> 0),
  -- What the points were for, as it was named at the time: a title or an adjustment's reason.
  description text,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON points_entries (company_id, at, id);
CREATE INDEX ON points_entries (user_id);
