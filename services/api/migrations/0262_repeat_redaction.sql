-- Up Migration

-- The server redacts each description that has NULL here, before it accepts connections.
ALTER TABLE customer_requests ALTER redacted_description DROP NOT NULL;
UPDATE customer_requests SET redacted_description = NULL;
