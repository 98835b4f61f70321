ALTER TABLE scans
  -- The serial beside the GTIN as the app read it, so that a later import can still match it.
  ADD COLUMN scanned_serial text CHECK (scanned_serial IS NULL OR NOT is_deleted),
  -- Whether the user chose among the products that share the GTIN. Existing scans count as chosen.
  ADD COLUMN is_product_chosen boolean NOT NULL DEFAULT true;
ALTER TABLE scans ALTER COLUMN is_product_chosen SET DEFAULT false;
