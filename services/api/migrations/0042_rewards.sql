-- Up Migration

CREATE TABLE rewards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text,
  image_url text,
  cost_points integer NOT NULL CHECK (cost_points > 0),
  min_status company_status NOT NULL,
  published_at timestamptz(3)
);
CREATE INDEX ON rewards (cost_points, id);

-- Title and cost are copied, so that editing or deleting a reward changes no redemption or refund.
CREATE TABLE redemptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reward_id uuid REFERENCES rewards ON DELETE SET NULL,
  reward_title text NOT NULL,
  cost_points integer NOT NULL,
  state text NOT NULL DEFAULT 'requested' CHECK (state IN ('requested', 'fulfilled', 'cancelled')),
  -- The back office's message to the company, such as a tracking number or a reason.
  note text,
  requested_at timestamptz(3) NOT NULL,
  resolved_at timestamptz(3),
  CHECK ((state = 'requested') = (resolved_at IS NULL))
);
CREATE INDEX ON redemptions (company_id, requested_at, id);
CREATE INDEX ON redemptions (state, requested_at, id);
CREATE INDEX ON redemptions (requested_at, id);
CREATE INDEX ON redemptions (user_id);
CREATE INDEX ON redemptions (reward_id);
