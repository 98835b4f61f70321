import { screen, waitFor } from '@testing-library/react-native';
import { formatPastDate } from '../../../test/dates';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import {
  addCustomerRequest,
  createAcceptedFields,
} from '../../../test/fake-api/routes/customerRequests';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { addProject, addProjectRecord, listProjects } from '../../../test/fake-api/routes/projects';
import { pressButton, pressTab, setAirplaneMode, typeText } from '../../../test/interactions';
import { openProject, openProjectList, submitForm } from '../../../test/projectInteractions';
import { renderApp, restartApp } from '../../../test/renderApp';

it("shows an owner each project's earliest deadline", async () => {
  const project = addProject();
  [10, 89, 91].forEach((dayCount) =>
    addProjectRecord(project, { installDate: formatPastDate(dayCount) }),
  );
  addProjectRecord(addProject({ consumerName: 'Eva Lang' }), { installDate: formatPastDate(90) });
  await renderApp();

  await openProjectList();

  expect(await screen.findByRole('button', { name: /^Theo Brandt/ })).toHaveTextContent(
    /3 products.*1 day left/,
  );
  expect(screen.getByRole('button', { name: /^Eva Lang/ })).toHaveTextContent(/Last day/);
});

it("shows an employee a colleague's project without warranties and deletion", async () => {
  const project = addProject();
  addProjectRecord(project);
  await renderApp({ user: addUser({ role: 'employee' }) });

  await openProject(project);

  expect(await screen.findByRole('button', { name: /^Shower/ })).toBeVisible();
  expect(screen.queryByText(/Extend|days left|Delete project/)).toBeNull();
});

it('searches the projects on the phone while offline', async () => {
  addProject();
  addProjectRecord(addProject({ consumerName: 'Jan Müller' }));
  await renderApp();
  await openProjectList();
  await screen.findByText('Theo Brandt');
  await setAirplaneMode(true);

  await typeText('Search projects', 'Muller shower');

  await waitFor(() => expect(screen.queryByText('Theo Brandt')).not.toBeOnTheScreen());
  expect(screen.getByText('Jan Müller')).toBeVisible();
});

it('opens the extendable projects from a combined reminder', async () => {
  addNotification({
    type: 'warrantyDeadlines',
    params: { recordCount: 2, lastGrantDate: '2027-03-01' },
  });
  await renderApp();

  await pressButton(/^Notifications/);
  await pressButton(/Extend 2 warranties soon/);

  expect(await screen.findByText('Nothing left to extend')).toBeVisible();
});

it('creates a project from a draft that has outlived a restart', async () => {
  await renderApp();
  await openProjectList();
  await pressButton('New project');
  await typeText('Customer’s name', 'Eva Lang');
  await restartApp();
  await openProjectList();
  await pressButton('New project');

  await submitForm({ Address: 'Lindenweg 4' }, 'Save project');

  await waitFor(() =>
    expect(listProjects()).toMatchObject([{ consumerName: 'Eva Lang', address: 'Lindenweg 4' }]),
  );
  expect(screen.getByRole('button', { name: 'Add products' })).toBeVisible();
});

it('starts a project with the contact of an accepted customer request', async () => {
  const request = addCustomerRequest(createAcceptedFields());
  await renderApp();
  await pressTab('Program');
  await pressButton(/Customer requests/);
  await pressTab('Accepted');
  await pressButton('Eva Lindqvist');

  await pressButton('Start project');
  await pressButton('Save project');

  await waitFor(() => expect(listProjects()).toHaveLength(1));
  expect(listProjects()[0]).toMatchObject({
    customerRequestId: request.id,
    consumerName: 'Eva Lindqvist',
    consumerEmail: 'eva@home.example',
    address: 'Kastanienallee 77, 10435',
    note: '+49 30 23125777\nThe shower mixer drips.',
  });
});

it('says so when a colleague has deleted the project', async () => {
  const project = addProject();
  fakeApi.refuseNextRequest('GET /projects/{id}', 404, { code: 'NOT_FOUND' });
  await renderApp();

  await openProject(project);

  expect(await screen.findByText('This is no longer available.')).toBeVisible();
});

describe('offline', () => {
  let project;

  beforeEach(async () => {
    project = addProject();
    await renderApp();
    await openProject(project);
    await setAirplaneMode(true);
  });

  async function editNote() {
    await pressButton('Edit project');
    await submitForm({ Note: 'Key at the bakery' }, 'Save project');
    await screen.findByText('Saved on this phone');
  }

  it("edits a note without undoing a colleague's correction", async () => {
    await editNote();
    project.consumerName = 'Thea Brandt';

    await setAirplaneMode(false);

    await waitFor(() => expect(screen.queryByText('Saved on this phone')).not.toBeOnTheScreen());
    expect(await screen.findByRole('heading', { name: 'Thea Brandt' })).toBeVisible();
    expect(project).toMatchObject({ consumerName: 'Thea Brandt', note: 'Key at the bakery' });
  });

  it('reports an edit of a project that was deleted meanwhile, from Home', async () => {
    await editNote();
    project.isDeleted = true;
    await restartApp();

    await setAirplaneMode(false);
    await pressButton(/1 change was not saved/);

    expect(await screen.findByText('The project was deleted in the meantime.')).toBeVisible();
    expect(screen.getByText('Key at the bakery')).toBeVisible();
  });

  it('hides a deleted project at once, and deletes it on reconnect', async () => {
    await pressButton('Delete project');
    await pressButton('Delete');
    await screen.findByText('No projects yet');

    await setAirplaneMode(false);

    await waitFor(() => expect(listProjects()).toEqual([]));
  });
});
