import { formatPastDate } from '../../test/dates';
import { matchesListQuery, sortByOwnActivity } from './projects';

const RECORD = {
  serial: 'QX998877',
  installDate: formatPastDate(90),
  product: { materialNumber: '771.205', name: 'Spülkasten', series: 'Lumera' },
};
const PROJECT = { consumerName: 'Jan Müller', address: 'Goethestraße 12', records: [RECORD] };

it.each([
  ['Muller', true],
  ['mueller jan', true],
  ['goethestrasse', true],
  ['Müller lumera spulkasten', true],
  ['771205', true],
  ['qx-9988', true],
  ['Müller Meier', false],
  ['-', false],
])('matches the search text %j: %s', (q, expected) => {
  expect(matchesListQuery(PROJECT, { q, filter: 'all' })).toBe(expected);
});

it.each([
  [{}, true],
  [{ installDate: formatPastDate(91) }, false],
  [{ serial: null }, false],
  [{ isExtended: true }, false],
])('counts a project whose record has %j as extendable: %s', (fields, expected) => {
  const project = { ...PROJECT, records: [{ ...RECORD, ...fields }] };

  expect(matchesListQuery(project, { q: '', filter: 'extendable' })).toBe(expected);
});

it("sorts the project that the user added to last before a colleague's newer one", () => {
  const createItem = (userId, day) => ({
    userId,
    createdAt: `2027-01-0${day}`,
    updatedAt: `2027-01-0${day}`,
    records: [],
  });
  const colleagueProject = createItem('colleague', 4);
  const ownProject = createItem('user', 2);
  const sharedProject = { ...createItem('colleague', 1), records: [createItem('user', 3)] };

  expect(sortByOwnActivity([colleagueProject, ownProject, sharedProject], 'user')).toEqual([
    sharedProject,
    ownProject,
    colleagueProject,
  ]);
});
