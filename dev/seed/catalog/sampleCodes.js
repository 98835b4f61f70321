// The browser preview imports this module, so it must not depend on Node.
import { createEan, createSerial } from './identifiers.js';

export const BARCODE_PAGE_FILE_NAME = 'barcodes.html';

// These units are over 90 days old, so any installation date of a warranty follows production.
const UNIT_NUMBER = 9;

function createElementString(materialNumber) {
  return `010${createEan(materialNumber)}21${createSerial(materialNumber, UNIT_NUMBER)}`;
}

/** `code` is what a camera reports for the barcode, and `symbology` is its name in bwip-js. */
export const SAMPLE_BARCODES = [
  { description: 'Basin mixer (EAN)', symbology: 'ean13', code: createEan('41010100') },
  {
    description: 'Thermostat (GS1-128 with serial)',
    symbology: 'gs1-128',
    code: createElementString('44010100'),
  },
  {
    description: 'Kitchen mixer (GS1 Digital Link)',
    symbology: 'qrcode',
    code: `https://id.aquellia.example/01/0${createEan('42010300')}/21/${createSerial('42010300', UNIT_NUMBER)}`,
  },
  {
    description: 'Shower (Code 128 serial)',
    symbology: 'code128',
    code: createSerial('43110100', UNIT_NUMBER),
  },
  { description: 'Two cisterns (shared EAN)', symbology: 'ean13', code: createEan('45010000') },
  {
    description: 'Older unit with earlier parts',
    symbology: 'code128',
    code: createSerial('41110200', 1),
  },
  { description: 'Unknown EAN', symbology: 'ean13', code: createEan('99999999') },
];

/** Every sample as a label: first those with several barcodes, then one per `SAMPLE_BARCODES`. */
export const SAMPLE_LABELS = [
  {
    description: 'Label with an EAN and a Data Matrix code',
    barcodes: [
      { symbology: 'ean13', code: createEan('41110200') },
      { symbology: 'gs1datamatrix', code: createElementString('41110200') },
    ],
  },
  {
    description: 'Label with an EAN, a material number and a serial',
    barcodes: [
      { symbology: 'ean13', code: createEan('44020100') },
      { symbology: 'code39', code: '44020100' },
      { symbology: 'code128', code: createSerial('44020100', UNIT_NUMBER) },
    ],
  },
  ...SAMPLE_BARCODES.map(({ description, ...barcode }) => ({ description, barcodes: [barcode] })),
];

export const SAMPLE_SERIALS = [
  '41010100',
  '41110200',
  '42020500',
  '44020100',
  '45010000',
  '47110600',
].map((materialNumber) => createSerial(materialNumber, UNIT_NUMBER));
