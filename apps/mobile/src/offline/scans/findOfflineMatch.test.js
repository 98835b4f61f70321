import { startSession } from '../../auth/sessionStore';
import { parseScanCode } from '../../utils/parseScanCode';
import { createIndexEntry, useLibraryStore } from '../library/libraryStore';
import { findOfflineMatch } from './findOfflineMatch';
import { addConfirmedScans } from './scanHistoryStore';

const ACCOUNT_ID = 'account';
const MIXER = { materialNumber: '410.101.00.1', ean: '9521000000018' };
const CISTERN = { materialNumber: '450.100.00.1', ean: '9521000000025' };
const CISTERN_SET = { materialNumber: '450.100.00.2', ean: CISTERN.ean };
const SERIAL_RECORD = { serial: 'AB123456', materialNumber: CISTERN_SET.materialNumber };

function matchCode(code, userId = ACCOUNT_ID) {
  return findOfflineMatch(userId, parseScanCode(code));
}

beforeAll(async () => {
  useLibraryStore.setState({
    savedEntries: [MIXER, CISTERN, CISTERN_SET].map((product) =>
      createIndexEntry({ ...product, imageUrls: [] }),
    ),
  });
  startSession({ token: 'token', user: { id: ACCOUNT_ID } });
  await addConfirmedScans(ACCOUNT_ID, [{ id: 'scan', serialRecord: SERIAL_RECORD }]);
});

it.each([
  ['an EAN', MIXER.ean, MIXER, null],
  ['a material number without dots', '410101001', MIXER, null],
  ['a serial seen before, as typed', 'ab-123 456', CISTERN_SET, SERIAL_RECORD],
  ['a shared GTIN by its serial', `010${CISTERN.ean}21AB123456`, CISTERN_SET, SERIAL_RECORD],
  ['a GTIN with a new serial', `010${MIXER.ean}21ZZ999999`, MIXER, null],
  ['a GTIN with the serial of another product', `010${MIXER.ean}21AB123456`, MIXER, null],
])('resolves %s', (description, code, { materialNumber }, serialRecord) => {
  expect(matchCode(code)).toMatchObject({
    product: { materialNumber },
    serialRecord,
    alternativeProducts: [],
  });
});

it('returns every product that shares an EAN', () => {
  expect(matchCode(CISTERN.ean)).toMatchObject({
    product: { materialNumber: CISTERN.materialNumber },
    alternativeProducts: [{ materialNumber: CISTERN_SET.materialNumber }],
  });
});

it('returns null for a product that is not on the phone', () => {
  expect(matchCode('9529999999993')).toBeNull();
});

it('does not use the serials of another account', () => {
  expect(matchCode(SERIAL_RECORD.serial, 'otherAccount')).toBeNull();
});
