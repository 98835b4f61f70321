-- Up Migration

CREATE FUNCTION pg_temp.add_postcode_space(postcode text, country text) RETURNS text
LANGUAGE sql
RETURN overlay(postcode PLACING ' ' FROM
  CASE country WHEN 'GB' THEN greatest(length(postcode) - 2, 1) WHEN 'NL' THEN 5 ELSE 4 END FOR 0);

UPDATE companies SET postcode = pg_temp.add_postcode_space(postcode, country)
WHERE country IN ('CA', 'CZ', 'GB', 'GR', 'IE', 'MT', 'NL', 'SE', 'SK');

UPDATE customer_requests SET postcode = pg_temp.add_postcode_space(postcode, country)
WHERE country IN ('CA', 'CZ', 'GB', 'GR', 'IE', 'MT', 'NL', 'SE', 'SK');
