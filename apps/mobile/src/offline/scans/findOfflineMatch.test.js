import { addUser, createToken } from '../../../test/fake-api/routes/auth';
import { addProduct } from '../../../test/fake-api/routes/products';
import { testDevice } from '../../../test/testDevice';
import { startSession } from '../../auth/sessionStore';
import { parseScanCode } from '../../utils/parseScanCode';
import { renewSnapshot } from '../catalog/renewSnapshot';
import { restoreOfflineState } from '../restoreOfflineState';
import { findOfflineMatch } from './findOfflineMatch';
import { addConfirmedScans } from './scanHistoryStore';

const MIXER = { materialNumber: '410.101.00.1', ean: '9521000000018' };
const VALVE = { materialNumber: '95200019', ean: '95200026' };
const CISTERN = { materialNumber: '450.100.00.1', ean: '9521000000025' };
const CISTERN_SET = { materialNumber: '450.100.00.2', ean: CISTERN.ean };
const SERIAL_RECORD = { serial: 'AB123456', materialNumber: CISTERN_SET.materialNumber };

let user;

function matchCode(code, userId = user.id) {
  return findOfflineMatch(testDevice.fileSystem, userId, parseScanCode(code));
}

beforeEach(async () => {
  await restoreOfflineState(testDevice.fileSystem);
  [MIXER, VALVE, CISTERN, CISTERN_SET].forEach(addProduct);
  user = addUser();
  startSession({ token: createToken(user), user });
  await renewSnapshot(testDevice.fileSystem);
  await addConfirmedScans(user.id, [{ id: 'scan', serialRecord: SERIAL_RECORD }]);
});

it.each([
  ['an EAN', MIXER.ean, MIXER, null],
  ['an EAN-8', VALVE.ean, VALVE, null],
  ['a material number that is a valid EAN-8', VALVE.materialNumber, VALVE, null],
  ['a material number without dots', '410101001', MIXER, null],
  ['a serial seen before, as typed', 'ab-123 456', CISTERN_SET, SERIAL_RECORD],
  ['a shared GTIN by its serial', `010${CISTERN.ean}21AB123456`, CISTERN_SET, SERIAL_RECORD],
  ['a GTIN with a new serial', `010${MIXER.ean}21ZZ999999`, MIXER, null],
  ['a GTIN with the serial of another product', `010${MIXER.ean}21AB123456`, MIXER, null],
])('resolves %s', async (description, code, { materialNumber }, serialRecord) => {
  expect(await matchCode(code)).toMatchObject({
    product: { materialNumber },
    serialRecord,
    alternativeProducts: [],
  });
});

it.each([CISTERN.ean, `010${CISTERN.ean}21ZZ999999`])(
  'returns every product that shares the EAN of %s',
  async (code) => {
    expect(await matchCode(code)).toMatchObject({
      product: { materialNumber: CISTERN.materialNumber },
      alternativeProducts: [{ materialNumber: CISTERN_SET.materialNumber }],
    });
  },
);

it('returns null for a product that is not on the phone', async () => {
  expect(await matchCode('9529999999993')).toBeNull();
});

it('does not use the serials of another account', async () => {
  expect(await matchCode(SERIAL_RECORD.serial, 'otherAccount')).toBeNull();
});
