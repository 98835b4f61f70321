import { CATEGORIES } from './categories.js';
import { DESIGNS } from './designs.js';
import { measureSolids } from './geometry/projection.js';
import { createEan } from './identifiers.js';
import { getVisibleSolids } from './models/components.js';

const FINISH_CODES = {
  chrome: '100',
  'matte black': '200',
  'brushed brass': '300',
  'brushed copper': '400',
  'brushed steel': '500',
  white: '600',
};

const EAN_EXCEPTIONS = new Map([
  // The slim cistern has the EAN of the standard one, and the angle valve is sold in bulk.
  ['45030000', createEan('45010000')],
  ['48210100', null],
]);

function createProduct(design, finish) {
  const materialNumber = `${design.modelNumber}${finish ? FINISH_CODES[finish] : '000'}`;
  const { width, height, depth } = measureSolids(getVisibleSolids(design.model));
  return {
    materialNumber,
    name: finish ? `${design.name}, ${finish}` : design.name,
    ean: EAN_EXCEPTIONS.has(materialNumber)
      ? EAN_EXCEPTIONS.get(materialNumber)
      : createEan(materialNumber),
    category: design.category,
    specs: {
      'Size (W × H × D)': `${width} × ${height} × ${depth} mm`,
      ...design.specs,
      ...CATEGORIES[design.category].specs,
    },
    design,
    finish,
    finishName: finish && finish[0].toUpperCase() + finish.slice(1),
  };
}

export const PRODUCTS = DESIGNS.flatMap((design) =>
  design.finishes.map((finish) => createProduct(design, finish)),
);
