import { parseScanCode } from './parseScanCode';

/** Returns the numbers that are printed on the label, without GS1 identifiers and separators. */
export function formatScanCode(scan) {
  const { code, ...elements } = parseScanCode(scan.code);
  const { gtin, serial } = scan.serial ? scan : elements;
  if (!gtin || code.padStart(14, '0') === gtin) {
    return code.replace(/[^ -\uffff]+/g, ' ').trim();
  }
  return [gtin.replace(/^(0{6}|0)/, ''), serial].filter(Boolean).join(' · ');
}
