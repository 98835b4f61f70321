import AsyncStorage from '@react-native-async-storage/async-storage';
import { testDevice } from './testDevice';

const UPDATED_AT = '2026-01-15T09:00:00.000Z';
const DRAWING_URL = '/files/exploded.png';

/** Returns the product's index entry. */
async function writePayload(materialNumber, name, payloadPath) {
  const product = {
    materialNumber,
    ean: null,
    name,
    category: null,
    specs: { Weight: '2 kg' },
    safetyNotices: [],
    imageUrls: [],
    imagesSizeBytes: 0,
    updatedAt: UPDATED_AT,
    media: [{ id: 'drawing-1', kind: 'drawing', title: 'Parts', url: DRAWING_URL, sizeBytes: 3 }],
    explodedDrawing: { url: DRAWING_URL, markers: [{ position: '1', x: 0.5, y: 0.5 }] },
    spareParts: [
      { partNumber: 'P1', name: 'Seal', imageUrl: null, position: '1', successor: null },
    ],
  };
  await testDevice.fileSystem.writeText(payloadPath, JSON.stringify(product));
  const keys = { materialKey: materialNumber, gtin: null, updatedAt: UPDATED_AT, payloadPath };
  return { materialNumber, name, category: null, imageUrl: null, ...keys };
}

function writeStore(name, state) {
  return AsyncStorage.setItem(`fitterly.${name}`, JSON.stringify({ state, version: 1 }));
}

/** Stores "Saved cistern", "Viewed mixer" and the search result "Found aerator" as 1.0 did. */
export async function writeReleasedCatalogStorage(user) {
  const savedEntry = await writePayload('1001', 'Saved cistern', 'library/products/1.json');
  const recentEntry = await writePayload('1002', 'Viewed mixer', 'recent-products/2.json');
  const saveFields = { savedAt: UPDATED_AT, sizeBytes: 600, includesVideos: false };
  await testDevice.fileSystem.writeText(`library${DRAWING_URL}`, 'png');
  await writeStore('library', {
    savedEntries: [{ ...savedEntry, ...saveFields, hasSafetyNotice: false }],
    recentEntriesByAccount: { [user.id]: [recentEntry] },
    needsCleanup: false,
  });
  await writeStore('earlierResults', {
    accountId: user.id,
    products: [{ materialNumber: '1003', name: 'Found tap', category: null, imageUrl: null }],
    spareParts: [
      {
        partNumber: 'P2',
        name: 'Found aerator',
        imageUrl: null,
        successor: null,
        fitsProducts: [{ materialNumber: '1004', name: 'Kitchen tap' }],
        fitsProductCount: 1,
      },
    ],
  });
}
