import { normalizeIdentifier as normalizeOnServer } from '../../../../services/api/src/infrastructure/common/identifiers';
import { normalizeIdentifier } from './normalizeIdentifier';

it.each([
  ['case, spaces, dots and hyphens', ' ab-12.34 56\n', 'AB123456'],
  ['typographic and full-width dashes', 'AB\u201312\u221234\uff0d56', 'AB123456'],
  ['invisible formatting characters', '\u202aAB\u00ad12\u206034\u200b56\u202c', 'AB123456'],
  ['no slash', '77.001/a', '77001/A'],
])('ignores %s, as the server does', (description, identifier, expectedKey) => {
  expect(normalizeIdentifier(identifier)).toBe(expectedKey);
  expect(normalizeOnServer(identifier)).toBe(expectedKey);
});

it('agrees with the server on every code point', () => {
  const blocks = Array.from({ length: 0x1100 }, (block, blockIndex) =>
    String.fromCodePoint(
      ...Array.from({ length: 256 }, (value, index) => blockIndex * 256 + index),
    ),
  );

  expect(blocks.filter((text) => normalizeIdentifier(text) !== normalizeOnServer(text))).toEqual(
    [],
  );
});
