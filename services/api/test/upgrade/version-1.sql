-- The rows that version 1 (commit 807f630) wrote, from `pg_dump --data-only --column-inserts`.
-- Its triggers fill product_categories and search_words.

DELETE FROM program_settings;
DELETE FROM status_thresholds;

INSERT INTO administrators (id, email, name, active, created_at) VALUES
  ('626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'ada@manufacturer.example', 'Ada Admin', true, '2027-01-08 14:40:47.977+00'),
  ('6f1d7788-e117-4eb4-a1c5-ebf39d11521e', 'aa292199-a9cf-4c37-b5a8-b2e8954f45dd@installer.example', 'Ada Admin', true, '2027-01-08 14:40:48.991+00'),
  ('a53492a1-856e-4b5d-9138-36d5beb49858', '5d6ea260-0d5a-4f70-9691-b2d7fe09d160@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.028+00'),
  ('4fb5ef6a-da72-47c2-a56e-1c226ae42eae', '942a500b-dfeb-4619-bf38-7318b0125521@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.107+00'),
  ('9bdec6cf-d783-42b0-bf02-47407540b9f9', '91c58eb6-d932-46f4-9179-310be8cf985b@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.183+00'),
  ('c7759c93-a10e-48f2-999d-f7eb06062c3a', '9b006d69-49aa-459b-8afc-8d01e23f1aba@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.376+00'),
  ('0708127e-f4c2-443b-8d26-434cbcc7f6ee', '8d897612-0f6c-4896-968b-499282b275de@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.436+00'),
  ('59ceb433-8a5d-4507-bdb5-fbe079a9e4fc', '46d2ea13-4b18-4593-93e0-97d9787b1ab1@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.519+00'),
  ('06861b4b-2ca0-481b-ad87-9d528bdd902b', '3b1ae378-347d-4b25-844b-fe60a511dc53@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.59+00'),
  ('a40810a4-0981-4c30-a4f5-c8756aa1deb7', '8a1ca4a7-87a4-44a6-8e5c-34227cd3fb70@installer.example', 'Ada Admin', true, '2027-01-08 14:40:49.653+00');

INSERT INTO companies (id, name, vat_id, street, postcode, city, country, phone, points, highest_status, status_year, created_at, closed_at) VALUES
  ('9db4d078-42df-4794-a0e1-43003325658c', 'Reed Plumbing', NULL, 'Werkstr. 1', 'SW1A1AA', 'Berlin', 'GB', '+49301234567', 0, 'Bronze', 2027, '2027-01-05 10:00:00+00', NULL),
  ('dd369495-4c36-4afb-9559-2f6d26124e5a', 'Berger Haustechnik', NULL, 'Werkstr. 1', '10115', 'Berlin', 'DE', '+49301234567', 3931, 'Gold', 2027, '2027-01-05 10:00:00+00', NULL);

INSERT INTO product_lines (id, name, description) VALUES
  ('0567dbe6-32a7-4161-8fd5-009ca848ab26', 'Thermostats', NULL);

INSERT INTO questionnaires (id, kind, title, description, questions, revision, points, pass_mark, product_line_id, published_at) VALUES
  ('ad47ba49-9efb-4199-b756-2508a87e01e0', 'quiz', 'Thermostatic mixers', NULL, '[{"text": "Question 1", "options": ["Wrong", "Right", "Also wrong"], "explanation": "Explanation 1", "correctIndex": 1}, {"text": "Question 2", "options": ["Wrong", "Right", "Also wrong"], "explanation": "Explanation 2", "correctIndex": 1}, {"text": "Question 3", "options": ["Wrong", "Right", "Also wrong"], "explanation": "Explanation 3", "correctIndex": 1}, {"text": "Question 4", "options": ["Wrong", "Right", "Also wrong"], "explanation": "Explanation 4", "correctIndex": 1}, {"text": "Question 5", "options": ["Wrong", "Right", "Also wrong"], "explanation": "Explanation 5", "correctIndex": 1}]', 1, 20, 80, NULL, '2020-01-01 00:00:00+00'),
  ('263e57ec-85e7-47b9-98d9-e90771a62a4d', 'survey', 'Spare parts service', NULL, '[{"text": "Where do you order?", "type": "choice", "options": ["Wholesaler", "Online"]}, {"text": "How fast is delivery?", "type": "scale", "options": [], "maxLabel": null, "minLabel": null}, {"text": "What can we improve?", "type": "text", "options": []}]', 1, 10, NULL, NULL, '2020-01-01 00:00:00+00');

INSERT INTO users (id, company_id, role, name, email, language, active, created_at, deletion_requested_at) VALUES
  ('dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'owner', 'Jana Berger', 'jana@installer.example', 'en', true, '2027-01-05 10:00:00+00', NULL),
  ('26efaf72-ce03-48f6-be99-30c270f99bc8', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'employee', 'Tim Roth', 'tim@installer.example', 'en', true, '2027-01-05 10:00:00+00', NULL),
  ('656d963b-6ad1-4be1-9c4b-ec88cf7ad84f', '9db4d078-42df-4794-a0e1-43003325658c', 'owner', 'Alex Reed', 'alex@installer.example', 'en', true, '2027-01-05 10:00:00+00', NULL);

INSERT INTO attempts (id, questionnaire_id, user_id, answers, score_pct, passed, is_practice, points_awarded, at) VALUES
  ('abd50195-142d-4377-af62-55561873b19e', 'ad47ba49-9efb-4199-b756-2508a87e01e0', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', '[1, 1, 1, 1, 0]', 80, true, false, 20, '2027-01-05 10:00:00+00'),
  ('b5998549-c204-4a37-a7f5-c5a2c8ba15b2', '263e57ec-85e7-47b9-98d9-e90771a62a4d', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', '[0, 4, "More videos"]', NULL, true, false, 10, '2027-01-05 10:00:00+00');

INSERT INTO audit_entries (id, administrator_id, action, resource, subject_name, changes, is_confirmed, at) OVERRIDING SYSTEM VALUE VALUES
  (1, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'adjustPoints', 'companies', 'Berger Haustechnik', '[{"field":"points","from":0,"to":4000},{"field":"highest_status","from":"Bronze","to":"Gold"}]', true, '2027-01-05 10:00:00+00'),
  (2, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'updateThresholds', 'status-thresholds', NULL, '[{"field":"silver_min_points","from":1000,"to":900}]', true, '2027-01-05 10:00:00+00'),
  (3, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'replaceSettings', 'program-settings', NULL, '[{"field":"service_phone","from":null,"to":"+493023125000"}]', true, '2027-01-05 10:00:00+00'),
  (4, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'addProductImage', 'products', '44010100 Lumera basin mixer', '[]', true, '2027-01-05 10:00:00+00'),
  (5, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'setSparePartImage', 'spare-parts', '0200 Cartridge A', '[{"field":"image_url"}]', true, '2027-01-05 10:00:00+00'),
  (6, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'addMediaAsset', 'products', '44010100 Lumera basin mixer', '[]', true, '2027-01-05 10:00:00+00'),
  (7, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'setExplodedDrawing', 'products', '44010100 Lumera basin mixer', '[]', true, '2027-01-05 10:00:00+00'),
  (8, '6f1d7788-e117-4eb4-a1c5-ebf39d11521e', 'createSafetyNotice', 'safety-notices', 'Risk of scalding', '[]', true, '2027-01-05 10:00:00+00'),
  (9, 'a53492a1-856e-4b5d-9138-36d5beb49858', 'publishSafetyNotice', 'safety-notices', 'Risk of scalding', '[{"field":"published_at","from":null,"to":"2027-01-05T10:00:00+00:00"},{"field":"state","from":"draft","to":"published"}]', true, '2027-01-05 10:00:00+00'),
  (10, '4fb5ef6a-da72-47c2-a56e-1c226ae42eae', 'createProductLine', 'product-lines', 'Thermostats', '[]', true, '2027-01-05 10:00:00+00'),
  (11, '9bdec6cf-d783-42b0-bf02-47407540b9f9', 'decideApplication', 'certifications', 'Thermostats', '[{"field":"state","from":"applied","to":"approved"},{"field":"valid_until"},{"field":"file_url"},{"field":"decided_at"}]', true, '2027-01-05 10:00:00+00'),
  (12, 'c7759c93-a10e-48f2-999d-f7eb06062c3a', 'createQuiz', 'quizzes', 'Thermostatic mixers', '[]', true, '2027-01-05 10:00:00+00'),
  (13, '0708127e-f4c2-443b-8d26-434cbcc7f6ee', 'createSurvey', 'surveys', 'Spare parts service', '[]', true, '2027-01-05 10:00:00+00'),
  (14, '59ceb433-8a5d-4507-bdb5-fbe079a9e4fc', 'createNewsItem', 'news', 'New thermostats', '[]', true, '2027-01-05 10:00:00+00'),
  (15, '06861b4b-2ca0-481b-ad87-9d528bdd902b', 'createRequest', 'customer-requests', 'DE 10117', '[]', true, '2027-01-05 10:00:00+00'),
  (16, 'a40810a4-0981-4c30-a4f5-c8756aa1deb7', 'createRequest', 'customer-requests', 'DE 10119', '[]', true, '2027-01-05 10:00:00+00'),
  (17, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'addReply', 'tickets', 'Ticket #1001', '[{"field":"status","from":"open","to":"answered"},{"field":"assignee_id"},{"field":"waiting_since"}]', true, '2027-01-05 10:00:00+00');

INSERT INTO events (id, title, description, mode, starts_at, ends_at, location, joining_url, capacity, seats_taken, points, calendar_sequence, published_at, cancelled_at, cancellation_reason) VALUES
  ('b8bc90cc-13a7-41e5-ac86-3dcfd27d42cf', 'Thermostat service', NULL, 'onsite', '2027-01-12 10:00:00+00', '2027-01-12 12:00:00+00', NULL, NULL, 10, 1, 50, 0, '2020-01-01 00:00:00+00', NULL, NULL);

INSERT INTO bookings (id, event_id, company_id, user_id, booked_by, state, points_awarded, booked_at) VALUES
  ('bf742d3c-416d-49c2-bb48-6963216358d4', 'b8bc90cc-13a7-41e5-ac86-3dcfd27d42cf', 'dd369495-4c36-4afb-9559-2f6d26124e5a', '26efaf72-ce03-48f6-be99-30c270f99bc8', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'booked', NULL, '2027-01-05 10:00:00+00');

INSERT INTO certifications (id, number, user_id, product_line_id, attempt_id, state, reason, valid_until, file_url, applied_at, decided_at, reminded_at) OVERRIDING SYSTEM VALUE VALUES
  ('20deb82a-5753-4ab4-9c8b-5cebdf82a2ba', 100001, 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', '0567dbe6-32a7-4161-8fd5-009ca848ab26', NULL, 'approved', NULL, '2029-01-05', '/private-files/43fb4bb0-5250-49b4-8dc9-2364f568bf1b.pdf', '2027-01-05 10:00:00+00', '2027-01-05 10:00:00+00', NULL);

WITH requests AS (
INSERT INTO customer_requests (id, source, country, postcode, description, redacted_description, consumer_contact, assigned_company_id, created_at, accepted_at, withdrawn_at) VALUES
  ('0b03fe3b-2e61-41a3-8e65-2231396811ec', 'backOffice', 'DE', '10117', 'The shower mixer drips.', 'The shower mixer drips.', '{"name": "Eva Lindqvist", "email": "eva.lindqvist@home.example", "phone": "+493023125777", "street": "Kastanienallee 77"}', 'dd369495-4c36-4afb-9559-2f6d26124e5a', '2027-01-05 10:00:00+00', '2027-01-05 10:00:00+00', NULL),
  ('70c99373-c626-409c-bfda-c8832e143223', 'backOffice', 'DE', '10119', 'Please call 0171 2345678 9am to 5pm', 'Please call 0171 2345678 9am to 5pm', '{"name": "Eva Lindqvist", "email": "eva.lindqvist@home.example", "phone": "+493023125777", "street": "Kastanienallee 77"}', NULL, '2027-01-05 10:00:00+00', NULL, NULL)
)
INSERT INTO customer_request_offers (request_id, company_id, offered_at, expires_at, declined_at) VALUES
  ('0b03fe3b-2e61-41a3-8e65-2231396811ec', 'dd369495-4c36-4afb-9559-2f6d26124e5a', '2027-01-05 10:00:00+00', '2027-01-08 10:00:00+00', NULL),
  ('70c99373-c626-409c-bfda-c8832e143223', 'dd369495-4c36-4afb-9559-2f6d26124e5a', '2027-01-05 10:00:00+00', '2027-01-08 10:00:00+00', NULL);

INSERT INTO installation_record_tombstones (company_id, id) VALUES
  ('dd369495-4c36-4afb-9559-2f6d26124e5a', 'c65c4007-d3c8-48fd-a85c-22941d7ac06f');

INSERT INTO products (id, material_number, material_key, ean, name, category, specs, updated_at) OVERRIDING SYSTEM VALUE VALUES
  (1, '44010100', '44010100', '9520440101002', 'Lumera basin mixer', 'Taps', '{"Finish":"Chrome","Flow rate":"5 l/min"}', '2027-01-05 10:00:00+00');

INSERT INTO serials (serial, product_id, production_date) VALUES
  ('AQ000001', 1, '2025-03-15'),
  ('AQ000002', 1, '2025-03-15'),
  ('AQ000003', 1, '2025-03-15');

INSERT INTO installation_records (id, company_id, user_id, serial, install_date, consumer_name, consumer_email, note, created_at, reminded_at) VALUES
  ('a9a3fe9f-68a5-4dcf-8421-05ecfd55e83d', 'dd369495-4c36-4afb-9559-2f6d26124e5a', '26efaf72-ce03-48f6-be99-30c270f99bc8', 'AQ000001', '2027-01-05', 'Eva Müller', 'eva@home.example', 'Guest bathroom', '2027-01-05 10:00:00+00', NULL),
  ('0e816bff-fd87-45f8-a511-74784b378bda', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'AQ000002', '2027-01-05', 'Theo Brandt', NULL, NULL, '2027-01-05 10:00:00+00', NULL);

INSERT INTO invites (code, company_id, expires_at, used_at, used_by) VALUES
  ('JTYXQFGJ', 'dd369495-4c36-4afb-9559-2f6d26124e5a', '2027-01-12 10:00:00+00', NULL, NULL);

INSERT INTO media_assets (id, product_id, kind, title, url, size_bytes, sort_index, markers) VALUES
  ('f931e95f-93b9-4e2a-b1d5-a4fd4818c9cb', 1, 'drawing', 'Exploded view', '/files/7f362e53-1375-451d-8c56-01fddf20ebd1.jpg', 274, 1, '[{"position":"1","x":0.5,"y":0.5}]');

INSERT INTO news_items (id, title, summary, body, tags, image_url, published_at) VALUES
  ('f324204c-7fbc-4592-894e-ef815a48a4fa', 'New thermostats', NULL, '<p>Available from March.</p>', '{}', NULL, '2020-01-01 00:00:00+00');

INSERT INTO notifications (id, user_id, type, subject_id, params, created_at, read_at) VALUES
  ('73fbec20-0f9f-4d2e-a9cf-91cab537d08f', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'statusRaised', NULL, '{"status": "Gold"}', '2027-01-05 10:00:00+00', NULL),
  ('1e6b2a2f-2c05-480d-81dc-ee32841a2dd4', '26efaf72-ce03-48f6-be99-30c270f99bc8', 'statusRaised', NULL, '{"status": "Gold"}', '2027-01-05 10:00:00+00', NULL),
  ('99948464-dba2-4032-8e7d-86b78a2dc06a', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'pointsCredited', NULL, '{"points": 4000}', '2027-01-05 10:00:00+00', NULL),
  ('977cee77-627f-4c63-bca5-25032ea6ac45', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'certificationApproved', '0567dbe6-32a7-4161-8fd5-009ca848ab26', '{"productLine": "Thermostats"}', '2027-01-05 10:00:00+00', NULL),
  ('d53167f9-70c8-40d8-ae09-7d2a23412bc4', '26efaf72-ce03-48f6-be99-30c270f99bc8', 'bookingConfirmed', 'b8bc90cc-13a7-41e5-ac86-3dcfd27d42cf', '{"eventTitle": "Thermostat service"}', '2027-01-05 10:00:00+00', NULL),
  ('33ee2c3a-8e21-4f36-ac97-16099f865195', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'customerRequestOffered', '0b03fe3b-2e61-41a3-8e65-2231396811ec', '{"postcode": "10117"}', '2027-01-05 10:00:00+00', NULL),
  ('4ff5c3aa-9589-47a5-8cb5-5ca9134c152c', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'customerRequestOffered', '70c99373-c626-409c-bfda-c8832e143223', '{"postcode": "10119"}', '2027-01-05 10:00:00+00', NULL),
  ('ccaec9fd-a6ac-4bd0-944f-0630919a1bc0', '26efaf72-ce03-48f6-be99-30c270f99bc8', 'safetyNoticePublished', 'd1a208f2-96f1-45c2-9df9-fa624fdff20a', '{"count": 1, "title": "Risk of scalding", "productName": "Lumera basin mixer"}', '2027-01-05 10:00:00+00', NULL),
  ('9f990ba7-6845-4a4f-b0cf-cdf3b2499d26', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'safetyNoticePublished', 'd1a208f2-96f1-45c2-9df9-fa624fdff20a', '{"count": 2, "title": "Risk of scalding", "productName": "Lumera basin mixer"}', '2027-01-05 10:00:00+00', NULL),
  ('3068ba4c-a285-4320-b75d-e314f3697846', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'ticketAnswered', '1991fd73-3919-4594-b070-1a6ccff32540', '{"number": 1001}', '2027-01-05 10:00:00+00', NULL);

INSERT INTO outgoing_mails (id, user_id, recipient, content, failure_count, last_error, created_at) VALUES
  ('07dc29ab-508d-4558-bc83-8dcf1b0ffbb0', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'jana@installer.example', '{"subject": "Reply to your ticket #1001", "language": "en", "paragraphs": ["Our service team has replied to your ticket:", "Please replace the cartridge.", "To answer, open Fitterly and go to Account, then My tickets."]}', 0, NULL, '2027-01-05 10:00:00+00');

INSERT INTO points_entries (id, company_id, user_id, source, delta, description, at) VALUES
  ('2e097dac-6b14-4f73-8ce1-7c5bf3cb5725', 'dd369495-4c36-4afb-9559-2f6d26124e5a', NULL, 'adjustment', 4000, 'Trade fair', '2027-01-05 10:00:00+00'),
  ('e75f513d-c0dd-4d14-98d9-74e1686ddb58', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'scan', 1, NULL, '2027-01-05 10:00:00+00'),
  ('733b9a3a-9f82-46f4-b5a2-0d9c47874cc0', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'quiz', 20, 'Thermostatic mixers', '2027-01-05 10:00:00+00'),
  ('3cac0b24-b391-4428-9a82-b50431c73b14', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'survey', 10, 'Spare parts service', '2027-01-05 10:00:00+00'),
  ('6788205b-2e0b-417e-a8ce-d5aac652c26c', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'redemption', -100, 'Tool bag', '2027-01-05 10:00:00+00');

INSERT INTO product_images (id, product_id, url, size_bytes, sort_index) VALUES
  ('9a6b1d84-4342-4d44-b92f-2b03d66cf740', 1, '/files/43fedca5-0cec-44a7-81d6-b64c659db1c3.jpg', 274, 1);

INSERT INTO spare_parts (id, part_number, part_key, name, image_url, image_size_bytes, successor_id) OVERRIDING SYSTEM VALUE VALUES
  (1, '0300', '0300', 'Cartridge B', NULL, NULL, NULL),
  (2, '0200', '0200', 'Cartridge A', '/files/2fdb9955-5b3c-4ff4-8626-189a6f63715a.jpg', 274, 1);

INSERT INTO product_spare_parts (product_id, spare_part_id, "position") VALUES
  (1, 1, NULL),
  (1, 2, '1');

INSERT INTO program_settings (is_singleton, service_phone, app_download_url, privacy_notice_url, terms_url, imprint_url) VALUES
  (true, '+493023125000', NULL, NULL, NULL, NULL);

INSERT INTO rewards (id, title, description, image_url, cost_points, min_status, published_at) VALUES
  ('9028b8ca-d5da-48fb-9f05-1a7dca7fcde2', 'Tool bag', NULL, NULL, 100, 'Bronze', '2020-01-01 00:00:00+00');

INSERT INTO redemptions (id, company_id, user_id, reward_id, reward_title, cost_points, state, note, requested_at, resolved_at) VALUES
  ('df28cc24-16dc-4bfd-b57b-d8e7740614fa', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', '9028b8ca-d5da-48fb-9f05-1a7dca7fcde2', 'Tool bag', 100, 'requested', NULL, '2027-01-05 10:00:00+00', NULL);

INSERT INTO safety_notices (id, product_id, title, description, instructions, produced_from, produced_until, revision, created_at, published_at, corrected_at, withdrawn_at, withdrawal_reason) VALUES
  ('d1a208f2-96f1-45c2-9df9-fa624fdff20a', 1, 'Risk of scalding', 'The safety stop can fail.', 'Replace the cartridge.', '2025-03-01', '2025-03-31', 0, '2027-01-05 10:00:00+00', '2027-01-05 10:00:00+00', NULL, NULL, NULL);

INSERT INTO safety_notice_deliveries (notice_id, company_id, serial, notified_at, notified_revision) VALUES
  ('d1a208f2-96f1-45c2-9df9-fa624fdff20a', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'AQ000001', '2027-01-05 10:00:00+00', 0),
  ('d1a208f2-96f1-45c2-9df9-fa624fdff20a', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'AQ000002', '2027-01-05 10:00:00+00', 0);

INSERT INTO scans (user_id, id, code, gtin, product_id, serial, at, received_on, points_awarded, is_deleted) VALUES
  ('dc6f32a5-bb17-4774-8a0e-856f6150fd71', '4c83d994-b7ce-4f8f-ae0e-1d080ec4c8a9', 'AQ000001', NULL, 1, 'AQ000001', '2027-01-05 10:00:00+00', '2027-01-05', 1, false),
  ('dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'cb3c8e05-a1a0-4092-a7aa-1a444a8330dc', 'UNKNOWN1', NULL, NULL, NULL, '2027-01-05 10:00:00+00', '2027-01-05', 0, false);

INSERT INTO status_threshold_changes (id, previous_silver_min_points, previous_gold_min_points, silver_min_points, gold_min_points, promoted_count, status_year, changed_at, reverted_at) OVERRIDING SYSTEM VALUE VALUES
  (1, 1000, 3000, 900, 3000, 0, 2027, '2027-01-05 10:00:00+00', NULL);

INSERT INTO status_snapshots (change_id, company_id, status) VALUES
  (1, 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'Gold');

INSERT INTO status_thresholds (is_singleton, silver_min_points, gold_min_points) VALUES
  (true, 900, 3000);

INSERT INTO tickets (id, number, user_id, topic, product_id, scanned_code, status, assignee_id, created_at, updated_at, waiting_since) OVERRIDING SYSTEM VALUE VALUES
  ('1991fd73-3919-4594-b070-1a6ccff32540', 1001, 'dc6f32a5-bb17-4774-8a0e-856f6150fd71', 'product', 1, NULL, 'answered', '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', '2027-01-05 10:00:00+00', '2027-01-05 10:00:00+00', NULL);

INSERT INTO ticket_messages (id, ticket_id, sort_index, from_staff, administrator_id, text, photo_urls, at) OVERRIDING SYSTEM VALUE VALUES
  ('a5abe234-ec72-49e2-b72d-cfef025f03c7', '1991fd73-3919-4594-b070-1a6ccff32540', 1, false, NULL, 'The mixer drips at the spout.', '{/private-files/7fbb3a2b-725b-41e9-90b9-0aa57be83a02.jpg}', '2027-01-05 10:00:00+00'),
  ('d09c0836-c228-42b5-9d48-d9d53bd35a44', '1991fd73-3919-4594-b070-1a6ccff32540', 2, true, '626b0d3e-ef10-4833-8e8a-c38ab9b4b422', 'Please replace the cartridge.', '{}', '2027-01-05 10:00:00+00');

INSERT INTO warranty_extensions (id, company_id, serial, consumer_name, consumer_email, language, install_date, extra_years, granted_at, grant_year, certificate_url, latest_mail_id, resend_count, voided_at, void_reason) VALUES
  ('fbaa175a-54f4-4d76-a396-dc757125e4e5', 'dd369495-4c36-4afb-9559-2f6d26124e5a', 'AQ000001', 'Eva Müller', 'eva@home.example', 'en', '2027-01-05', 2, '2027-01-05 10:00:00+00', 2027, '/private-files/4d4b64a7-e536-4e75-a64e-fbc71cf044a0.pdf', 'b111d877-9d6f-4a9c-908c-14c37708c2bb', 0, NULL, NULL);

SELECT pg_catalog.setval('audit_entries_id_seq', 17, true);

SELECT pg_catalog.setval('certifications_number_seq', 100001, true);

SELECT pg_catalog.setval('media_assets_sort_index_seq', 1, true);

SELECT pg_catalog.setval('product_images_sort_index_seq', 1, true);

SELECT pg_catalog.setval('products_id_seq', 1, true);

SELECT pg_catalog.setval('schema_migrations_id_seq', 24, true);

SELECT pg_catalog.setval('search_words_id_seq', 5, true);

SELECT pg_catalog.setval('sign_in_codes_id_seq', 1, false);

SELECT pg_catalog.setval('spare_parts_id_seq', 2, true);

SELECT pg_catalog.setval('status_threshold_changes_id_seq', 1, true);

SELECT pg_catalog.setval('ticket_messages_sort_index_seq', 2, true);

SELECT pg_catalog.setval('tickets_number_seq', 1001, true);
