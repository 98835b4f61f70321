import { expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import { createClient, useTestServer } from '../../support/test-server.js';

const SETTINGS = {
  servicePhone: '+49 30 23125000',
  appDownloadUrl: 'https://manufacturer.example/app',
  privacyNoticeUrl: 'https://manufacturer.example/privacy',
  termsUrl: 'https://manufacturer.example/terms',
  imprintUrl: 'http://manufacturer.example/imprint',
};

useTestServer();

async function saveSettings(changes) {
  return createClient(await createAdministrator())
    .put('/admin/program-settings')
    .send({ ...SETTINGS, ...changes });
}

it('serves the saved settings without sign-in', async () => {
  await saveSettings();

  expect((await createClient().get('/program-settings')).body).toEqual({
    ...SETTINGS,
    manufacturerName: 'Test Manufacturer',
  });
});

it('clears a blank, null or missing setting', async () => {
  await saveSettings();

  const { body } = await saveSettings({ servicePhone: ' ', termsUrl: null, imprintUrl: undefined });

  expect(body).toMatchObject({ ...SETTINGS, servicePhone: null, termsUrl: null, imprintUrl: null });
});

it.each([
  ['servicePhone', '0049 30 / 231 25-000'],
  ['servicePhone', '+49 (0)30 23125000'],
  ['termsUrl', ' HTTPS://Manufacturer.example/terms '],
])('normalizes the %s %j', async (fieldName, value) => {
  expect((await saveSettings({ [fieldName]: value })).body).toMatchObject(SETTINGS);
});

it.each([
  ['servicePhone', '030 23125000'],
  ['appDownloadUrl', 'market://details?id=app'],
  ['privacyNoticeUrl', 'javascript:alert(1)'],
  ['termsUrl', 'manufacturer.example/terms'],
  ['imprintUrl', 'file:///imprint.html'],
])('refuses the %s %j', async (fieldName, value) => {
  const { body } = await saveSettings({ [fieldName]: value });

  expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
});
