-- Up Migration

CREATE TABLE program_settings (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  service_phone text,
  app_download_url text,
  privacy_notice_url text,
  terms_url text,
  imprint_url text
);
INSERT INTO program_settings DEFAULT VALUES;
