import { subDays } from 'date-fns';
import { PRODUCT_LINES } from '../questionnaires/productLines.js';
import { QUIZZES } from '../questionnaires/quizzes.js';
import { SURVEYS } from '../questionnaires/surveys.js';

// The answers of each test login, by the key of the quiz or survey.
const ANSWERS = {
  thermostats: { secondGoldOwner: [1, 0, 2, 2, 3], germanEmployee: [1, 0, 3, 2, 3] },
  hygiene: { silverOwner: [1, 1, 1, 2], secondGoldOwner: [1, 2, 0, 0] },
  cisterns: { goldOwner: [0, 1, 2, 1], secondGoldOwner: [0, 1, 2, 0], employee: [1, 2, 2, 1] },
  mixers: {
    silverOwner: [1, 0, 0, 1],
    goldOwner: [1, 2, 0, 1],
    secondGoldOwner: [1, 2, 0, 1],
    employee: [1, 2, 1, 1],
    germanEmployee: [0, 1, 0, 1],
  },
  drainage: { goldOwner: [1, 0, 2], germanEmployee: [0, 0, 2] },
  spareParts: {
    silverOwner: [1, 4, 3, 'Seal kits for older cisterns are often out of stock.'],
    goldOwner: [0, 5, 4, 'Delivery straight to the site before 8 a.m.'],
    secondGoldOwner: [1, 4, 4, ''],
    employee: [0, 3, 5, 'Print the part number on the cartridge itself.'],
  },
};

async function seedQuestionnaires(accounts, resource, questionnaires) {
  for (const [key, { ageDays, ...fields }] of Object.entries(questionnaires)) {
    const { id } = await accounts.administrator.api.post(`/admin/${resource}`, {
      ...fields,
      publishedAt: subDays(new Date(), ageDays),
    });
    for (const [loginKey, answers] of Object.entries(ANSWERS[key] ?? {})) {
      await accounts[loginKey].api.post(`/${resource}/${id}/attempts`, { answers });
    }
  }
}

export async function seedStep(backend, accounts) {
  for (const productLine of PRODUCT_LINES) {
    await accounts.administrator.api.post('/admin/product-lines', productLine);
  }
  await seedQuestionnaires(accounts, 'quizzes', QUIZZES);
  await seedQuestionnaires(accounts, 'surveys', SURVEYS);
}
