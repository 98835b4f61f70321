import { expect, it } from 'vitest';
import { sendRequest } from '../catalog-requests.js';
import { useTestServer } from '../../support/test-server.js';
import { importFile } from './import-requests.js';

useTestServer();

it.each(['products', 'spare-parts', 'serials'])(
  'accepts every column of the %s template',
  async (kind) => {
    const template = await sendRequest('get', `imports/${kind}/template`);

    expect(await importFile(kind, template.text)).toMatchObject({
      createdCount: 0,
      errorCount: 0,
      ignoredColumns: [],
    });
  },
);
