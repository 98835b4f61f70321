import { filterMarkers, listCurrentParts } from './explodedDrawing';

const SEAL = { partNumber: 'P1', position: '1', successor: null, periods: [] };
const MARKERS = [{ position: '1' }, { position: '2' }];

it('omits a marker whose position has no part', () => {
  expect(filterMarkers([{ markers: MARKERS }], [SEAL])).toEqual([{ markers: [MARKERS[0]] }]);
});

it('gives a successor the periods of the part that it replaces', () => {
  const periods = [{ validFrom: null, validTo: '2015-03-01' }];
  const oldSeal = { ...SEAL, successor: { partNumber: 'P2' }, periods };

  expect(listCurrentParts([oldSeal], '1')).toMatchObject([{ part: { partNumber: 'P2' }, periods }]);
});

it('lists a current part once, with the parts that it replaces', () => {
  const oldSeal = { ...SEAL, partNumber: 'P0', successor: { partNumber: 'P1' } };

  expect(listCurrentParts([oldSeal, SEAL], '1')).toMatchObject([
    { part: { partNumber: 'P1' }, replacedParts: [oldSeal], listedPart: SEAL },
  ]);
});

it('lists each of several current parts at one position', () => {
  const blackSeal = { ...SEAL, partNumber: 'P2' };

  expect(listCurrentParts([SEAL, blackSeal], '1')).toMatchObject([
    { part: SEAL },
    { part: blackSeal },
  ]);
});
