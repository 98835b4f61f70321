-- Up Migration

ALTER TABLE companies
  ADD COLUMN verified_at timestamptz(3),
  ADD COLUMN suspended_at timestamptz(3);

UPDATE companies SET verified_at = now()
WHERE closed_at IS NULL
  AND get_company_status(companies, extract(year FROM now())::integer) = 'Gold';
