-- Up Migration

-- A questionnaire is a quiz or a survey.
CREATE TABLE questionnaires (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('quiz', 'survey')),
  title text NOT NULL,
  description text,
  questions jsonb NOT NULL,
  -- Incremented whenever questions change, so that answers to earlier questions can be refused.
  revision integer NOT NULL DEFAULT 1,
  points integer NOT NULL CHECK (points >= 0),
  pass_mark integer CHECK (pass_mark BETWEEN 0 AND 100),
  product_line_id uuid REFERENCES product_lines,
  published_at timestamptz(3),
  CHECK ((kind = 'quiz') = (pass_mark IS NOT NULL))
);
CREATE INDEX ON questionnaires (kind, published_at, id);
CREATE INDEX ON questionnaires (product_line_id);

CREATE TABLE attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  questionnaire_id uuid NOT NULL REFERENCES questionnaires,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- One element per question: an option index, a scale value, free text or null.
  answers jsonb NOT NULL,
  -- A survey attempt has no score, and always passes.
  score_pct integer CHECK (score_pct BETWEEN 0 AND 100),
  passed boolean NOT NULL,
  -- True for every attempt after the user's first pass.
  is_practice boolean NOT NULL,
  points_awarded integer NOT NULL,
  at timestamptz(3) NOT NULL,
  CHECK (points_awarded = 0 OR (passed AND NOT is_practice))
);
CREATE UNIQUE INDEX attempts_first_pass ON attempts (user_id, questionnaire_id)
  WHERE passed AND NOT is_practice;
CREATE INDEX ON attempts (user_id, questionnaire_id, at);
CREATE INDEX ON attempts (questionnaire_id, at, id);
