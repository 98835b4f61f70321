-- Up Migration

ALTER TABLE program_settings
  ADD service_email text, ADD guarantor_address text, ADD warranty_terms text;
