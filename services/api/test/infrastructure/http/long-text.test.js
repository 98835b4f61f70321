import { afterEach, expect, it, vi } from 'vitest';
import { createTextSchema, emailInputSchema } from '../../../src/infrastructure/common/schemas.js';
import { nameInputSchema } from '../../../src/catalog/products/catalog-inputs.js';
import { staffReplyInputSchema } from '../../../src/after-sales/tickets/tickets.schemas.js';

// Normalization reorders these marks in quadratic time, which is minutes for 1 MB of them.
const COMBINING_MARKS = `a${'\u0301'.repeat(2000)}${'\u0316'.repeat(2000)}`;

afterEach(() => vi.restoreAllMocks());

it.each([
  ['an e-mail address', emailInputSchema],
  ['a text field', createTextSchema(100)],
  ['a ticket message', staffReplyInputSchema.shape.text],
  ['a catalog cell', nameInputSchema],
])('refuses %s past its limit without normalizing it', (description, schema) => {
  const normalizeSpy = vi.spyOn(String.prototype, 'normalize');

  expect(schema.safeParse(COMBINING_MARKS).success).toBe(false);
  expect(normalizeSpy).not.toHaveBeenCalled();
});

it('composes the marks of a text within its limit', () => {
  expect(createTextSchema(100).parse('Mu\u0308ller')).toBe('M\u00fcller');
});
