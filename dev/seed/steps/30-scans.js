import { randomUUID } from 'node:crypto';
import { createEan, createSerial } from '../catalog/identifiers.js';
import { SAMPLE_SERIALS } from '../catalog/sampleCodes.js';

const HOUR_MS = 3_600_000;
const UNKNOWN_EAN = createEan('99999999');

/** Each entry is a code and the number of hours since it was scanned. */
const SCANS_BY_LOGIN = {
  silverOwner: [
    [createEan('41010100'), 1.2],
    [SAMPLE_SERIALS[2], 23.6],
    [UNKNOWN_EAN, 26.1],
    [createEan('43110100'), 74.5],
  ],
  goldOwner: [
    [createEan('44010100'), 0.4],
    [SAMPLE_SERIALS[0], 1.7],
    [UNKNOWN_EAN, 21.3],
    [createEan('42010300'), 22.8],
    [SAMPLE_SERIALS[4], 70.2],
    [createEan('43110100'), 71.5],
    [SAMPLE_SERIALS[5], 166.9],
  ],
  employee: [
    [SAMPLE_SERIALS[1], 2.3],
    [createSerial('39870100', 4), 3.1],
    [createEan('42010300'), 47.4],
    [UNKNOWN_EAN, 49.6],
    [SAMPLE_SERIALS[3], 119.2],
  ],
};

export async function seedStep(backend, accounts) {
  for (const [loginKey, scans] of Object.entries(SCANS_BY_LOGIN)) {
    await accounts[loginKey].api.post('/scans', {
      items: scans.map(([code, ageHours]) => ({
        id: randomUUID(),
        code,
        gtin: /^\d{13}$/.test(code) ? code : null,
        at: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
      })),
    });
  }
  // The server sets `received_on` from its clock, so only SQL can backdate it.
  await backend.queryRows('UPDATE scans SET received_on = at::date');
}
