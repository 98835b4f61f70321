-- Up Migration

-- NULL for an invite that is older than this column.
ALTER TABLE invites ADD created_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON invites (created_by);

ALTER TABLE users
  ADD deactivation_reason text CHECK (deactivation_reason IN ('userRemoved', 'companyClosed'));
UPDATE users
SET deactivation_reason = CASE WHEN closed_at IS NULL THEN 'userRemoved' ELSE 'companyClosed' END
FROM companies WHERE companies.id = company_id AND NOT active;

-- Lets a client tell a revoked token from an expired one. It references no user, so it can
-- outlast an erasure.
CREATE TABLE revoked_tokens (
  token_hash bytea PRIMARY KEY,
  reason text NOT NULL CHECK (reason IN ('userRemoved', 'companyClosed', 'accountDeleted')),
  revoked_at timestamptz(3) NOT NULL
);

-- Both are set when the token is used, so that a retry of that request signs the user in.
ALTER TABLE registration_tokens
  ADD user_id uuid REFERENCES users ON DELETE CASCADE,
  ADD request_hash bytea;

-- An adjustment's reason can name a user, and is no longer stored with its idempotency key.
UPDATE idempotency_keys SET result = (result::jsonb - 'description')::json
WHERE result ->> 'source' = 'adjustment';
