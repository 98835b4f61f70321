export const COMPANY_SUBJECT = { resource: 'companies', tableName: 'companies', nameSql: 'name' };
