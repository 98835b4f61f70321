-- Up Migration

CREATE TABLE safety_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_id integer NOT NULL REFERENCES products,
  title text NOT NULL,
  description text NOT NULL,
  instructions text NOT NULL,
  -- Inclusive bounds of the affected production dates. NULL leaves that end open.
  produced_from date,
  produced_until date CHECK (produced_until >= produced_from),
  -- Increases with each change that the companies notified earlier must be told about.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  published_at timestamptz(3),
  corrected_at timestamptz(3),
  withdrawn_at timestamptz(3),
  withdrawal_reason text,
  state text GENERATED ALWAYS AS (
    CASE WHEN published_at IS NULL THEN 'draft'
      WHEN withdrawn_at IS NULL THEN 'published' ELSE 'withdrawn' END
  ) STORED,
  CHECK ((withdrawn_at IS NULL) = (withdrawal_reason IS NULL))
);
CREATE INDEX ON safety_notices (product_id, state);

-- One row for each serial that a company has been notified of.
CREATE TABLE safety_notice_deliveries (
  notice_id uuid NOT NULL REFERENCES safety_notices,
  company_id uuid NOT NULL REFERENCES companies,
  -- No foreign key: the proof of delivery outlives a deleted serial.
  serial text COLLATE "C" NOT NULL,
  notified_at timestamptz(3) NOT NULL,
  -- The latest revision of the notice that the company has been told about.
  notified_revision integer NOT NULL,
  PRIMARY KEY (notice_id, company_id, serial)
);
