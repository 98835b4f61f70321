import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { simplifySchema } from './example-values.js';

const SEED = 20270108;

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const WRONG_TYPES = [null, true, 1.5, 'text', ['a', 'b'], { a: 1 }];
const NUMBERS = [-1, 0, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308];
const INVALID_VALUES = {
  string: [
    '',
    'NUL character \0',
    'Unpaired surrogate \ud800',
    "Wildcards ' % _ ( \\",
    'x'.repeat(6000),
  ],
  integer: NUMBERS,
  number: NUMBERS,
  array: [[], [null], Array(2000).fill(1)],
  object: [{}, { '\0': 'a' }, { a: '\0' }],
  uuid: [randomUUID(), '\0'],
  date: ['2027-02-30', '0000-01-01', '1900-01-01', '9999-12-31', '31.02.2027'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-01-01T25:00:00Z',
    '0000-01-01T00:00:00Z',
    '2999-12-31T23:59:59-23:59',
  ],
  binary: [
    { fileName: 'empty.jpg', content: Buffer.alloc(0) },
    { fileName: 'text.xlsx', content: Buffer.from('text') },
    { fileName: 'binary.csv', content: Buffer.from([0, 0xff, 0xfe, 0]) },
    { fileName: `${'x'.repeat(300)}.${'x'.repeat(300)}`, content: Buffer.from('text') },
  ],
  cursor: [
    '!',
    encodeCursor(null),
    encodeCursor('\0'),
    encodeCursor(2 ** 53),
    encodeCursor({ at: '2027-02-30T10:00:00Z', id: 'x' }),
  ],
};
const INVALID_BODIES = ['{"a":', '{"__proto__":{"a":1}}', `${'['.repeat(1e5)}${']'.repeat(1e5)}`];

function listValues(schema, fieldName, random) {
  const kind = fieldName === 'cursor' ? 'cursor' : (schema.format ?? schema.type);
  return [
    ...WRONG_TYPES,
    ...(INVALID_VALUES[kind] ?? []),
    ...(/date$/i.test(fieldName) ? INVALID_VALUES.date : []),
    ...(schema.enum ?? []),
    ...(schema.maximum ? [schema.maximum] : []),
    ...(schema.maxLength <= 1000 ? ['€'.repeat(schema.maxLength)] : []),
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), random),
    ...fc.sample(fc.string({ unit: 'binary', minLength: 10 }), random),
  ];
}

function listFields(jsonSchema, location) {
  const schema = simplifySchema(jsonSchema);
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    { schema, location },
    ...Object.entries(children).flatMap(([name, child]) => listFields(child, [...location, name])),
  ];
}

/** Returns `{location, value}` for each bad or extreme value of each input of `operation`. */
export function listMutations({ parameters, bodySchema, isMultipart }) {
  const headers = parameters.filter((parameter) => parameter.in === 'header');
  const fields = [
    ...parameters
      .filter((parameter) => parameter.in !== 'header')
      .flatMap((parameter) => listFields(parameter.schema, [parameter.in, parameter.name])),
    // A multipart body has fields, but no value of its own.
    ...(bodySchema ? listFields(bodySchema, ['body']).slice(isMultipart ? 1 : 0) : []),
  ];
  return [
    ...fields.flatMap(({ schema, location }, index) =>
      listValues(schema, location.at(-1), { seed: SEED + index, numRuns: 1 }).map((value) => ({
        location,
        value,
      })),
    ),
    ...headers.map(({ name }) => ({ location: ['header', name], value: 'x'.repeat(6000) })),
    ...(bodySchema ? INVALID_BODIES.map((value) => ({ location: ['rawBody'], value })) : []),
  ];
}

/** Returns a copy of `target` with `value` at `location`. */
export function applyMutation(target, { location: [key, ...location], value }) {
  const child = location.length > 0 ? applyMutation(target?.[key], { location, value }) : value;
  return Array.isArray(target) ? target.with(key, child) : { ...target, [key]: child };
}
