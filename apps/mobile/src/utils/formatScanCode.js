import { parseScanCode } from './parseScanCode';

/** Returns the numbers that are printed on the label, without GS1 identifiers and separators. */
export function formatScanCode(code) {
  const { gtin, serial } = parseScanCode(code);
  if (!gtin || /^\d{12,14}$/.test(code)) {
    return code.replace(/[^ -\uffff]+/g, ' ').trim();
  }
  return [gtin.replace(/^0/, ''), serial].filter(Boolean).join(' · ');
}
