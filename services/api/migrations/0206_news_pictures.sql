-- Up Migration

-- The pictures that were uploaded for the text of an article.
CREATE TABLE news_pictures (url text PRIMARY KEY, uploaded_at timestamptz(3) NOT NULL);
