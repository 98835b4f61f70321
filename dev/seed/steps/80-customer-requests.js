import { createApiClient } from '../../stack/apiClient.js';
import { WEBSITE_API_KEY } from '../../stack/backend.js';

/** Both Gold companies are in area DE 10. `answers` maps a login key to its answer. */
const REQUESTS = [
  {
    postcode: '80469',
    description: 'We would like to replace our bathtub with a walk-in shower, about 140 × 90 cm.',
    consumerContact: {
      name: 'Theresa Huber',
      email: 'theresa.huber@home.example',
      phone: '089 99998211',
      street: 'Isarweg 19',
    },
  },
  {
    country: 'AT',
    postcode: '1070',
    description: 'Der Unterputz-Spülkasten läuft ständig nach. Altbau, dritter Stock.',
    consumerContact: { name: 'Florian Gruber', email: 'florian.gruber@home.example' },
  },
  {
    postcode: '10437',
    description:
      'Two basin mixers and a rain shower are already here and need to be fitted. The tiler finishes next Friday.',
    consumerContact: {
      name: 'Eva Lindqvist',
      email: 'eva.lindqvist@home.example',
      phone: '030 23125777',
      street: 'Kastanienweg 77',
    },
    answers: { goldOwner: 'accept' },
  },
  {
    postcode: '10407',
    description: 'The kitchen mixer leaks at its base. Repair or replace, whichever is cheaper.',
    consumerContact: {
      name: 'Samir Haddad',
      email: 'samir.haddad@home.example',
      phone: '030 23125412',
    },
    isFromBackOffice: true,
    answers: { secondGoldOwner: 'accept' },
  },
  {
    postcode: '10999',
    description: 'Could someone descale a shower head this Sunday?',
    consumerContact: { name: 'Paul Winter', email: 'paul.winter@home.example' },
    answers: { goldOwner: 'decline', secondGoldOwner: 'decline' },
  },
  {
    postcode: '10585',
    description:
      'Our dental practice needs touchless taps in three treatment rooms. Work is possible on Wednesday afternoons.',
    consumerContact: {
      name: 'Dr. Anke Seidel',
      email: 'anke.seidel@practice.example',
      phone: '030 23125530',
      street: 'Schlossufer 5',
    },
    isFromBackOffice: true,
    answers: { secondGoldOwner: 'decline' },
  },
  {
    postcode: '10245',
    description:
      'The shower thermostat swings between hot and cold. Please call 030 23125618 after 4 pm.',
    consumerContact: {
      name: 'Jonas Petersen',
      email: 'jonas.petersen@home.example',
      phone: '030 23125618',
      street: 'Speicherstraße 31',
    },
  },
  {
    postcode: '10119',
    description:
      'Complete renovation of a 7 m² bathroom: wall-hung toilet, level shower and a double basin. We would like a visit and a quote first.',
    consumerContact: {
      name: 'Marta Kowalczyk',
      email: 'marta.kowalczyk@home.example',
      phone: '030 23125904',
      street: 'Weinbergsgasse 14',
    },
  },
];

export async function seedStep(backend, accounts) {
  const websiteApi = createApiClient(backend.apiUrl, WEBSITE_API_KEY);

  for (const { isFromBackOffice, answers = {}, ...fields } of REQUESTS) {
    const input = { country: 'DE', ...fields };
    const { id } = isFromBackOffice
      ? await accounts.administrator.api.post('/admin/customer-requests', input)
      : await websiteApi.post('/website/customer-requests', input);
    for (const [loginKey, answer] of Object.entries(answers)) {
      await accounts[loginKey].api.post(`/customer-requests/${id}/${answer}`);
      await accounts[loginKey].api.post(`/notifications/read-all?subjectId=${id}`);
    }
  }
}
