import { screen, waitFor } from '@testing-library/react-native';
import { formatPastDate } from '../../../test/dates';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { addInstallationRecord } from '../../../test/fake-api/routes/installationRecords';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { addWarranty } from '../../../test/fake-api/routes/warranties';
import { openRecordList } from '../../../test/installationRecordInteractions';
import { pressButton, setAirplaneMode, typeText } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderRecordList(role = 'owner') {
  await renderApp({ user: addUser({ role }) });
  await openRecordList();
}

function addExtendedRecord() {
  const { serial } = addWarranty({ serial: 'SN000002' });
  addInstallationRecord({ serial, consumerName: 'Eva Lang', consumerEmail: null });
}

it.each([
  [0, '90 days left'],
  [89, '1 day left'],
  [90, 'Last day'],
])('shows an owner a record of day %i as "%s"', async (dayCount, expectedText) => {
  addInstallationRecord({ installDate: formatPastDate(dayCount) });

  await renderRecordList();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['owner', 91],
  ['employee', 10],
])('shows an %s no deadline on day %i', async (role, dayCount) => {
  addInstallationRecord({ installDate: formatPastDate(dayCount) });

  await renderRecordList(role);

  expect(await screen.findByRole('button', { name: /Theo Brandt/ })).not.toHaveTextContent(/day/);
});

it('marks a record whose warranty is extended', async () => {
  addExtendedRecord();

  await renderRecordList();

  expect(await screen.findByText('Extended')).toBeVisible();
});

it.each([
  ['online', false],
  ['offline', true],
])('searches %s', async (description, isOffline) => {
  addInstallationRecord();
  addExtendedRecord();
  await renderRecordList();
  await screen.findByText('Theo Brandt');
  await setAirplaneMode(isOffline);

  await typeText('Search records', 'Lang');

  await waitFor(() => expect(screen.queryByText('Theo Brandt')).not.toBeOnTheScreen());
  expect(screen.getByText('Eva Lang')).toBeVisible();
});

it('loads again after a failure', async () => {
  fakeApi.refuseNextRequest('GET /installation-records', 503, { code: 'SERVICE_UNAVAILABLE' });
  await renderRecordList();

  await pressButton('Retry');

  expect(await screen.findByText('No installations yet')).toBeVisible();
});

it('opens the extendable records from a combined reminder', async () => {
  addInstallationRecord();
  addExtendedRecord();
  addNotification({
    type: 'warrantyDeadlines',
    params: { recordCount: 2, lastGrantDate: '2027-03-01' },
  });
  await renderApp();

  await pressButton(/^Notifications/);
  await pressButton(/Extend 2 warranties soon/);

  expect(await screen.findByText('Theo Brandt')).toBeVisible();
  expect(screen.queryByText('Eva Lang')).toBeNull();
});
