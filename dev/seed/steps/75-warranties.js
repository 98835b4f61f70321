import { formatISO, subDays } from 'date-fns';
import { createSerial } from '../catalog/identifiers.js';

// Differs from the unit number of the sample codes, whose serials stay free for a grant.
const UNIT_NUMBER = 7;

/**
 * Each entry is a material number, the days since the installation, the consumer's name and the
 * local part of their address. The Silver company keeps 2 of its 10, so its limit is easy to reach.
 */
const GRANTS_BY_LOGIN = {
  silverOwner: [
    ['41010200', 84, 'Helga Sommer', 'h.sommer'],
    ['44010100', 71, 'Tobias Reinhardt', 'tobias.reinhardt'],
    ['45020000', 58, 'Aylin Demir', 'aylin.demir'],
    ['42010100', 44, 'Franz Obermaier', 'obermaier'],
    ['43110300', 31, 'Claudia Weiß', 'c.weiss'],
    ['47020600', 19, 'Jiří Dvořák', 'jiri.dvorak'],
    [
      '41110100',
      9,
      'Martin Kessler',
      'm.kessler',
      { voidReason: 'Wrong serial number, as reported by phone.' },
    ],
    ['41110200', 9, 'Martin Kessler', 'm.kessler'],
    ['44110300', 3, 'Sabine Huber', 'sabine.huber'],
  ],
  secondGoldOwner: [['42020200', 12, 'Paul Lindner', 'paul.lindner']],
  goldOwner: [
    ['46010300', 66, 'Renate Böhm', 'r.boehm', { isErased: true }],
    [
      '47110600',
      38,
      'Hausverwaltung Am Spreebogen GmbH & Co. KG',
      'technik.hausverwaltung-am-spreebogen',
    ],
    ['43210200', 16, 'Łukasz Zieliński', 'l.zielinski'],
    ['41020400', 2, 'Nora Feldmann', 'nora.feldmann'],
  ],
};

async function seedWarranty(owner, administrator, grant) {
  const [materialNumber, ageDays, consumerName, localPart, { voidReason, isErased } = {}] = grant;
  const { id, consumerEmail } = await owner.api.post('/warranty-extensions', {
    serial: createSerial(materialNumber, UNIT_NUMBER),
    installDate: formatISO(subDays(new Date(), ageDays), { representation: 'date' }),
    consumerName,
    consumerEmail: `${localPart}@home.example`,
  });
  if (voidReason) {
    await administrator.api.post(`/admin/warranty-extensions/${id}/void`, { reason: voidReason });
  }
  if (isErased) {
    await administrator.api.post('/admin/consumer-erasures', { email: consumerEmail });
  }
}

export async function seedStep(backend, accounts) {
  for (const [loginKey, grants] of Object.entries(GRANTS_BY_LOGIN)) {
    for (const grant of grants) {
      await seedWarranty(accounts[loginKey], accounts.administrator, grant);
    }
  }
}
