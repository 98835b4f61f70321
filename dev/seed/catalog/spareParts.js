import { formatISO, startOfMonth, subYears } from 'date-fns';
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

/** This model has a larger aerator from `date`, which does not fit units produced earlier. */
const PART_CHANGE = {
  modelNumber: 41110,
  earlierName: 'Aerator M22',
  currentName: 'Aerator M24',
  date: formatISO(startOfMonth(subYears(new Date(), 1)), { representation: 'date' }),
};

/** Returns the parts of `design`, a changed one with its `validFrom` or `validTo`. */
function listPartVersions(design) {
  const { modelNumber, earlierName, currentName, date } = PART_CHANGE;
  return listParts(design.model).flatMap((part) =>
    design.modelNumber === modelNumber && part.name === currentName
      ? [
          { ...part, validFrom: date },
          { ...part, name: earlierName, validTo: date },
        ]
      : [part],
  );
}

function collectSpareParts() {
  const partsByName = new Map();
  function addPart(name, fields) {
    const partNumber = String(FIRST_PART_NUMBER + 10 * partsByName.size);
    partsByName.set(name, { partNumber, name, ...fields });
  }

  function addFit({
    product: { materialNumber, design, finish },
    solids,
    position,
    validFrom,
    validTo,
    ...part
  }) {
    const hasFinish = solids.some(({ material }) => material === FINISH);
    const name = hasFinish ? `${part.name}, ${finish}` : part.name;
    if (!partsByName.has(name)) {
      addPart(name, { fits: [], scene: { solids, finish, camera: design.model.camera } });
    }
    partsByName.get(name).fits.push({ materialNumber, position, validFrom, validTo });
  }

  const fits = PRODUCTS.flatMap((product) =>
    listPartVersions(product.design).map((part) => ({ ...part, product })),
  );
  // The current parts get the lowest numbers.
  fits.filter(({ validTo }) => !validTo).forEach(addFit);
  for (const [name, successorName] of DISCONTINUED_PARTS) {
    const successor = partsByName.get(successorName);
    addPart(name, {
      fits: successor.fits.slice(0, 1),
      scene: successor.scene,
      successorPartNumber: successor.partNumber,
    });
  }
  fits.filter(({ validTo }) => validTo).forEach(addFit);
  return [...partsByName.values()];
}

/** Each is `{ partNumber, name, fits: [{ materialNumber, position }], successorPartNumber? }`. */
export const SPARE_PARTS = collectSpareParts();
