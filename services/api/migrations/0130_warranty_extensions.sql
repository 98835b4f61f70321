-- Up Migration

CREATE TABLE warranty_extensions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  serial text COLLATE "C" NOT NULL REFERENCES serials,
  -- Both are NULL once the consumer has been erased.
  consumer_name text,
  consumer_email text,
  -- The language of the certificate and of the consumer's mails.
  language text NOT NULL,
  install_date date NOT NULL,
  extra_years integer NOT NULL CHECK (extra_years > 0),
  granted_at timestamptz(3) NOT NULL,
  -- The year of granted_at in the program's time zone, against whose limit the grant counts.
  grant_year integer NOT NULL,
  -- NULL after voiding or erasure, which delete the file.
  certificate_url text,
  -- The latest mail to the consumer. Its row of outgoing_mails exists until SMTP has accepted it.
  latest_mail_id uuid,
  resend_count integer NOT NULL DEFAULT 0,
  voided_at timestamptz(3),
  void_reason text,
  CHECK ((consumer_name IS NULL) = (consumer_email IS NULL))
);
CREATE UNIQUE INDEX ON warranty_extensions (serial) WHERE voided_at IS NULL;
CREATE INDEX ON warranty_extensions (company_id, grant_year) WHERE voided_at IS NULL;
CREATE INDEX ON warranty_extensions (company_id, granted_at, id);
CREATE INDEX ON warranty_extensions (granted_at, id);
CREATE INDEX ON warranty_extensions (serial, id);
CREATE INDEX ON warranty_extensions (consumer_email);
CREATE INDEX ON warranty_extensions
  USING gin (serial gin_trgm_ops, consumer_name gin_trgm_ops, consumer_email gin_trgm_ops);
