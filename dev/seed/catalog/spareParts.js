import { FINISH } from './geometry/solids.js';
import { listParts } from './models/components.js';
import { PRODUCTS } from './products.js';

const FIRST_PART_NUMBER = 920010;

/** Pairs of a discontinued part and its successor. The first two form a chain. */
const DISCONTINUED_PARTS = [
  ['Ceramic cartridge 35 mm, type B', 'Ceramic cartridge 35 mm'],
  ['Ceramic cartridge 35 mm, type A', 'Ceramic cartridge 35 mm, type B'],
  ['Thermostatic cartridge, type A', 'Thermostatic cartridge'],
  ['Fill valve G 3/8, type A', 'Fill valve G 3/8'],
];

function collectSpareParts() {
  const partsByName = new Map();
  function addPart(name, fields) {
    const partNumber = String(FIRST_PART_NUMBER + 10 * partsByName.size);
    partsByName.set(name, { partNumber, name, ...fields });
  }

  for (const { materialNumber, design, finish } of PRODUCTS) {
    for (const { name: baseName, solids, position } of listParts(design.model)) {
      const hasFinish = solids.some(({ material }) => material === FINISH);
      const name = hasFinish ? `${baseName}, ${finish}` : baseName;
      if (!partsByName.has(name)) {
        addPart(name, { fits: [], scene: { solids, finish, camera: design.model.camera } });
      }
      partsByName.get(name).fits.push({ materialNumber, position });
    }
  }
  for (const [name, successorName] of DISCONTINUED_PARTS) {
    const { partNumber, fits, scene } = partsByName.get(successorName);
    addPart(name, { fits: fits.slice(0, 1), scene, successorPartNumber: partNumber });
  }
  return [...partsByName.values()];
}

/** Each is `{ partNumber, name, fits: [{ materialNumber, position }], successorPartNumber? }`. */
export const SPARE_PARTS = collectSpareParts();
