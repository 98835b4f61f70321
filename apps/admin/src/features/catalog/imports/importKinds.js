export const REQUIRED_COLUMN_COUNT = 2;

/** `id` names both the import route and the resource. The required `columns` come first. */
export const IMPORT_KINDS = [
  {
    id: 'products',
    name: 'Products',
    noun: 'product',
    columns: {
      materialNumber: 'Identifies the product.',
      name: 'The name that the app shows.',
      ean: 'The barcode’s 8, 12, 13 or 14 digits.',
      category: 'Groups the products in the app.',
      'spec:<label>': 'One column for each specification, such as spec:Flow rate.',
    },
  },
  {
    id: 'spare-parts',
    name: 'Spare parts',
    noun: 'spare part',
    columns: {
      partNumber: 'Identifies the part.',
      name: 'The name that the app shows.',
      materialNumber: 'A product in the catalog that the part fits. Use one row for each product.',
      position: 'The part’s number in that product’s exploded drawing.',
      successorPartNumber: 'The part that replaces a discontinued one.',
    },
  },
  {
    id: 'serials',
    name: 'Serial numbers',
    noun: 'serial number',
    columns: {
      serial: 'Identifies one manufactured unit.',
      materialNumber: 'Its product, which must be in the catalog.',
      productionDate: '2026-12-31, 31.12.2026 or a spreadsheet date.',
    },
  },
];
