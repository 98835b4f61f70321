import { normalizeIdentifier } from '../common/identifiers.js';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { findUnstorableText } from '../common/unstorable-text.js';

const catalogKeySchema = createTextSchema(100)
  .refine((text) => !findUnstorableText(text))
  .transform(normalizeIdentifier);

/** `nameSql` must not select personal data. */
function defineSubject(tableName, nameSql, options) {
  return { tableName, nameSql, keyColumn: 'id', keySchema: idSchema, ...options };
}

function definePersonalSubject(tableName, nameSql) {
  return defineSubject(tableName, nameSql, { hasPersonalData: true });
}

function defineCatalogSubject(tableName, nameSql, keyColumn) {
  return defineSubject(tableName, nameSql, { keyColumn, keySchema: catalogKeySchema });
}

function defineSingletonSubject(tableName) {
  return defineSubject(tableName, 'NULL', { keyColumn: 'is_singleton', fixedKey: true });
}

/** The table behind each path segment of the back-office routes. */
const SUBJECTS = new Map(
  Object.entries({
    administrators: defineSubject('administrators', 'name'),
    bookings: definePersonalSubject('bookings', '(SELECT title FROM events WHERE id = event_id)'),
    certifications: definePersonalSubject(
      'certifications',
      '(SELECT name FROM product_lines WHERE id = product_line_id)',
    ),
    companies: defineSubject('companies', 'name'),
    'customer-requests': definePersonalSubject('customer_requests', "country || ' ' || postcode"),
    events: defineSubject('events', 'title'),
    'installation-records': definePersonalSubject('installation_records', 'serial'),
    news: defineSubject('news_items', 'title'),
    'product-lines': defineSubject('product_lines', 'name'),
    products: defineCatalogSubject('products', "material_number || ' ' || name", 'material_key'),
    'program-settings': defineSingletonSubject('program_settings'),
    quizzes: defineSubject('questionnaires', 'title'),
    redemptions: definePersonalSubject(
      'redemptions',
      "reward_title || ' for ' || (SELECT name FROM companies WHERE id = company_id)",
    ),
    rewards: defineSubject('rewards', 'title'),
    'safety-notices': defineSubject('safety_notices', 'title'),
    serials: defineCatalogSubject('serials', 'serial', 'serial'),
    'spare-parts': defineCatalogSubject('spare_parts', "part_number || ' ' || name", 'part_key'),
    'status-thresholds': defineSingletonSubject('status_thresholds'),
    surveys: defineSubject('questionnaires', 'title'),
    tickets: definePersonalSubject('tickets', "'Ticket #' || number"),
    users: definePersonalSubject(
      'users',
      "'User of ' || (SELECT name FROM companies WHERE id = company_id)",
    ),
    'warranty-extensions': definePersonalSubject('warranty_extensions', 'serial'),
  }),
);

/**
 * Returns the innermost subject of a route such as `/admin/companies/:id/users/:userId`, with the
 * name of the route parameter that follows it, or null if the route changes no single record.
 */
export function findRouteSubject(routePattern) {
  const [, , ...segments] = routePattern.split('/');
  if (!SUBJECTS.has(segments[0])) {
    return null;
  }
  const index = segments.findLastIndex(
    (segment, segmentIndex) =>
      SUBJECTS.has(segment) && (segmentIndex === 0 || segments[segmentIndex + 1]?.startsWith(':')),
  );
  return { ...SUBJECTS.get(segments[index]), parameterName: segments[index + 1]?.slice(1) };
}
