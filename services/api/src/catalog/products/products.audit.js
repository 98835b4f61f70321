import { identifierKeySchema } from './products.schemas.js';

function omitIfInName(columnName) {
  return `CASE WHEN strpos(lower(name), lower(${columnName})) = 0 THEN ${columnName} END`;
}

export const PRODUCT_SUBJECT = {
  resource: 'products',
  tableName: 'products',
  nameSql: `concat(material_number, ' ', ${omitIfInName('series')} || ' ', name, ', ' || ${omitIfInName('finish')})`,
  key: { parameterName: 'materialNumber', columnName: 'material_key', schema: identifierKeySchema },
};
