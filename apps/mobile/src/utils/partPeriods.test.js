import { listAllParts, listUnitParts } from './partPeriods';

function createFit(partNumber, position, validFrom, validTo) {
  return { partNumber, position, validFrom, validTo };
}

const SPARE_PARTS = [
  createFit('LEVER', '1', '2015-03-01', null),
  createFit('LEVER', '1', '2010-01-01', '2015-03-01'),
  createFit('PLUG-A', '7.1', '2010-01-01', '2012-06-01'),
  createFit('PLUG-A', '7.1', '2012-06-01', '2015-03-01'),
  createFit('PLUG-B', '7.1', '2015-03-01', null),
];

it.each([
  ['2015-02-28', ['LEVER', 'PLUG-A']],
  ['2015-03-01', ['LEVER', 'PLUG-B']],
  ['2009-12-31', []],
])('lists the parts of a unit made on %s', (productionDate, expectedNumbers) => {
  const parts = listUnitParts(SPARE_PARTS, productionDate);

  expect(parts.map((part) => part.partNumber)).toEqual(expectedNumbers);
});

it('joins adjacent periods, and omits a period that spans the whole production', () => {
  expect(listAllParts(SPARE_PARTS)).toMatchObject([
    { partNumber: 'LEVER', periods: [] },
    { partNumber: 'PLUG-A', periods: [{ validFrom: null, validTo: '2015-03-01' }] },
    { partNumber: 'PLUG-B', periods: [{ validFrom: '2015-03-01', validTo: null }] },
  ]);
});

it('keeps the gap between two periods of a part', () => {
  const periods = [
    { validFrom: null, validTo: '2012-01-01' },
    { validFrom: '2014-01-01', validTo: null },
  ];
  const fits = periods.map((period) => ({ partNumber: 'SEAL', position: '2', ...period }));

  expect(listAllParts(fits)).toMatchObject([{ periods }]);
});

it('lists a part at each of its positions', () => {
  const fits = [createFit('SEAL', '10', null, null), createFit('SEAL', '3.1', null, null)];

  expect(listAllParts(fits).map((part) => part.position)).toEqual(['3.1', '10']);
});
