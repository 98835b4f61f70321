-- Up Migration

-- Erasure spares a token that was issued after the request, since it belongs to a new account.
ALTER TABLE registration_tokens ADD COLUMN created_at timestamptz(3) NOT NULL DEFAULT now();

CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
CREATE INDEX ON invites (used_by);
