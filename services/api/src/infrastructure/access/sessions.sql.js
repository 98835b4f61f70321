export const SELECT_SESSION_USERS = `
  SELECT encode(token_hash, 'hex') AS token_hash, id, company_id, role, name, email, language,
    active, last_used_at
  FROM sessions JOIN users ON users.id = sessions.user_id AND active
  WHERE token_hash = ANY($1)`;
