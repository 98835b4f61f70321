import { randomBytes, randomUUID } from 'node:crypto';
import { createEmailAddress } from '../../factories/accounts.js';
import { createPhoto } from '../../factories/tickets.js';
import { testServer } from '../../support/test-server.js';

const PHOTO_FILE = { fileName: 'photo.jpg', content: await createPhoto().toBuffer() };

// Valid values of the fields whose rules a JSON schema does not express.
const VALUES_BY_FIELD_NAME = {
  country: 'DE',
  ean: null,
  endsAt: '2099-01-01T11:00:00Z',
  goldMinPoints: 3000,
  gtin: null,
  phone: '+49301234567',
  productionDate: '2020-01-01',
  servicePhone: '+49301234567',
  silverMinPoints: 1000,
  specs: { Finish: 'Chrome' },
  startsAt: '2099-01-01T09:00:00Z',
  successorPartNumber: null,
  vatId: 'DE136695976',
};

/** Merges `allOf`, and reduces a union to its first member. */
export function simplifySchema(schema) {
  if (schema.allOf) {
    const properties = Object.assign({}, ...schema.allOf.map((member) => member.properties));
    return { type: 'object', properties };
  }
  const [firstMember] = schema.anyOf ?? schema.oneOf ?? [];
  return firstMember ? simplifySchema(firstMember) : { ...schema, type: [schema.type].flat()[0] };
}

function createExampleString({ format, maxLength }, fieldName) {
  const valuesByFormat = {
    binary: PHOTO_FILE,
    date: testServer.clock.getCurrentDate(),
    'date-time': testServer.clock.getCurrentTime().toISOString(),
    uuid: randomUUID(),
  };
  if (/email$/i.test(fieldName)) {
    return createEmailAddress();
  }
  if (fieldName.endsWith('Url')) {
    return 'https://manufacturer.example/page';
  }
  return valuesByFormat[format] ?? randomBytes(6).toString('hex').slice(0, maxLength);
}

/** Returns a valid value with every optional field. `values` overrides fields by name. */
export function createExampleValue(jsonSchema, fieldName, values) {
  const knownValues = { ...VALUES_BY_FIELD_NAME, ...values };
  if (fieldName in knownValues) {
    return knownValues[fieldName];
  }
  const schema = simplifySchema(jsonSchema);
  const [constant] = schema.enum ?? [schema.const];
  if (constant !== undefined) {
    return constant;
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties).map(([name, property]) => [
          name,
          createExampleValue(property, name, values),
        ]),
      );
    case 'array':
      return [createExampleValue(schema.items, '', values)];
    case 'string':
      return createExampleString(schema, fieldName);
    case 'boolean':
      return true;
    default:
      return Math.max(1, schema.minimum ?? 1);
  }
}
