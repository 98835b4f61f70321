-- Up Migration

-- A unit that was recorded without a serial is identified by its installation record.
ALTER TABLE safety_notice_deliveries DROP CONSTRAINT safety_notice_deliveries_pkey, ADD record_id uuid;
ALTER TABLE safety_notice_deliveries
  ALTER serial DROP NOT NULL,
  ADD CHECK (num_nonnulls(serial, record_id) = 1),
  ADD unit_key text COLLATE "C" GENERATED ALWAYS AS (coalesce(serial, record_id::text)) STORED,
  ADD PRIMARY KEY (notice_id, company_id, unit_key);
