-- Up Migration

-- Holds no personal data of users or consumers, so that erasure leaves it unchanged.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  administrator_id uuid NOT NULL REFERENCES administrators,
  -- The name of the route's handler, such as updateReward.
  action text NOT NULL,
  -- The first path segment below /admin.
  resource text NOT NULL,
  subject_name text,
  changes json NOT NULL DEFAULT '[]',
  -- False while the request runs, and if the server stopped before it ended.
  is_confirmed boolean NOT NULL DEFAULT false,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_entries (administrator_id, id);
CREATE INDEX ON audit_entries (resource, id);
