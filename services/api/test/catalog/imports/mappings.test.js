import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { testServer, useTestServer } from '../../support/test-server.js';
import { sendRequest } from '../catalog-requests.js';
import { getProduct, importFile, uploadFile, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();
beforeEach(() => testServer.database.executeStatement('DELETE FROM import_mappings'));

const FILE = ['sku,title,collection,finish_id,price', '815,Mixer<br />Size M,No series,2,19'];
const COLUMNS = [
  { header: 'sku', field: 'materialNumber' },
  { header: 'title', field: 'name' },
  { header: 'collection', field: 'series', valueMap: { 'No series': '' } },
  { header: 'finish_id', field: 'finish', valueMap: { 2: 'Chrome' } },
];

async function createMapping(fields) {
  const body = { name: 'PIM', kind: 'products', columns: COLUMNS, identifierLength: 4, ...fields };
  return (await sendRequest('post', 'import-mappings', body)).body;
}

function readSample(content, query = { kind: 'products' }) {
  return uploadFile('import-file-previews', content, query);
}

describe('an import with a mapping', () => {
  it('stores labels, padded numbers and plain names', async () => {
    const { id: mappingId } = await createMapping();

    const result = await importFile('products', FILE, { mappingId });

    expect(result).toMatchObject({ createdCount: 1, ignoredColumns: ['price'], warnings: [] });
    expect(await getProduct('0815')).toMatchObject({
      name: 'Mixer Size M',
      series: null,
      finish: 'Chrome',
    });
  });

  it('removes a stored value that is mapped to nothing', async () => {
    await importFile('products', ['materialNumber,name,series', '0815,Mixer,No series']);

    await importFile('products', FILE, { mappingId: (await createMapping()).id });

    expect((await getProduct('0815')).series).toBeNull();
  });

  it('warns about an optional column that the file lacks', async () => {
    const { id: mappingId } = await createMapping();

    const { warnings } = await importFile('products', ['sku,title,collection'], { mappingId });

    expect(warnings).toEqual(['The file lacks the mapped column finish_id']);
  });

  it('names the required columns that the file must have', async () => {
    const { id: mappingId } = await createMapping();

    const { message } = await importFile('products', ['number,title', '1,Tap'], { mappingId });

    expect(message).toContain('sku and title');
  });

  it.each([
    ['of another kind', async () => (await createMapping()).id],
    ['that does not exist', () => randomUUID()],
  ])('refuses a mapping %s', async (description, getMappingId) => {
    const { fieldErrors } = await importFile('serials', FILE, { mappingId: await getMappingId() });

    expect(fieldErrors).toHaveProperty('mappingId');
  });
});

it.each([
  ['an unknown field', [...COLUMNS, { header: 'x', field: 'validFrom' }], 'validFrom is none of'],
  ['no name', COLUMNS.slice(0, 1), 'must map to name'],
  ['two names', [...COLUMNS, { header: 'x', field: 'name' }], 'Only one column'],
])('refuses a mapping with %s', async (description, columns, expectedMessage) => {
  expect((await createMapping({ columns })).message).toContain(expectedMessage);
});

it('keeps the fields that an update of a mapping omits', async () => {
  const { id } = await createMapping();

  const { body } = await sendRequest('patch', `import-mappings/${id}`, { identifierLength: null });

  expect(body).toMatchObject({ name: 'PIM', columns: COLUMNS, identifierLength: null });
});

describe('a sample', () => {
  it('offers the saved mapping for its headers', async () => {
    const { id } = await createMapping();
    await createMapping({ columns: [{ header: 'number', field: 'materialNumber' }, COLUMNS[1]] });

    expect(await readSample(FILE)).toMatchObject({
      mapping: { id },
      columns: [...COLUMNS, { header: 'price', field: null }],
    });
  });

  it.each([
    ['sku,title', true],
    ['Material number,Name,Price', false],
  ])('with the header %s needs a mapping: %s', async (header, needsMapping) => {
    expect(await readSample([header])).toMatchObject({ mapping: null, needsMapping });
  });

  it('finds unknown headers below a title', async () => {
    const sample = await readSample(['Finishes, May', 'key;text', '1;Black, matt', '2;Chrome'], {});

    expect(sample).toMatchObject({
      columns: [{ header: 'key' }, { header: 'text' }],
      rows: [{ cells: ['1', 'Black, matt'] }, { cells: ['2', 'Chrome'] }],
      hasMoreRows: false,
    });
  });

  it('is previewed as it will be stored', async () => {
    const { columns, rows } = await readSample([...FILE, '816,,,,']);

    const { body } = await sendRequest('post', 'import-row-previews', {
      kind: 'products',
      columns: COLUMNS,
      identifierLength: 4,
      headers: columns.map(({ header }) => header),
      rows,
    });

    expect(body.rows).toMatchObject([
      {
        values: {
          materialNumber: ['0815'],
          name: ['Mixer Size M'],
          series: [],
          finish: ['Chrome'],
        },
      },
      { error: { lineNumber: 3, message: 'name is required' } },
    ]);
  });
});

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
