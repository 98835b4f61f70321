-- Up Migration

-- One row per application, so a renewal leaves the current certification unchanged.
CREATE TABLE certifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Printed on the certificate, and orders a user's applications.
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 100001) UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_line_id uuid NOT NULL REFERENCES product_lines,
  attempt_id uuid REFERENCES attempts,
  -- The state 'expired' is derived from valid_until on every read.
  state text NOT NULL DEFAULT 'applied' CHECK (state IN ('applied', 'approved', 'rejected')),
  reason text,
  -- The last valid day.
  valid_until date,
  file_url text,
  applied_at timestamptz(3) NOT NULL,
  decided_at timestamptz(3),
  reminded_at timestamptz(3),
  CHECK ((state = 'applied') = (decided_at IS NULL)),
  CHECK ((state = 'rejected') = (reason IS NOT NULL)),
  CHECK ((state = 'approved') = (valid_until IS NOT NULL)),
  CHECK ((state = 'approved') = (file_url IS NOT NULL))
);
CREATE UNIQUE INDEX certifications_pending ON certifications (user_id, product_line_id)
  WHERE state = 'applied';
CREATE INDEX ON certifications (user_id, product_line_id, number);
CREATE INDEX ON certifications (product_line_id);
CREATE INDEX ON certifications (applied_at, id);
CREATE INDEX ON certifications (valid_until);
