import { getInitials } from './getInitials';

it.each([
  ['Jana Berger', 'JB'],
  ['Jan van der Meer', 'JM'],
  ['özlem', 'Ö'],
  ['Tim 🔧', 'T🔧'],
])('maps %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
