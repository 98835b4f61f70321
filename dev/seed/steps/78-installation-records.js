import { randomUUID } from 'node:crypto';
import { formatISO, subDays } from 'date-fns';
import { createSerial } from '../catalog/identifiers.js';

// No serial with this unit number has a warranty extension.
const UNIT_NUMBER = 9;

/**
 * Each entry is a material number, the days since the installation, the consumer's name, the local
 * part of their address and a note.
 */
const RECORDS_BY_LOGIN = {
  employee: [
    [
      '44010100',
      78,
      'Ingrid Albrecht',
      'i.albrecht',
      'Kastanienallee 12, 3rd floor.\nShut-off valve is behind the panel in the hall.',
    ],
    [
      '42020500',
      21,
      'Café Morgenrot',
      null,
      'Staff kitchen. Ask Mr Yilmaz for the e-mail address.',
    ],
    ['45010000', 1, 'Jonas Petersen', 'jonas.petersen', 'Guest WC'],
  ],
  germanEmployee: [
    ['43110100', 6, 'Miriam Krüger', 'm.krueger', 'Dachgeschoss, Wasserdruck 2,4 bar'],
  ],
  goldOwner: [['44020100', 132, 'Walter Neumann', 'w.neumann']],
  silverOwner: [
    ['44010200', 88, 'Gisela Brunner', 'g.brunner'],
    ['41010100', 76, 'Praxis Dr. Eder', 'praxis.eder', 'Treatment room 2'],
  ],
  bronzeOwner: [['47010600', 14, 'Deniz Aksoy', 'deniz.aksoy']],
};

function createRecord(account, fields) {
  return account.api.post('/installation-records', { ...fields, id: randomUUID() });
}

export async function seedStep(backend, accounts) {
  for (const [loginKey, entries] of Object.entries(RECORDS_BY_LOGIN)) {
    for (const [materialNumber, ageDays, consumerName, localPart, note] of entries) {
      await createRecord(accounts[loginKey], {
        serial: createSerial(materialNumber, UNIT_NUMBER),
        installDate: formatISO(subDays(new Date(), ageDays), { representation: 'date' }),
        consumerName,
        consumerEmail: localPart && `${localPart}@home.example`,
        note,
      });
    }
  }

  const { items: warranties } = await accounts.goldOwner.api.get('/warranty-extensions');
  const { serial, installDate, consumerName, consumerEmail } = warranties[0];
  await createRecord(accounts.employee, { serial, installDate, consumerName, consumerEmail });

  // The task is scheduled once a day.
  await backend.queryRows("SELECT FROM graphile_worker.add_job('sendWarrantyReminders')");
}
