-- Up Migration

CREATE TABLE news_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  summary text,
  -- HTML that sanitizeNewsBody returned.
  body text NOT NULL,
  tags text[] NOT NULL,
  image_url text,
  published_at timestamptz(3)
);
CREATE INDEX ON news_items (published_at, id);
CREATE INDEX ON news_items USING gin (tags);
