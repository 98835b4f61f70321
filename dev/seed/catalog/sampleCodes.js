// The browser preview imports this module, so it must not depend on Node.
import { createEan, createSerial } from './identifiers.js';

export const BARCODE_PAGE_FILE_NAME = 'barcodes.html';

// These units are over 90 days old, so any installation date of a warranty follows production.
const UNIT_NUMBER = 9;

/** `code` is what a camera reports for the barcode, and `symbology` is its name in bwip-js. */
export const SAMPLE_BARCODES = [
  { description: 'Basin mixer (EAN)', symbology: 'ean13', code: createEan('41010100') },
  {
    description: 'Thermostat (GS1-128 with serial)',
    symbology: 'gs1-128',
    code: `010${createEan('44010100')}21${createSerial('44010100', UNIT_NUMBER)}`,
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
  { description: 'Unknown EAN', symbology: 'ean13', code: createEan('99999999') },
];

export const SAMPLE_SERIALS = [
  '41010100',
  '41110200',
  '42020500',
  '44020100',
  '45010000',
  '47110600',
].map((materialNumber) => createSerial(materialNumber, UNIT_NUMBER));
