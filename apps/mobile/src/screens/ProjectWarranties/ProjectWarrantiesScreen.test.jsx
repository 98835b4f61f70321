import { screen } from '@testing-library/react-native';
import { formatPastDate } from '../../../test/dates';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { getCompany } from '../../../test/fake-api/routes/company';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { addProject, addProjectRecord } from '../../../test/fake-api/routes/projects';
import { addSafetyNotice } from '../../../test/fake-api/routes/safetyNotices';
import { addWarranty } from '../../../test/fake-api/routes/warranties';
import { pressButton, pressElement } from '../../../test/interactions';
import { openProject, submitForm } from '../../../test/projectInteractions';
import { renderApp } from '../../../test/renderApp';

const GRANT_ROUTE = 'POST /projects/{id}/warranty-extensions';

let product;
let project;
let record;

beforeEach(() => {
  Object.assign(getCompany(), { points: 1000, status: 'Silver' });
  product = addProduct({ name: 'Thermostat' });
  project = addProject();
  record = addProjectRecord(project, {
    serial: addSerial(product, 'AB123456', '2025-03-15').serial,
  });
  addProjectRecord(project);
});

async function renderGrantForm() {
  await renderApp();
  await openProject(project);
  await pressButton('Extend 2 warranties');
}

it('extends only the selected records', async () => {
  await renderGrantForm();
  await pressElement('checkbox', /^Shower/);

  await pressButton('Extend now');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Extended' })).toHaveTextContent(/Thermostat/);
  expect(fakeApi.listRequests(GRANT_ROUTE).map(({ body }) => body)).toEqual([
    { recordIds: [record.id] },
  ]);
});

it('asks for the e-mail address of a project that has none', async () => {
  project.consumerEmail = null;
  await renderGrantForm();

  await submitForm({ 'Customer’s e-mail address': 'brandt@home.example' }, 'Extend now');

  expect(await screen.findByText(/certificates to brandt@home.example/)).toBeVisible();
});

it('shows the granted warranties after a lost response', async () => {
  fakeApi.dropNextResponse(GRANT_ROUTE);
  await renderGrantForm();

  await pressButton('Extend now');

  expect(await screen.findByText('2 warranties extended')).toBeVisible();
});

it('does not grant more than the remaining allowance', async () => {
  Array.from({ length: 9 }, () => addWarranty());

  await renderGrantForm();

  expect(await screen.findByText(/Select at most 1/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Extend now' })).toBeDisabled();
});

it('does not grant while a corrected name is unsent', async () => {
  fakeApi.refuseNextRequest('PATCH /projects/{id}', 503, { code: 'SERVICE_UNAVAILABLE' });
  await renderApp();
  await openProject(project);
  await pressButton('Edit project');
  await submitForm({ 'Customer’s name': 'Thea Brandt' }, 'Save project');

  await pressButton('Extend 2 warranties');

  expect(await screen.findByRole('button', { name: 'Extend now' })).toBeDisabled();
});

it('shows the safety notice of a unit before the grant', async () => {
  addSafetyNotice(product);

  await renderGrantForm();

  expect(await screen.findByText('Safety notice: Risk of scalding')).toBeVisible();
});

describe('a record that its reminder opens', () => {
  async function renderRecord() {
    addNotification({
      type: 'warrantyDeadline',
      subjectId: record.id,
      params: { serial: record.serial, lastGrantDate: '2027-03-01' },
    });
    await renderApp();
    await pressButton(/^Notifications/);
    await pressButton(/Extend a warranty soon/);
  }

  it('shows its safety notice, also if its project is not on the phone', async () => {
    addSafetyNotice(product);
    fakeApi.refuseNextRequest('GET /projects', 503, { code: 'SERVICE_UNAVAILABLE' });

    await renderRecord();

    expect(await screen.findByText('Serial AB123456 is affected')).toBeVisible();
  });

  it('leads to its extension', async () => {
    addWarranty({ serial: record.serial, confirmationState: 'discarded' });
    await renderRecord();

    await pressButton(/Warranty extended/);

    expect(await screen.findByText('E-mail not delivered')).toBeVisible();
  });

  it.each([
    ['at Bronze', () => Object.assign(getCompany(), { points: 400, status: 'Bronze' }), /600/],
    [
      'after 90 days',
      () => Object.assign(record, { installDate: formatPastDate(91) }),
      /warranty ended on/,
    ],
    [
      'without a serial',
      () => Object.assign(record, { serial: null, materialNumber: product.materialNumber }),
      /Add the serial number/,
    ],
  ])('offers no extension %s', async (description, changeFixtures, expectedText) => {
    changeFixtures();

    await renderRecord();

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Extend warranty' })).toBeNull();
  });
});
