export const USER_SUBJECT = {
  resource: 'users',
  tableName: 'users',
  nameSql: "'User of ' || (SELECT name FROM companies WHERE id = company_id)",
  hasPersonalData: true,
};
