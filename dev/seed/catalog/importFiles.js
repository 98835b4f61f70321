import { PRODUCTS } from './products.js';
import { SERIALS } from './serials.js';
import { SPARE_PARTS } from './spareParts.js';

function formatCsv(rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))]
    .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(','))
    .join('\n');
}

function createProductRow({ materialNumber, name, ean, category, specs, design, finishName }) {
  const specCells = Object.entries(specs).map(([label, value]) => [`spec:${label}`, value]);
  return {
    materialNumber,
    name,
    series: design.series,
    finish: finishName,
    modelNumber: String(design.modelNumber),
    ean,
    category,
    ...Object.fromEntries(specCells),
  };
}

function createSparePartRows({ partNumber, name, fits, successorPartNumber }) {
  return fits.map((fit) => ({ partNumber, name, ...fit, successorPartNumber }));
}

/** The CSV text by import kind, in the order in which the imports must run. */
export const IMPORT_FILES = {
  products: formatCsv(PRODUCTS.map(createProductRow)),
  'spare-parts': formatCsv(SPARE_PARTS.flatMap(createSparePartRows)),
  serials: formatCsv(SERIALS),
};
