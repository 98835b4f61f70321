import { test } from '../../e2e/support/fixtures.js';
import {
  addProducts,
  fetchProjects,
  openProject,
  openProjectList,
  saveProjectForm,
} from '../../e2e/support/projects.js';
import { registerSilverOwner } from '../../e2e/support/warranties.js';
import { createEan, createSerial } from '../seed/catalog/identifiers.js';
import { seedProject } from '../seed/seedProject.js';
import { NOTICE_SERIALS } from '../seed/steps/85-safety-notices.js';
import { capturePage, captureScreen } from './captureScreen.js';

const LONG_NAME = 'Wohnungseigentümergemeinschaft Am Spreebogen 12–14';

test('back-office projects', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Projects');
  await backOffice.getText('Café Morgenrot').waitFor();
  await capturePage(backOffice, 'projects');

  await backOffice.getText('Ingrid Albrecht').click();
  await backOffice.getText('No serial number').waitFor();
  await capturePage(backOffice, 'project');

  await backOffice.getText('No serial number').click();
  await backOffice.getLink('Open project').waitFor();
  await capturePage(backOffice, 'record');
});

test("an owner's projects and their warranties", async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await openProjectList(phone);
  await phone.getButton(/^Jonas Petersen/).waitFor();
  await captureScreen(phone, 'projects');

  await phone.getButton(/^Ingrid Albrecht/).click();
  await captureScreen(phone, 'project', { height: 1300 });

  await phone.getButton('Extend 4 warranties').click();
  await captureScreen(phone, 'project-warranties');

  await phone.getButton('Extend now').click();
  await phone.getButton('Done').waitFor();
  await captureScreen(phone, 'project-warranties-granted');
});

test('a new project', async ({ backend, openPhone }) => {
  await backend.administrator.api.post('/admin/products', {
    materialNumber: '49999900',
    name: 'Einhand-Waschtischbatterie mit Zugstangen-Ablaufgarnitur und Temperaturbegrenzer, DN 15',
    series: 'Lumera Professional',
    finish: 'Edelstahl gebürstet / Schwarz matt',
  });
  const phone = await openPhone(backend.accounts.employee);
  await openProjectList(phone);
  await phone.getButton('New project').click();
  await captureScreen(phone, 'project-form');

  await saveProjectForm(phone, { 'Customer’s name': LONG_NAME, Address: 'Uferweg 12, Berlin' });
  await captureScreen(phone, 'project-empty');

  await phone.getButton('Add products').click();
  await captureScreen(phone, 'project-scan-empty');

  for (const code of [createSerial('44110300', 5), '49999900', createEan('41010100')]) {
    await phone.scanCode(code);
  }
  await phone.getText('3 added').waitFor();
  await captureScreen(phone, 'project-scan');

  await phone.scanCode(NOTICE_SERIALS.first);
  await phone.getButton('Record anyway').waitFor();
  await captureScreen(phone, 'project-scan-duplicate');

  await phone.getButton('Record anyway').click();
  await phone.getButton('Done').click();
  await phone.getButton(new RegExp(NOTICE_SERIALS.first)).click();
  await captureScreen(phone, 'record', { height: 1100 });

  await phone.restartApp();
  await phone.getTab('Scan').click();
  await phone.scanCode(createSerial('41010100', 5));
  await phone.getButton(/^Add to project/).waitFor();
  await captureScreen(phone, 'product-add-to-project');

  await phone.getButton(/^Add .* to parts list/).click();
  await phone.getButton('Move').click();
  await captureScreen(phone, 'project-choice');

  await phone.getButton(new RegExp(`^${LONG_NAME}`)).click();
  await captureScreen(phone, 'project-part-added');

  await phone.getButton(/on your parts list/).click();
  await phone.getField(/^Quantity of/).fill('1,5');
  await captureScreen(phone, 'project-parts-list');
});

test('project of a Bronze company', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openProject(phone, 'Deniz Aksoy');
  await phone.getButton(/Silver/).waitFor();
  await captureScreen(phone, 'project-locked');
});

test('offline and rejected changes', async ({ backend, openPhone }) => {
  const owner = await registerSilverOwner(backend);
  const phone = await openPhone(owner);
  await openProjectList(phone);
  await phone.getText('No projects yet').waitFor();
  await captureScreen(phone, 'projects-empty');

  await seedProject(owner, { consumerName: 'Ute Vogel', ageDays: 0, serials: [] });
  await phone.restartApp();
  await openProject(phone, 'Ute Vogel');
  await phone.setAirplaneMode(true);
  await addProducts(phone, [createSerial('44110300', 4)]);
  await owner.api.delete(`/projects/${(await fetchProjects(owner))[0].id}`);
  await phone.pressBack();
  await phone.getButton('New project').click();
  await saveProjectForm(phone, { 'Customer’s name': LONG_NAME });
  await addProducts(phone, ['AQ0000000000']);
  await captureScreen(phone, 'project-pending');

  await phone.pressBack();
  await phone.setAirplaneMode(false);
  await phone.getText('Needs correcting').waitFor();
  await captureScreen(phone, 'projects-rejected');

  await phone.getButton(/Needs correcting/).click();
  await phone.getButton(/AQ0000000000/).click();
  await captureScreen(phone, 'record-rejected');

  await phone.getButton('Correct record').click();
  await captureScreen(phone, 'record-form');
});
