-- Up Migration

-- A ticket or scan keeps its product, so it prevents the product's deletion.
ALTER TABLE tickets DROP CONSTRAINT tickets_product_id_fkey,
  ADD FOREIGN KEY (product_id) REFERENCES products;
ALTER TABLE scans DROP CONSTRAINT scans_product_id_fkey,
  ADD FOREIGN KEY (product_id) REFERENCES products;

-- Finds the material number 12/345 in the file name 12-345.pdf.
CREATE INDEX ON products (translate(material_key, '/_+,', '')) WHERE material_key ~ '[/_+,]';
