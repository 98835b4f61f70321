import AsyncStorage from '@react-native-async-storage/async-storage';
import { endSession, startSession } from '../../auth/sessionStore';
import { getEarlierResults, storeFoundSpareParts } from './earlierResultsStore';
import { createSparePartCatalog } from './offlineCatalog';
import { createSparePartSearch } from './offlineSearch';

const CISTERN = { materialNumber: '458.103.00.1', name: 'Cistern' };
const MIXER = { materialNumber: '02693AL0', name: 'Mixer' };

function createPart(partNumber, name, fields) {
  return { partNumber, name, imageUrl: null, successor: null, fitsProducts: [], ...fields };
}

describe('offline spare part search', () => {
  const searchSpareParts = createSparePartSearch([
    createPart('241.310.00.1', 'Füllventil Typ 380', { fitsProducts: [MIXER, CISTERN] }),
    createPart('241.311.00.1', 'Kartusche 35 mm'),
  ]);

  it.each([
    '241 310',
    '458103001',
    'Füllventil',
    'Fuellventil',
    'fullventil',
    'ventil',
    '380 ventil',
    'Füllventiel',
    'ventel 380',
    'cistern',
    'cistarn',
  ])('finds the fill valve by %j', (query) => {
    expect(searchSpareParts(query).items).toMatchObject([{ partNumber: '241.310.00.1' }]);
  });

  it.each(['241.312.00.1', 'Kartusche 36', '%%', '..', '!zz'])('finds nothing for %j', (query) => {
    expect(searchSpareParts(query).items).toEqual([]);
  });

  it.each(['458.103', 'cistern'])('lists the product that matches %j first', (query) => {
    expect(searchSpareParts(query).items[0].fitsProducts).toEqual([CISTERN, MIXER]);
  });

  it('finds each of 700 parts with one name', () => {
    const parts = Array.from({ length: 700 }, (value, index) =>
      createPart(`D${index}`, 'Dichtung'),
    );

    expect(createSparePartSearch(parts)('dichtung').items).toHaveLength(700);
  });

  it('knows a successor through the part that it replaces', () => {
    const successor = { partNumber: 'P2', name: 'New seal', imageUrl: null };

    const catalog = createSparePartCatalog([createPart('P1', 'Old seal', { successor })]);

    expect(catalog.map((part) => part.name)).toEqual(['Old seal', 'New seal']);
  });
});

describe('earlier results', () => {
  beforeEach(() => startSession({ token: 'token', user: { id: 'jana' } }));
  afterEach(endSession);

  function storeSeal(fitsProducts, fitsProductCount) {
    storeFoundSpareParts('jana', [createPart('P1', 'Seal', { fitsProducts, fitsProductCount })]);
  }

  it('keeps the products of each search that found a part', () => {
    storeSeal([CISTERN], 2000);
    storeSeal([MIXER], 2000);

    expect(getEarlierResults('jana').spareParts).toMatchObject([
      { fitsProducts: [MIXER, CISTERN] },
    ]);
  });

  it('drops a product that a part no longer fits', () => {
    storeSeal([CISTERN, MIXER], 2);
    storeSeal([MIXER], 1);

    expect(getEarlierResults('jana').spareParts).toMatchObject([{ fitsProducts: [MIXER] }]);
  });

  it('evicts the oldest parts to bound its storage', async () => {
    storeSeal([], 0);
    storeFoundSpareParts(
      'jana',
      Array.from({ length: 5000 }, (value, index) => createPart(`N${index}`, 'Nut')),
    );

    const json = await AsyncStorage.getItem('fitterly.earlierResults');

    expect(json.length).toBeLessThan(160_000);
    expect(json).toContain('"N0"');
    expect(json).not.toContain('Seal');
  });

  it('hides the results from another account', () => {
    storeSeal([], 0);

    expect(getEarlierResults('tim').spareParts).toEqual([]);
  });

  it('clears the results at sign-out', () => {
    storeSeal([], 0);
    endSession();

    expect(getEarlierResults('jana').spareParts).toEqual([]);
  });

  it('ignores a response that arrives after sign-out', () => {
    endSession();
    storeSeal([], 0);

    expect(getEarlierResults('jana').spareParts).toEqual([]);
  });
});
