import { identifierKeySchema } from './products.schemas.js';

export const PRODUCT_SUBJECT = {
  resource: 'products',
  tableName: 'products',
  nameSql: "material_number || ' ' || name",
  key: { parameterName: 'materialNumber', columnName: 'material_key', schema: identifierKeySchema },
};
