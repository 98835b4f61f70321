-- Up Migration

-- Whether SMTP has accepted the mail `latest_mail_id`. Earlier deliveries were not stored, so a
-- mail that has left the queue keeps counting as sent.
ALTER TABLE warranty_extensions ADD is_mail_delivered boolean NOT NULL DEFAULT true;
ALTER TABLE warranty_extensions ALTER is_mail_delivered SET DEFAULT false;
UPDATE warranty_extensions SET is_mail_delivered = false
WHERE latest_mail_id IN (SELECT id FROM outgoing_mails);

CREATE INDEX ON warranty_extensions (latest_mail_id);
