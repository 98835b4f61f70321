-- Up Migration

ALTER TABLE administrators
  ADD role text NOT NULL DEFAULT 'administrator' CHECK (role IN ('administrator', 'service', 'editor'));
