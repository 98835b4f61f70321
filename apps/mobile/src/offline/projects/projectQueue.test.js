import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser, createToken } from '../../../test/fake-api/routes/auth';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { addProject, addProjectRecord, listProjects } from '../../../test/fake-api/routes/projects';
import { testDevice } from '../../../test/testDevice';
import { startSession } from '../../auth/sessionStore';
import { restorePersistentStores } from '../persistentStore';
import { enqueueAsNewProject, enqueueChange, enqueueDeletion, projectQueue } from './projectQueue';

const CREATE_PROJECT = 'POST /projects';
const UPDATE_PROJECT = 'PATCH /projects/{id}';
const CREATE_RECORD = 'POST /installation-records';
const RECORD_FIELDS = { serial: 'AB123456', installDate: '2026-06-01' };

let user;
let projectId;
let recordId;

beforeEach(() => {
  user = addUser();
  projectId = randomUUID();
  recordId = randomUUID();
  addSerial(addProduct(), RECORD_FIELDS.serial);
});

afterEach(() => {
  onlineManager.setOnline(true);
});

async function startOffline() {
  await restorePersistentStores(testDevice.fileSystem);
  startSession({ token: createToken(user), user });
  onlineManager.setOnline(false);
}

function synchronizeQueue() {
  onlineManager.setOnline(true);
  return projectQueue.synchronizeItems();
}

function listQueuedChanges() {
  return projectQueue.getItems(user.id);
}

function changeProject(type, fields) {
  enqueueChange(user, { type, projectId, consumerName: 'Eva Lang', fields });
}

function addRecord(id = recordId) {
  enqueueChange(user, {
    type: 'createRecord',
    projectId,
    recordId: id,
    consumerName: 'Eva Lang',
    fields: RECORD_FIELDS,
  });
}

describe('a new project with a record', () => {
  beforeEach(async () => {
    await startOffline();
    changeProject('createProject', { consumerName: 'Eva Lang', consumerEmail: 'eva@home.example' });
    addRecord();
  });

  it.each([
    [CREATE_PROJECT, 429, 'DAILY_LIMIT_REACHED'],
    [CREATE_RECORD, 429, 'DAILY_LIMIT_REACHED'],
    [CREATE_RECORD, 429, 'RATE_LIMITED'],
    [CREATE_PROJECT, 500, 'INTERNAL_ERROR'],
    [CREATE_RECORD, 503, 'SERVICE_UNAVAILABLE'],
  ])('arrives in the next run after %s answers %i %s', async (route, status, code) => {
    fakeApi.refuseNextRequest(route, status, { code });
    await synchronizeQueue();

    await synchronizeQueue();

    expect(fakeApi.listRequests(route)).toHaveLength(2);
    expect(listProjects()).toMatchObject([{ records: [RECORD_FIELDS] }]);
  });

  it('gets an edit that follows a lost response', async () => {
    fakeApi.dropNextResponse(CREATE_PROJECT);
    await synchronizeQueue();

    changeProject('updateProject', { consumerName: 'Eva Lange' });
    await synchronizeQueue();

    expect(listProjects()).toMatchObject([{ consumerName: 'Eva Lange', records: [RECORD_FIELDS] }]);
  });

  it('is deleted while its creation is in flight', async () => {
    const releaseResponse = fakeApi.delayNextResponse(CREATE_PROJECT);
    const synchronization = synchronizeQueue();
    await waitFor(() => expect(listProjects()).toHaveLength(1));

    enqueueDeletion(user, { type: 'deleteProject', projectId });
    releaseResponse();
    await synchronization;

    expect([listProjects(), listQueuedChanges()]).toEqual([[], []]);
  });

  it('arrives with its record once a rejected e-mail address is corrected', async () => {
    fakeApi.refuseNextRequest(CREATE_PROJECT, 400, {
      code: 'VALIDATION_FAILED',
      fieldErrors: { consumerEmail: 'Invalid' },
    });
    await synchronizeQueue();
    const errorCodes = listQueuedChanges().map((change) => change.errorCode);

    changeProject('updateProject', { consumerEmail: 'lang@home.example' });
    await synchronizeQueue();

    expect(errorCodes).toEqual(['INVALID_CONSUMER_EMAIL', undefined]);
    expect(fakeApi.listRequests(CREATE_PROJECT)[1].body.consumerEmail).toBe('lang@home.example');
    expect(listProjects()).toMatchObject([{ records: [RECORD_FIELDS] }]);
  });

  it.each([
    [
      400,
      { code: 'VALIDATION_FAILED', fieldErrors: { installDate: 'Invalid' } },
      'INVALID_INSTALL_DATE',
    ],
    [404, { code: 'SERIAL_NOT_FOUND' }, 'SERIAL_NOT_FOUND'],
    [500, { code: 'INTERNAL_ERROR' }, undefined],
  ])('keeps a record after a %i, and sends the next', async (status, body, expectedErrorCode) => {
    const nextRecordId = randomUUID();
    addRecord(nextRecordId);
    await projectQueue.activeRun;
    fakeApi.refuseNextRequest(CREATE_RECORD, status, body);

    await synchronizeQueue();

    expect(listProjects()).toMatchObject([{ records: [{ id: nextRecordId }] }]);
    expect(listQueuedChanges().map((change) => [change.recordId, change.errorCode])).toEqual([
      [recordId, expectedErrorCode],
    ]);
  });

  it('drops a record whose serial a colleague has added to the same project', async () => {
    fakeApi.refuseNextRequest(CREATE_RECORD, 409, { code: 'SERIAL_ALREADY_RECORDED', projectId });

    await synchronizeQueue();

    expect(listQueuedChanges()).toEqual([]);
  });

  it("is withheld from the account's next company", async () => {
    startSession({ token: createToken(user), user: { ...user, companyId: randomUUID() } });

    await synchronizeQueue();

    expect(listProjects()).toEqual([]);
    expect(listQueuedChanges()).toMatchObject([
      { errorCode: 'COMPANY_CHANGED' },
      { errorCode: 'COMPANY_CHANGED' },
    ]);
  });
});

describe('an edit of a stored project', () => {
  let project;

  beforeEach(async () => {
    await startOffline();
    project = addProject({ id: projectId });
    changeProject('updateProject', { note: 'Key at the bakery' });
    await projectQueue.activeRun;
  });

  it("does not undo a colleague's later edit when its response is lost", async () => {
    fakeApi.dropNextResponse(UPDATE_PROJECT);
    await synchronizeQueue();
    project.note = 'Key at the kiosk';

    await synchronizeQueue();

    expect([project.note, listQueuedChanges()]).toEqual(['Key at the kiosk', []]);
  });

  it("is reported without the consumer's data after an erasure", async () => {
    fakeApi.refuseNextRequest(UPDATE_PROJECT, 409, { code: 'CONSUMER_ERASED' });

    await synchronizeQueue();

    expect(listQueuedChanges()).toMatchObject([{ errorCode: 'CONSUMER_ERASED' }]);
    expect(JSON.stringify(listQueuedChanges())).not.toMatch(/Eva|bakery/);
  });

  it('can be saved as a new project, with its records, after a deletion', async () => {
    addRecord();
    project.isDeleted = true;
    await synchronizeQueue();

    enqueueAsNewProject(user, listQueuedChanges());
    await synchronizeQueue();

    expect(listProjects()).toMatchObject([
      { consumerName: 'Eva Lang', note: 'Key at the bakery', records: [RECORD_FIELDS] },
    ]);
  });
});

describe('the record queue of version 1.0', () => {
  async function migrateAndSend(...entries) {
    const items = entries.map(([operation, fields]) => ({
      id: randomUUID(),
      operation,
      record: {
        id: randomUUID(),
        companyId: user.companyId,
        consumerName: 'Eva Lang',
        consumerEmail: '',
        note: '',
        ...RECORD_FIELDS,
        ...fields,
      },
      // The new server rejects the old request.
      errorCode: 'VALIDATION_FAILED',
    }));
    await AsyncStorage.setItem(
      'fitterly.installationRecordQueue',
      JSON.stringify({ version: 1, state: { itemsByAccount: { [user.id]: items } } }),
    );
    await startOffline();
    await synchronizeQueue();
  }

  it('becomes one project for each consumer', async () => {
    await migrateAndSend(
      ['create', { note: 'Kitchen' }],
      ['create', { consumerName: 'Jan Roth' }],
      ['create', { id: recordId, note: 'Guest WC' }],
    );

    expect(listProjects()).toMatchObject([
      {
        consumerName: 'Eva Lang',
        note: 'Kitchen\nGuest WC',
        records: [RECORD_FIELDS, { id: recordId }],
      },
      { consumerName: 'Jan Roth', records: [RECORD_FIELDS] },
    ]);
    expect(listQueuedChanges()).toEqual([]);
  });

  it.each([
    [
      'create',
      { consumerName: 'Theo Brandt', note: 'Cellar\nAttic', records: [{ serial: 'SN100001' }] },
    ],
    ['replace', { consumerName: 'Eva Lang', note: 'Attic', records: [RECORD_FIELDS] }],
    ['delete', { consumerName: 'Theo Brandt', records: [] }],
  ])(
    "applies %s to the server's project of a record that had arrived",
    async (operation, expectedProject) => {
      const { id } = addProjectRecord(addProject({ note: 'Cellar' }));

      await migrateAndSend([operation, { id, note: 'Attic' }]);

      expect(listProjects()).toMatchObject([expectedProject]);
      expect(listQueuedChanges()).toEqual([]);
    },
  );

  it('creates a corrected record whose first version never arrived', async () => {
    await migrateAndSend(['replace', { id: recordId }]);

    expect(listProjects()).toMatchObject([
      { consumerName: 'Eva Lang', records: [{ id: recordId }] },
    ]);
  });
});
