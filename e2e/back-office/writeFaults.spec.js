import { randomUUID } from 'node:crypto';
import { generateEmailAddress, registerOwner } from '../../dev/stack/accounts.js';
import { createFormData } from '../../dev/stack/apiClient.js';
import { expect, test } from '../support/fixtures.js';

const UNREACHABLE_MESSAGE = 'The server cannot be reached';

function createReward({ administrator }, title) {
  return administrator.api.post('/admin/rewards', { title, costPoints: 100, minStatus: 'Bronze' });
}

/**
 * One write per shared component. `fillForm(backOffice, backend, text)` prepares it with the unique
 * `text`. `countSql` counts, for that text, how often the server has applied it.
 */
const WRITES = [
  {
    name: 'creating a record',
    buttonLabels: ['Save'],
    successMessage: /^Saved$/,
    countSql: 'SELECT count(*) FROM rewards WHERE title = $1',
    async fillForm(backOffice, backend, text) {
      await backOffice.openPath('/rewards/create');
      await backOffice.getField('Title').fill(text);
      await backOffice.getField('Cost in points').fill('100');
    },
  },
  {
    name: 'editing a record',
    buttonLabels: ['Save'],
    successMessage: /^Saved$/,
    countSql:
      'SELECT count(*) FROM audit_entries JOIN rewards ON title = subject_name WHERE title = $1',
    async fillForm(backOffice, backend, text) {
      await backOffice.openPath(`/rewards/${(await createReward(backend, 'Tool bag')).id}`);
      await backOffice.getField('Title').fill(text);
    },
  },
  {
    name: 'deleting a record',
    buttonLabels: ['Delete', 'Confirm'],
    successMessage: /^Deleted$/,
    countSql: 'SELECT 1 - count(*) AS count FROM rewards WHERE title = $1',
    async fillForm(backOffice, backend, text) {
      await backOffice.openPath(`/rewards/${(await createReward(backend, text)).id}`);
    },
  },
  {
    name: 'confirming an action',
    buttonLabels: ['Adjust points'],
    successMessage: /^Points adjusted/,
    countSql: 'SELECT count(*) FROM points_entries WHERE description = $1',
    async fillForm(backOffice, backend, text) {
      await backOffice.openPath(`/companies/${(await registerOwner(backend)).companyId}/show`);
      await backOffice.getButton('Adjust points').click();
      await backOffice.getField('Points to add').fill('40');
      await backOffice.getField('Reason').fill(text);
    },
  },
  {
    name: 'replying to a ticket',
    buttonLabels: ['Send reply'],
    successMessage: /^Reply sent$/,
    countSql: 'SELECT count(*) FROM ticket_messages WHERE text = $1',
    async fillForm(backOffice, backend, text) {
      const { api } = await registerOwner(backend);
      const ticket = await api.post(
        '/tickets',
        createFormData({ topic: 'other', text: 'Which seal fits?' }),
      );
      await backOffice.openPath(`/tickets/${ticket.id}/show`);
      await backOffice.getField('Reply').fill(text);
    },
  },
];

for (const { name, buttonLabels, successMessage, countSql, fillForm } of WRITES) {
  test.describe(name, () => {
    let administrator;
    let backOffice;
    let text;

    async function submitForm() {
      for (const label of buttonLabels) {
        await backOffice.getButton(label).click();
      }
    }

    async function countWrites() {
      const [{ count }] = await backOffice.backend.queryRows(countSql, [text]);
      return Number(count);
    }

    test.beforeEach(async ({ backend, openBackOffice }) => {
      administrator = await backend.administrator.api.post('/admin/administrators', {
        name: 'Ole Brandt',
        email: generateEmailAddress(),
      });
      backOffice = await openBackOffice(administrator);
      text = randomUUID();
      await fillForm(backOffice, backend, text);
      await backOffice.getButton(buttonLabels[0]).waitFor();
    });

    test('is applied once if it is repeated after a lost response', async () => {
      await backOffice.dropNextWriteResponse();
      await submitForm();
      await backOffice.getText(UNREACHABLE_MESSAGE).waitFor();

      await submitForm();

      await expect(backOffice.getText(successMessage)).toBeVisible();
      expect(await countWrites()).toBe(1);
    });

    test('keeps its input through an expired session', async ({ backend }) => {
      await backOffice.interceptNextWrite(async (route) => {
        await backend.queryRows('DELETE FROM administrator_sessions WHERE administrator_id = $1', [
          administrator.id,
        ]);
        await route.continue();
      });
      await submitForm();
      await backOffice.getText('Your session has ended').waitFor();
      await backOffice.submitMailedCode(administrator);

      await submitForm();

      await expect(backOffice.getText(successMessage)).toBeVisible();
      expect(await countWrites()).toBe(1);
    });

    test('fails at once without a network, and does not run after a reconnect', async () => {
      const context = backOffice.page.context();
      await context.setOffline(true);
      await submitForm();
      await backOffice.getText(UNREACHABLE_MESSAGE).waitFor();

      await context.setOffline(false);
      // A paused write would be sent before this request.
      await backOffice.page.evaluate(() => fetch('/health'));

      await expect(backOffice.getText(successMessage)).toBeHidden();
      expect(await countWrites()).toBe(0);
    });
  });
}
