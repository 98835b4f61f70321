-- Up Migration

CREATE TYPE company_status AS ENUM ('Bronze', 'Silver', 'Gold');

CREATE TABLE status_thresholds (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  silver_min_points integer NOT NULL CHECK (silver_min_points > 0),
  gold_min_points integer NOT NULL CHECK (gold_min_points > silver_min_points)
);
INSERT INTO status_thresholds (silver_min_points, gold_min_points) VALUES (1000, 3000);

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  vat_id text,
  street text NOT NULL,
  postcode text NOT NULL,
  city text NOT NULL,
  country text NOT NULL,
  phone text NOT NULL,
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  -- The highest status reached in status_year. Read the status through get_company_status.
  highest_status company_status NOT NULL DEFAULT 'Bronze',
  status_year integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3)
);
CREATE INDEX ON companies (name, id);

CREATE FUNCTION get_status_for_points(points integer) RETURNS company_status
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
  SELECT CASE
    WHEN points >= gold_min_points THEN 'Gold'
    WHEN points >= silver_min_points THEN 'Silver'
    ELSE 'Bronze'
  END::company_status
  FROM status_thresholds
);

-- In a new year the status restarts from the balance, without a scheduled job.
CREATE FUNCTION get_company_status(company companies, current_year integer) RETURNS company_status
LANGUAGE sql STABLE PARALLEL SAFE
RETURN greatest(
  get_status_for_points((company).points),
  CASE WHEN (company).status_year >= current_year THEN (company).highest_status END
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  role text NOT NULL CHECK (role IN ('owner', 'employee')),
  name text NOT NULL,
  email text NOT NULL,
  language text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  deletion_requested_at timestamptz(3),
  CHECK (deletion_requested_at IS NULL OR NOT active)
);
CREATE UNIQUE INDEX ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX ON users (company_id);
CREATE INDEX ON users (name, id);
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE invites (
  code text PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  expires_at timestamptz(3) NOT NULL,
  used_at timestamptz(3),
  used_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON invites (company_id);
CREATE INDEX ON invites (used_by);

CREATE TABLE administrators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE administrator_sessions (
  token_hash bytea PRIMARY KEY,
  administrator_id uuid NOT NULL REFERENCES administrators ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);

CREATE TYPE sign_in_audience AS ENUM ('user', 'administrator');

-- Holds unused codes only: a code is deleted when it is verified.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  audience sign_in_audience NOT NULL,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  language text NOT NULL,
  client_ip text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sign_in_codes (email);
CREATE INDEX ON sign_in_codes (client_ip, created_at);

CREATE TABLE sign_in_email_failures (
  audience sign_in_audience NOT NULL,
  email text NOT NULL,
  failure_count integer NOT NULL,
  last_failed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, audience)
);

CREATE TABLE sign_in_ip_failures (
  client_ip text NOT NULL,
  day date NOT NULL,
  failure_count integer NOT NULL,
  PRIMARY KEY (client_ip, day)
);

CREATE TABLE registration_tokens (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  language text NOT NULL,
  -- Erasure spares a token that was issued after the request, since it belongs to a new account.
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
