import { screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { clickText, fillField, renderPage } from '../../../../test/renderPage';
import { httpClient } from '../../../api/httpClient';
import { resources } from '.';

// Under Node, axios cannot encode jsdom's files. The body of an upload is its query instead.
vi.mock('../../../api/uploadFile', () => ({
  uploadFile: (path, file, { params }) => httpClient.post(path, params),
}));
// jsdom does not implement scrolling.
Element.prototype.scrollIntoView = vi.fn();

const COLUMNS = [
  { header: 'sku', field: 'materialNumber' },
  { header: 'title', field: 'name' },
  { header: 'finish_id', field: 'finish' },
];
const SAVED_MAPPING = { id: 'saved', name: 'PIM', columns: COLUMNS, identifierLength: null };
const RESULT = {
  id: 'run',
  isDryRun: true,
  createdCount: 3,
  updatedCount: 0,
  unchangedCount: 0,
  errorCount: 1,
  errors: [{ lineNumber: 6, column: 'name', message: 'name is required' }],
  ignoredColumns: ['price'],
  warnings: [],
};

function createRows(...lines) {
  return lines.map((line, index) => ({ lineNumber: index + 2, cells: line.split(',') }));
}

async function chooseFile(label = 'Choose file') {
  await userEvent.upload(await screen.findByLabelText(label), new File(['x'], 'export.csv'));
}

async function renderWithFile(sampleFields) {
  const responses = {
    'POST /import-file-previews': {
      columns: COLUMNS,
      mapping: null,
      needsMapping: true,
      rows: createRows('4100,Mixer,2', '4101,Tap,2', '815,Hose,9'),
      ...sampleFields,
    },
    'POST /import-row-previews': { rows: [{ lineNumber: 2, values: { name: ['Stored name'] } }] },
    'POST /imports/products': RESULT,
  };
  const page = renderPage(resources, '/imports', responses);
  await chooseFile();
  await screen.findByText('Mapping');

  async function saveMapping() {
    await clickText('Save mapping and check rows');
    await screen.findByText('Import 3 products');
    return page.writes.find(({ route }) => route.includes('/import-mappings'));
  }
  return { responses, writes: page.writes, saveMapping };
}

it('shows the first rows, counts and errors for a saved mapping', async () => {
  await renderWithFile({ mapping: SAVED_MAPPING });

  expect(await screen.findByText('Stored name')).toBeVisible();
  expect(await screen.findByLabelText('Preview')).toHaveTextContent(
    /3New.*1Rows with errors.*ignored: price.*Download errors.*name is required/,
  );
});

it('asks for the column of a required field', async () => {
  await renderWithFile({ columns: COLUMNS.with(1, { header: 'text', field: null }) });

  expect(screen.getByText('Choose the column for Name.')).toBeVisible();
  expect(screen.getByText('Save mapping and check rows')).toBeDisabled();
});

it('fills a value map from a second file', async () => {
  const { responses, saveMapping } = await renderWithFile();
  responses['POST /import-file-previews'] = {
    columns: [{ header: 'market' }, { header: 'key' }, { header: 'name' }],
    rows: createRows('DE,2,Chrome', 'DE,3,Black'),
  };

  await clickText('Replace values');
  await chooseFile();
  await screen.findByDisplayValue('Chrome');
  await userEvent.click(screen.getByLabelText('Leave 9 empty'));
  await clickText('Apply');

  expect((await saveMapping()).body.columns[2].valueMap).toEqual({
    2: 'Chrome',
    3: 'Black',
    9: null,
  });
});

it('updates the saved mapping with restored zeros', async () => {
  const { saveMapping } = await renderWithFile({ mapping: SAVED_MAPPING });
  await screen.findByText('Preview');

  await clickText('Restore zeros');

  expect(await saveMapping()).toMatchObject({
    route: 'PATCH /import-mappings/saved',
    body: { identifierLength: 4 },
  });
});

it('resets the encoding for another file', async () => {
  const { writes } = await renderWithFile();
  await clickText('Unicode (UTF-8)');
  await clickText('Western European (Windows-1252)');
  await screen.findByDisplayValue('windows-1252');
  await screen.findByText('Mapping');

  await chooseFile('Choose another file');

  await expect
    .poll(() => writes.flatMap(({ body }) => body.encoding ?? []))
    .toEqual(['utf-8', 'windows-1252', 'utf-8']);
});

it('shows a new key until its dialog is closed', async () => {
  const { submitForm } = renderPage(resources, '/import-keys', {
    'POST /import-keys': { id: 'key', token: 'new-token' },
  });
  await clickText('Create key');
  await fillField('Name', 'PIM');
  await submitForm('Create key');
  await screen.findByText('new-token');

  await clickText('Done');

  await waitFor(() => expect(screen.queryByText('new-token')).toBeNull());
});
