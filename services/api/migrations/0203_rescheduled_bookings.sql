-- Up Migration

-- When staff last moved the start of the booking's event.
ALTER TABLE bookings ADD rescheduled_at timestamptz(3);
