-- Up Migration

ALTER TABLE sign_in_codes RENAME client_ip TO client_network;

DROP TABLE sign_in_email_failures, sign_in_ip_failures;

-- One row per wrong code.
CREATE TABLE sign_in_failures (
  audience sign_in_audience NOT NULL,
  email text NOT NULL,
  client_network text NOT NULL,
  failed_at timestamptz(3) NOT NULL,
  -- The day of failed_at in the program's time zone.
  failed_on date NOT NULL,
  -- Set by a later sign-in from the network. The row then counts only against the daily limits.
  is_superseded boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sign_in_failures (email);
CREATE INDEX ON sign_in_failures (client_network);
