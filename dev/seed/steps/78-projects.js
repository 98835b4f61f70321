import { createSerial } from '../catalog/identifiers.js';
import { seedProject } from '../seedProject.js';

// No serial with this unit number has a warranty extension.
const UNIT_NUMBER = 6;

function listSerials(...materialNumbers) {
  return materialNumbers.map((materialNumber) => createSerial(materialNumber, UNIT_NUMBER));
}

const PROJECTS_BY_LOGIN = {
  germanEmployee: [
    {
      consumerName: 'Miriam Krüger',
      consumerEmail: 'm.krueger@home.example',
      address: 'Am Fließ 3, 13467 Berlin',
      note: 'Dachgeschoss, Wasserdruck 2,4 bar',
      ageDays: 6,
      serials: listSerials('43110100'),
    },
  ],
  employee: [
    {
      consumerName: 'Ingrid Albrecht',
      consumerEmail: 'i.albrecht@home.example',
      address: 'Kastanienallee 12, 10435 Berlin',
      note: '3rd floor.\nShut-off valve is behind the panel in the hall.',
      ageDays: 78,
      serials: listSerials('44010100', '43010200', '41010200', '47020600'),
      materialNumbers: ['46010300'],
    },
    {
      consumerName: 'Café Morgenrot',
      address: 'Marktgasse 8, 10178 Berlin',
      note: 'Staff kitchen. Ask Mr Yilmaz for the e-mail address.',
      ageDays: 21,
      serials: listSerials('42020500'),
    },
    {
      consumerName: 'Nora Feldmann',
      consumerEmail: 'nora.feldmann@home.example',
      ageDays: 2,
      // The previous step has extended this serial.
      serials: [createSerial('41020400', 7)],
    },
    {
      consumerName: 'Jonas Petersen',
      consumerEmail: 'jonas.petersen@home.example',
      address: 'Birkenweg 27, 14193 Berlin',
      note: 'Guest WC',
      ageDays: 1,
      serials: listSerials('45010000', '46010300'),
    },
  ],
  silverOwner: [
    {
      consumerName: 'Gisela Brunner',
      consumerEmail: 'g.brunner@home.example',
      ageDays: 88,
      serials: listSerials('44010200'),
    },
    {
      consumerName: 'Praxis Dr. Eder',
      consumerEmail: 'praxis.eder@home.example',
      address: 'Brunnenplatz 5, 80331 München',
      note: 'Treatment room 2',
      ageDays: 76,
      serials: listSerials('41010100'),
    },
  ],
  bronzeOwner: [
    {
      consumerName: 'Deniz Aksoy',
      consumerEmail: 'deniz.aksoy@home.example',
      ageDays: 14,
      serials: listSerials('47010600'),
    },
  ],
};

export async function seedStep(backend, accounts) {
  for (const [loginKey, projects] of Object.entries(PROJECTS_BY_LOGIN)) {
    for (const project of projects) {
      await seedProject(accounts[loginKey], project);
    }
  }

  // The task is scheduled once a day.
  await backend.queryRows("SELECT FROM graphile_worker.add_job('sendWarrantyReminders')");
}
