import { getSelectableDrawing, listCurrentParts } from './explodedDrawing';

const SEAL = { partNumber: 'P1', position: '1', successor: null };
const MARKERS = [{ position: '1' }, { position: '2' }];

it('leaves out a marker whose position has no part', () => {
  const product = { explodedDrawing: { markers: MARKERS }, spareParts: [SEAL] };

  expect(getSelectableDrawing(product).markers).toEqual([MARKERS[0]]);
});

it.each([null, { markers: MARKERS }])('has no selectable drawing for %j', (explodedDrawing) => {
  expect(getSelectableDrawing({ explodedDrawing, spareParts: [] })).toBeNull();
});

it('lists a current part once, with the parts that it replaces', () => {
  const oldSeal = { partNumber: 'P0', position: '1', successor: { partNumber: 'P1' } };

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
