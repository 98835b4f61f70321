-- Up Migration

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text,
  mode text NOT NULL CHECK (mode IN ('online', 'onsite')),
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  location text,
  joining_url text,
  capacity integer NOT NULL,
  -- The number of bookings that are not cancelled.
  seats_taken integer NOT NULL DEFAULT 0 CHECK (seats_taken BETWEEN 0 AND capacity),
  points integer NOT NULL CHECK (points >= 0),
  -- The iCalendar SEQUENCE. A calendar replaces its entry only with a higher one.
  calendar_sequence integer NOT NULL DEFAULT 0,
  published_at timestamptz(3),
  cancelled_at timestamptz(3),
  cancellation_reason text
);
CREATE INDEX ON events (starts_at, id);
CREATE INDEX ON events (ends_at);

-- A booking's state changes only under its event's row lock.
CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- The user's company at the time of booking, which receives the points.
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  booked_by uuid REFERENCES users ON DELETE SET NULL,
  state text NOT NULL DEFAULT 'booked' CHECK (state IN ('booked', 'cancelled', 'attended', 'noShow')),
  -- Null until the booking is first marked as attended.
  points_awarded integer,
  booked_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON bookings (event_id, user_id) WHERE state <> 'cancelled';
CREATE INDEX ON bookings (event_id, state);
CREATE INDEX ON bookings (company_id);
CREATE INDEX ON bookings (user_id);
CREATE INDEX ON bookings (booked_by);
