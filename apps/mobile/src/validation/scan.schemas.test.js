import { codeEntrySchema } from './scan.schemas';

it.each([
  ['ab-123 456', 'AB123456'],
  ['9 521000 000018', '9521000000018'],
  ['(01) 09521000000018 (21) AB1', '(01)09521000000018(21)AB1'],
  ['(01)09521000000019(21)AB1', '(01)09521000000019(21)AB1'],
  [' 77.001/A', '77.001/A'],
])('accepts %j as %s', (text, expectedCode) => {
  expect(codeEntrySchema.validate({ code: text })).toEqual({ value: { code: expectedCode } });
});

it.each(['AB-1 23', 'A'.repeat(21), 'AB#123456', '///', '(01)123'])('rejects %j', (text) => {
  expect(codeEntrySchema.validate({ code: text }).error.message).toBe('validation.serial');
});
