-- Up Migration

-- No state is stored. It follows from these timestamps, so it is right without a scheduled job.
CREATE TABLE customer_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source text NOT NULL CHECK (source IN ('website', 'backOffice')),
  country text NOT NULL,
  postcode text NOT NULL,
  description text NOT NULL,
  -- What a company reads until it has accepted.
  redacted_description text NOT NULL,
  consumer_contact jsonb NOT NULL,
  assigned_company_id uuid,
  created_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  withdrawn_at timestamptz(3),
  CHECK ((assigned_company_id IS NULL) = (accepted_at IS NULL)),
  CHECK (accepted_at IS NULL OR withdrawn_at IS NULL)
);
CREATE INDEX ON customer_requests (country, left(postcode, 2), created_at);
CREATE INDEX ON customer_requests (assigned_company_id, accepted_at, id);
CREATE INDEX ON customer_requests (created_at, id);
CREATE INDEX ON customer_requests ((consumer_contact ->> 'email'));

CREATE TABLE customer_request_offers (
  request_id uuid NOT NULL REFERENCES customer_requests ON DELETE CASCADE,
  company_id uuid NOT NULL REFERENCES companies,
  offered_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  declined_at timestamptz(3),
  PRIMARY KEY (request_id, company_id)
);
CREATE INDEX ON customer_request_offers (company_id, expires_at, request_id);

-- Only a company that has an offer can be assigned.
ALTER TABLE customer_requests
  ADD FOREIGN KEY (id, assigned_company_id) REFERENCES customer_request_offers;

CREATE INDEX ON companies (country, left(postcode, 2)) WHERE closed_at IS NULL;
