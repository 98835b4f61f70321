-- Up Migration

-- Restarts the period in which the request is offered.
ALTER TABLE customer_requests ADD reopened_at timestamptz(3);

-- Set on the accepted and declined offers of a request when it is reopened. Such a row no longer
-- affects the request's state, and prevents a second offer to its company.
ALTER TABLE customer_request_offers ADD revoked_at timestamptz(3);
