/** `id` names both the import route and the resource. A field's `id` is its header in a template. */
export const IMPORT_KINDS = [
  {
    id: 'products',
    name: 'Products',
    noun: 'product',
    hasSpecs: true,
    fields: [
      {
        id: 'materialNumber',
        name: 'Material number',
        isRequired: true,
        note: 'Identifies the product.',
      },
      { id: 'name', name: 'Name', isRequired: true, note: 'The name that the app shows.' },
      { id: 'ean', name: 'EAN', note: 'The barcode’s 8, 12, 13 or 14 digits.' },
      { id: 'category', name: 'Category', note: 'Of several with semicolons, the first counts.' },
      { id: 'series', name: 'Series', note: 'Shown before the name.' },
      { id: 'finish', name: 'Finish', note: 'Shown after the name.' },
      { id: 'modelNumber', name: 'Model number', note: 'The same for all finishes of a model.' },
      { id: 'image', name: 'Pictures', isFile: true },
      { id: 'video', name: 'Videos', isFile: true },
      { id: 'drawing', name: 'Drawings', isFile: true },
      { id: 'bim', name: 'BIM files', isFile: true },
      { id: 'pdf', name: 'PDF documents', isFile: true },
    ],
  },
  {
    id: 'spare-parts',
    name: 'Spare parts',
    noun: 'spare part',
    fields: [
      { id: 'partNumber', name: 'Part number', isRequired: true, note: 'Identifies the part.' },
      { id: 'name', name: 'Name', isRequired: true, note: 'The name that the app shows.' },
      {
        id: 'materialNumber',
        name: 'Material number',
        note: 'A product in the catalog that the part fits. Use one row for each product, position and period.',
      },
      {
        id: 'position',
        name: 'Position',
        note: 'The part’s number in that product’s exploded drawing.',
      },
      {
        id: 'validFrom',
        name: 'Valid from',
        note: 'The first production date that the part fits.',
      },
      {
        id: 'validTo',
        name: 'Valid to',
        note: 'The first production date that it no longer fits.',
      },
      {
        id: 'successorPartNumber',
        name: 'Successor',
        note: 'The part that replaces a discontinued one.',
      },
      { id: 'image', name: 'Picture of the part', isFile: true },
      { id: 'explodedDrawing', name: 'Exploded drawings', isFile: true },
    ],
  },
  {
    id: 'serials',
    name: 'Serial numbers',
    noun: 'serial number',
    fields: [
      {
        id: 'serial',
        name: 'Serial number',
        isRequired: true,
        note: 'Identifies one manufactured unit.',
      },
      {
        id: 'materialNumber',
        name: 'Material number',
        isRequired: true,
        note: 'Its product, which must be in the catalog.',
      },
      {
        id: 'productionDate',
        name: 'Production date',
        note: '2026-12-31, 31.12.2026 or a spreadsheet date.',
      },
    ],
  },
];

export const SPEC_PREFIX = 'spec:';

/** Returns the entry of `kind.fields`, or `{id, name}` of a specification. */
export function getField(kind, fieldId) {
  return (
    kind.fields.find(({ id }) => id === fieldId) ?? {
      id: fieldId,
      name: fieldId.slice(SPEC_PREFIX.length),
    }
  );
}
