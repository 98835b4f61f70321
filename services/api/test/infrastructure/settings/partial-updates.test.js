import { expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import { createClient, useTestServer } from '../../support/test-server.js';

useTestServer();

it.each([
  [
    'program-settings',
    { termsUrl: 'https://a.example/terms' },
    { imprintUrl: 'https://a.example/imprint' },
  ],
  ['status-thresholds', { silverMinPoints: 900 }, { goldMinPoints: 4000 }],
])(
  'PATCH /admin/%s keeps the fields that it does not send',
  async (path, earlierChanges, changes) => {
    const client = createClient(await createAdministrator());
    await client.patch(`/admin/${path}`).send(earlierChanges);

    const response = await client.patch(`/admin/${path}`).send(changes);

    expect(response.body).toMatchObject({ ...earlierChanges, ...changes });
  },
);
