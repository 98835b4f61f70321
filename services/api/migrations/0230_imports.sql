-- Up Migration

CREATE TABLE import_mappings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('products', 'spare-parts', 'serials')),
  -- An array of {header, field, valueMap?, title?}.
  columns json NOT NULL,
  identifier_length integer,
  updated_at timestamptz(3) NOT NULL
);

-- A revoked key stays, since the history names it.
CREATE TABLE import_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  administrator_id uuid NOT NULL REFERENCES administrators,
  created_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3)
);

CREATE TABLE import_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('products', 'spare-parts', 'serials')),
  file_name text NOT NULL,
  mapping_name text,
  administrator_id uuid REFERENCES administrators,
  import_key_id uuid REFERENCES import_keys,
  -- A dry run is stored for the download of its errors, and is no part of the history.
  is_dry_run boolean NOT NULL,
  started_at timestamptz(3) NOT NULL,
  -- The import route's response without its errors, which the history's list does not read.
  summary json,
  errors json NOT NULL,
  failure_message text,
  CHECK (num_nonnulls(administrator_id, import_key_id) = 1),
  CHECK (num_nonnulls(summary, failure_message) = 1)
);
CREATE INDEX ON import_runs (started_at);
CREATE INDEX ON import_runs (import_key_id, started_at);

-- Finds the stored serial 00012345 for an imported 12345.
CREATE INDEX ON serials (ltrim(serial, '0')) WHERE serial LIKE '0%';
