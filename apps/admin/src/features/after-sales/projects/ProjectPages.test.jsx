import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';
import { clickText, renderPage } from '../../../../test/renderPage';
import { resources as warrantyResources } from '../warranties';
import { resources } from '.';

const PROJECT = {
  id: 'p1',
  companyId: 'c1',
  companyName: 'Berger Haustechnik',
  consumerName: 'Eva Lang',
  consumerEmail: null,
  createdAt: '2027-03-01T10:00:00.000Z',
};
const RECORD = {
  ...PROJECT,
  id: 'r1',
  projectId: 'p1',
  serial: null,
  product: { name: 'Basin mixer', series: 'Lumera', finish: 'Chrome' },
  installDate: '2027-03-01',
  remainingGrantDays: 80,
};

it("lists a project's product without a serial as not extendable", async () => {
  renderPage(resources, '/projects/p1/show', {
    'GET /projects/p1': PROJECT,
    'GET /installation-records': { items: [RECORD], totalCount: 1 },
  });

  const row = (await screen.findByText('Lumera Basin mixer, Chrome')).closest('tr');

  expect(row.textContent).toMatch(/No serial number.*Not extended/);
});

it.each([
  [null, { route: 'POST /projects/p1/erase-consumer' }],
  ['eva@home.example', { route: 'POST /consumer-erasures', body: { email: 'eva@home.example' } }],
])(
  "erases a record's consumer whose e-mail address is %s",
  async (consumerEmail, expectedWrite) => {
    const page = renderPage(resources, '/installation-records/r1/show', {
      'GET /installation-records/r1': { ...RECORD, consumerEmail },
    });
    await clickText('Erase this consumer');

    expect(await page.submitForm('Erase permanently')).toMatchObject(expectedWrite);
  },
);

it('leads from a record to its extension, which shows a discarded mail as not delivered', async () => {
  renderPage([...resources, ...warrantyResources], '/installation-records/r1/show', {
    'GET /installation-records/r1': { ...RECORD, isExtended: true, warrantyId: 'w1' },
    'GET /warranty-extensions/w1': {
      ...RECORD,
      id: 'w1',
      state: 'granted',
      consumerEmail: 'eva@home.example',
      certificateUrl: '/a.pdf',
      confirmationState: 'discarded',
    },
  });

  await clickText('Open extension');

  expect(await screen.findAllByText('Discarded, not delivered')).toHaveLength(1);
});
