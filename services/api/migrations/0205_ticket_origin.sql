-- Up Migration

-- company_id is the company in which the ticket was written, which its author can leave.
ALTER TABLE tickets ADD company_id uuid REFERENCES companies, ADD serial text, ADD part_number text;
UPDATE tickets SET company_id = users.company_id FROM users WHERE users.id = user_id;
ALTER TABLE tickets ALTER company_id SET NOT NULL;
CREATE INDEX ON tickets (company_id);
