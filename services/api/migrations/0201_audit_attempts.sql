-- Up Migration

-- Equal for a request and its retries, which leave one entry.
ALTER TABLE audit_entries ADD attempt_hash bytea;
CREATE INDEX ON audit_entries (attempt_hash);
