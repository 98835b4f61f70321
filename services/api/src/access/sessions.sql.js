export const SELECT_SESSION_USER = `
  SELECT id, company_id, role, name, email, language, active, last_used_at
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE token_hash = $1 AND active`;
