-- Up Migration

-- Formats a timestamp inside JSON as the driver formats a top-level column.
CREATE FUNCTION format_iso_timestamp(value timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE idempotency_keys (
  actor_id uuid NOT NULL,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  result json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (actor_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

-- A row is deleted once SMTP accepts it. Its job holds only the ID, and no personal data.
CREATE TABLE outgoing_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid,
  recipient text NOT NULL,
  content jsonb NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  last_error text,
  created_at timestamptz(3) NOT NULL
);
