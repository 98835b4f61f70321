import { COLLECTION_DURATION_MS, LabelCollector } from './LabelCollector';

const EAN = '9521000000018';
const GTIN = `0${EAN}`;
const OTHER_EAN = '9521000000025';
const SERIAL = 'AB123456';
const GS1_CODE = `]C101${GTIN}21${SERIAL}`;
const PARCEL_CODE = 'JJD000390007882823450';

let scans;
let collector;

/** Reports one code per camera frame, as Android does, for the duration of one collection. */
function showCodes(codesInFrame, codesOutsideFrame = []) {
  const codes = [...codesOutsideFrame, ...codesInFrame];
  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    const code = codes[frameIndex % codes.length];
    collector.addReading(code, codesInFrame.includes(code));
    jest.advanceTimersByTime(COLLECTION_DURATION_MS / 10);
  }
  jest.advanceTimersByTime(COLLECTION_DURATION_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  scans = [];
  collector = new LabelCollector((scan) => scans.push(scan));
});

afterEach(() => jest.useRealTimers());

it.each([
  ['an EAN and a GS1 code', [EAN, GS1_CODE]],
  ['a GS1 code and an EAN', [GS1_CODE, EAN]],
  ['an EAN and a plain serial', [EAN, `]C0${SERIAL}`]],
  ['a plain serial and an EAN', [SERIAL, EAN]],
  ['a batch number, an EAN and a GS1 code', ['LOT20260504', EAN, GS1_CODE]],
  ['a material number, an EAN and a plain serial', ['41010100', EAN, SERIAL]],
  ['a material number that is a valid EAN-8, an EAN and a serial', ['95200019', EAN, SERIAL]],
  ['a web address, an EAN and a plain serial', ['https://manufacturer.example', EAN, SERIAL]],
])('merges %s into one scan with GTIN and serial', (description, codes) => {
  showCodes(codes);

  expect(scans).toMatchObject([{ gtin: GTIN, serial: SERIAL }]);
});

it('does not take a parcel number for the serial', () => {
  showCodes([PARCEL_CODE, EAN]);

  expect(scans).toMatchObject([{ code: EAN, serial: null }]);
});

it('keeps the other plain codes as alternatives', () => {
  showCodes([EAN, 'LOT20260504', SERIAL]);

  expect(scans[0].alternatives).toMatchObject([{ gtin: GTIN, serial: SERIAL }]);
});

it('ignores a code outside the frame for as long as another is inside', () => {
  showCodes([OTHER_EAN], [GS1_CODE]);
  showCodes([OTHER_EAN], [GS1_CODE]);

  expect(scans).toMatchObject([{ code: OTHER_EAN }]);
});

it.each([
  ['the only unit', [GS1_CODE], SERIAL],
  ['no unit of several', [GS1_CODE, `01${GTIN}21AB654321`], null],
])('completes an EAN with %s outside the frame', (description, codesOutsideFrame, serial) => {
  showCodes([EAN], codesOutsideFrame);

  expect(scans).toMatchObject([{ gtin: GTIN, serial }]);
});

it('reports an ignored code once it is inside the frame', () => {
  showCodes([OTHER_EAN], [EAN]);
  showCodes([EAN], [OTHER_EAN]);

  expect(scans).toMatchObject([{ code: OTHER_EAN }, { code: EAN }]);
});

it('reports a code outside the frame if it is the only one', () => {
  showCodes([], [EAN]);

  expect(scans).toMatchObject([{ code: EAN }]);
});

it.each([GS1_CODE, EAN, SERIAL])('ignores %s after the GS1 code of the same label', (code) => {
  showCodes([GS1_CODE]);
  showCodes([code]);

  expect(scans).toHaveLength(1);
});

it('repeats the ID of a scan whose serial is read late', () => {
  showCodes([EAN]);
  showCodes([GS1_CODE]);

  expect(scans).toMatchObject([{ serial: null }, { id: scans[0].id, serial: SERIAL }]);
});

it('reports the next unit of the same product under a new ID', () => {
  showCodes([EAN, SERIAL]);
  showCodes([EAN, 'AB654321']);

  expect(scans[1]).toMatchObject({ gtin: GTIN, serial: 'AB654321' });
  expect(scans[1].id).not.toBe(scans[0].id);
});

it('reports a label again after it was out of view', () => {
  showCodes([EAN]);
  jest.advanceTimersByTime(2500);
  showCodes([EAN]);

  expect(scans).toHaveLength(2);
});

it('ignores the latest label when the camera restarts', () => {
  showCodes([EAN, SERIAL]);
  jest.advanceTimersByTime(60_000);

  collector.ignoreLatestLabel();
  showCodes([SERIAL, EAN]);

  expect(scans).toHaveLength(1);
});
