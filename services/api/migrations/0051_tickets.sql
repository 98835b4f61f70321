-- Up Migration

CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The reference that users and staff quote on the phone.
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  topic text NOT NULL
    CHECK (topic IN ('product', 'sparePart', 'installation', 'warranty', 'program', 'other')),
  product_id integer REFERENCES products,
  scanned_code text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered', 'closed')),
  assignee_id uuid REFERENCES administrators ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- When the ticket last became open. A further message of the user does not change it.
  waiting_since timestamptz(3),
  CHECK ((status = 'open') = (waiting_since IS NOT NULL))
);
CREATE INDEX ON tickets (user_id, updated_at, id);
CREATE INDEX ON tickets (status, waiting_since, number);
CREATE INDEX ON tickets (waiting_since, number);
CREATE INDEX ON tickets (product_id);
CREATE INDEX ON tickets (assignee_id);

CREATE TABLE ticket_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  sort_index integer GENERATED ALWAYS AS IDENTITY,
  from_staff boolean NOT NULL,
  administrator_id uuid REFERENCES administrators ON DELETE SET NULL,
  text text NOT NULL,
  -- Unsigned URLs of private files.
  photo_urls text[] NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON ticket_messages (ticket_id, sort_index);
CREATE INDEX ON ticket_messages (administrator_id);
