import { openCertificationList, openProductLine } from '../../e2e/support/certifications.js';
import { test } from '../../e2e/support/fixtures.js';
import { createCertification } from '../seed/certifications/createCertification.js';
import { registerOwner } from '../stack/accounts.js';
import { capturePage, captureScreen } from './captureScreen.js';

// The product line that shows each phase, by test login.
const PHASES = {
  silverOwner: {
    'quiz-required': 'Thermostats and showers',
    approved: 'Basin and kitchen mixers',
    expired: 'Ceramics',
  },
  goldOwner: { applied: 'Concealed cisterns' },
  employee: { eligible: 'Basin and kitchen mixers', rejected: 'Ceramics' },
};

for (const [index, [loginKey, phases]] of Object.entries(PHASES).entries()) {
  test(`certifications of ${loginKey}`, async ({ backend, openPhone }) => {
    const phone = await openPhone(backend.accounts[loginKey]);
    await openCertificationList(phone);
    await phone.getButton(/Ceramics/).waitFor();
    await captureScreen(phone, `certification-list-${index + 1}`);

    for (const [phase, productLine] of Object.entries(phases)) {
      await openProductLine(phone, productLine);
      await captureScreen(phone, `certification-${phase}`);
      await phone.pressBack();
    }
  });
}

test('renewing a certification', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend, { name: 'Maximiliane Schulze-Hohenstein' });
  await createCertification(backend, backend.administrator, owner, {
    productLine: 'Ceramics',
    decision: { state: 'approved' },
    ageDays: 700,
  });
  const phone = await openPhone(owner);
  await openCertificationList(phone);
  await openProductLine(phone, 'Ceramics');
  await captureScreen(phone, 'certification-renewable');

  await phone.getButton('Apply for renewal').click();
  await phone.getText('Renewal in review').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'certification-renewal-offline');

  await phone.pressBack();
  await captureScreen(phone, 'certification-list-offline');
});

test('back-office certifications', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Certifications');
  await capturePage(backOffice, 'certification-list');

  await backOffice.getByRole('cell', /Markus Vogel/).click();
  await capturePage(backOffice, 'certification-applied');

  await backOffice.getButton('Reject').click();
  await capturePage(backOffice, 'certification-rejection');

  await backOffice.getButton('Back').click();
  await backOffice.getByRole('cell', 'Approved').click();
  await capturePage(backOffice, 'certification-approved');

  await backOffice.openMenuItem('Certifications');
  await backOffice.selectOption('State', 'Clear value');
  await backOffice.getRow('Rejected').waitFor();
  await capturePage(backOffice, 'certification-list-all');

  await backOffice.getRow('Rejected').click();
  await capturePage(backOffice, 'certification-rejected');
});
