import { expect, it } from 'vitest';
import { z } from 'zod';
import { createTextSchema, emailInputSchema } from '../../../src/infrastructure/common/schemas.js';
import { parseBody } from '../../../src/infrastructure/http/validation.pipe.js';

it.each([
  ['Must be a whole number', z.int(), 1.5],
  ['Must be at least 1', z.int().min(1), 0],
  ['Must have at most 3 characters', createTextSchema(3), 'four'],
  ['Required', createTextSchema(3), ' '],
  ['Required', z.int(), null],
])('reports a field error as "%s"', (expectedMessage, schema, value) => {
  expect(() => parseBody(z.object({ value: schema }), { value })).toThrow(
    `value: ${expectedMessage}`,
  );
});

it('reads an e-mail address that was pasted with invisible characters', () => {
  expect(emailInputSchema.parse('\u202aJana\u00ad@example.com\u200b\u00a0')).toBe(
    'jana@example.com',
  );
});
