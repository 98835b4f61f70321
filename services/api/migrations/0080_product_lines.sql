-- Up Migration

CREATE TABLE product_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  description text
);
CREATE UNIQUE INDEX ON product_lines (lower(name));
