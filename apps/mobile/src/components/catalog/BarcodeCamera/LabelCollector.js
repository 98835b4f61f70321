import { randomUUID } from 'expo-crypto';
import { mergeLabelCodes } from '../../../utils/mergeLabelCodes';
import { parseScanCode } from '../../../utils/parseScanCode';

// Android reports one code per camera frame, and iOS decodes Code 39 six times a second.
export const COLLECTION_DURATION_MS = 500;
const REPEAT_TIMEOUT_MS = 2500;
const MAX_CANDIDATE_COUNT = 4;

/**
 * Codes inside the frame exclude those outside, with one exception: a bare GTIN takes its serial
 * from outside, unless several units of the product are in view.
 */
function listPreferredCodes(readings) {
  const allCodes = readings.map(({ parsedCode }) => parsedCode);
  const framedCodes = allCodes.filter((parsedCode, index) => readings[index].isInFrame);
  if (framedCodes.length === 0) {
    return allCodes;
  }
  const completingCodes = allCodes.filter(
    ({ gtin, serial }) =>
      serial && framedCodes.every((framed) => framed.gtin === gtin && !framed.serial),
  );
  return completingCodes.length === 1 ? [...framedCodes, ...completingCodes] : framedCodes;
}

/**
 * Turns the camera's stream of codes into one `onLabelScanned(scan)` per label. `scan` has an `id`,
 * the fields of `parseScanCode`, and the label's other candidates as `alternatives`. A serial that
 * is read after its GTIN was reported repeats that scan's `id`.
 */
export class LabelCollector {
  /** The `{parsedCode, isInFrame}` of each code that was read during the running collection. */
  readings = new Map();
  /** When the camera last read each code that has been reported. */
  lastSeenTimes = new Map();
  latestScan = null;
  latestCodes = [];
  timer = null;

  constructor(onLabelScanned) {
    this.onLabelScanned = onLabelScanned;
  }

  addReading(text, isInFrame) {
    const parsedCode = parseScanCode(text);
    const { code } = parsedCode;
    if (!code) {
      return;
    }
    if (this.isRepeat(code)) {
      this.lastSeenTimes.set(code, Date.now());
    } else {
      this.timer ??= setTimeout(() => this.finishCollection(), COLLECTION_DURATION_MS);
    }
    if (this.timer && !this.readings.get(code)?.isInFrame) {
      this.readings.set(code, { parsedCode, isInFrame });
    }
  }

  /** When the camera restarts, it often still points at the label that was just scanned. */
  ignoreLatestLabel() {
    this.latestCodes.forEach((code) => this.lastSeenTimes.set(code, Date.now()));
  }

  cancelCollection() {
    clearTimeout(this.timer);
    this.timer = null;
    this.readings.clear();
  }

  isRepeat(code) {
    return Date.now() - (this.lastSeenTimes.get(code) ?? -Infinity) < REPEAT_TIMEOUT_MS;
  }

  finishCollection() {
    const parsedCodes = listPreferredCodes([...this.readings.values()]);
    this.cancelCollection();
    const [candidate, ...alternatives] = mergeLabelCodes(parsedCodes)
      .filter(({ sourceCodes }) => !sourceCodes.every((code) => this.isRepeat(code)))
      .slice(0, MAX_CANDIDATE_COUNT);
    const isSameLabel = !candidate || this.isLatestLabel(candidate);
    const codes = parsedCodes.map(({ code }) => code);
    this.latestCodes = isSameLabel ? [...new Set([...this.latestCodes, ...codes])] : codes;
    this.ignoreLatestLabel();

    if (!isSameLabel) {
      this.reportScan({ ...candidate, id: randomUUID(), alternatives });
    } else if (candidate?.serial && !this.latestScan.serial) {
      this.reportScan({ ...candidate, id: this.latestScan.id, alternatives });
    }
  }

  isLatestLabel({ code, gtin, serial }) {
    if (!this.latestCodes.some((latestCode) => this.isRepeat(latestCode))) {
      return false;
    }
    const latest = this.latestScan;
    const hasOtherSerial = Boolean(serial && latest.serial) && serial !== latest.serial;
    return gtin ? gtin === latest.gtin && !hasOtherSerial : code === latest.serial;
  }

  reportScan(scan) {
    this.latestScan = scan;
    this.onLabelScanned(scan);
  }
}
