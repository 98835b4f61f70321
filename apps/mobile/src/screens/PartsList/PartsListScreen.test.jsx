import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { addUser } from '../../../test/fake-api/routes/auth';
import { getCompany } from '../../../test/fake-api/routes/company';
import { addProject, addProjectRecord } from '../../../test/fake-api/routes/projects';
import {
  pressButton,
  pressElement,
  pressTab,
  setAirplaneMode,
  signInWithCode,
  typeText,
} from '../../../test/interactions';
import { addProductWithDrawing, openPartsList } from '../../../test/partsListInteractions';
import { openProduct } from '../../../test/productInteractions';
import { openProject } from '../../../test/projectInteractions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { endSession } from '../../auth/sessionStore';
import { usePartsListStore } from '../../offline/partsListStore';

const EMPTY_TITLE = 'No parts on your list';

async function openListWithParts(...names) {
  const product = addProductWithDrawing();
  const user = await renderApp({ user: addUser({ role: 'employee' }) });
  await openProduct(product);
  for (const name of names) {
    await pressButton(`Add ${name} to parts list`);
  }
  await pressButton(/on your parts list/);
  return user;
}

async function switchAccount({ email }) {
  await act(async () => endSession());
  await signInWithCode(email);
  await openPartsList();
}

async function shareText() {
  await pressButton('Share text');
  return testDevice.controls.listEvents('shareText').at(-1).text;
}

it('shares quantities and the note as text, after a restart without a network', async () => {
  await openListWithParts('Lever', 'Cartridge A', 'Lever');
  await typeText('Note', 'Job Müller');
  await setAirplaneMode(true);
  await restartApp();

  await openPartsList();

  expect((await shareText()).split('\n\n')).toEqual([
    expect.stringMatching(`^Parts list\nManufacturer: \\w.*\nCompany: ${getCompany().name}$`),
    '2 × 0100 – Lever\n1 × 0300 – Cartridge B',
    'Note: Job Müller',
  ]);
});

describe("a project's list", () => {
  it('gets the parts of a product that was opened from the project', async () => {
    const project = addProject();
    addProjectRecord(project, { materialNumber: addProductWithDrawing().materialNumber });
    await renderApp();
    await openProject(project);
    await pressButton(/^Parts list/);
    await pressButton(/^Basin mixer/);

    await pressButton('Add Lever to parts list');
    await pressButton(/on your parts list/);

    expect(await shareText()).toContain('\nProject: Theo Brandt\n\n1 × 0100 – Lever');
  });

  it('takes over the latest part from the general list', async () => {
    const product = addProductWithDrawing();
    addProject({ updatedAt: '2026-01-01T00:00:00.000Z' });
    addProject({ consumerName: 'Eva Lang' });
    await renderApp();
    await openProduct(product);
    await pressButton('Add Grease to parts list');
    await pressButton('Add Lever to parts list');

    await pressButton('Move');
    await pressButton('Theo Brandt');

    await pressButton(/on your parts list/);
    const projectText = await shareText();
    await pressElement('radio', 'General list');
    expect([projectText, await shareText()].map((text) => text.split('\n\n')[1])).toEqual([
      '1 × 0100 – Lever',
      '1 × 0400 – Grease',
    ]);
  });
});

describe('a list that version 1.0 has stored', () => {
  beforeEach(async () => {
    addProductWithDrawing();
    const user = addUser();
    const items = [
      { partNumber: '0100', name: 'Lever', imageUrl: null, quantity: 1 },
      { partNumber: '0200', name: 'Cartridge A', imageUrl: null, quantity: 3 },
      { partNumber: '0900', name: 'Washer', imageUrl: null, quantity: 2 },
    ];
    const state = { listsByAccount: { [user.id]: { items, note: 'By Friday' } } };
    await AsyncStorage.setItem('fitterly.partsLists', JSON.stringify({ version: 1, state }));
    await renderApp({ user });
    await openPartsList();
    await screen.findByText('No longer in the catalog');
  });

  it('is shared with a mark on each part that was since discontinued or deleted', async () => {
    expect((await shareText()).split('\n').slice(-5)).toEqual([
      '1 × 0100 – Lever',
      '3 × 0200 – Cartridge A (Discontinued. Successor: 0300, Cartridge B)',
      '2 × 0900 – Washer (No longer in the catalog)',
      '',
      'Note: By Friday',
    ]);
  });

  it('replaces a discontinued part with the same quantity of its successor', async () => {
    await pressButton('Use successor');

    expect(screen.getByLabelText('Quantity of Cartridge B')).toHaveDisplayValue('3');
    expect(screen.queryByText('Cartridge A')).toBeNull();
  });
});

it('shares a CSV file', async () => {
  await openListWithParts('Lever');

  await pressButton('Share CSV');

  const [{ uri, mimeType }] = testDevice.controls.listEvents('shareFile');
  expect([uri, mimeType]).toEqual([
    expect.stringMatching(/\/Parts list [\d-]{10}\.csv$/),
    'text/csv',
  ]);
  expect(await testDevice.fileSystem.readText(uri.replace('file:///documents/', ''))).toBe(
    '\uFEFFPart number;Quantity;Name;Note\r\n"=""0100""";1;Lever;\r\n',
  );
});

it('shows an error when sharing fails', async () => {
  await openListWithParts('Lever');
  jest.spyOn(testDevice.fileSystem, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share CSV');

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});

it('adds a part from its detail', async () => {
  await openListWithParts('Grease');
  await pressButton(/^Grease/);

  await pressButton('Add to parts list');
  await pressButton(/on your parts list/);

  expect(screen.getByLabelText('Quantity of Grease')).toHaveDisplayValue('2');
});

it('keeps a quantity between 1 and 999', async () => {
  await openListWithParts('Lever');
  expect(screen.getByRole('button', { name: 'One less Lever' })).toBeDisabled();

  await typeText('Quantity of Lever', '998');
  await pressButton('One more Lever');

  expect(screen.getByRole('button', { name: 'One more Lever' })).toBeDisabled();
});

it.each(['0', '1,5', '1000'])('refuses the quantity %s, typed key by key', async (text) => {
  await openListWithParts('Lever', 'Lever');
  await typeText('Quantity of Lever', '');

  for (const character of text) {
    await typeText(
      'Quantity of Lever',
      screen.getByLabelText('Quantity of Lever').props.value + character,
    );
  }

  expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeVisible();
  expect(await shareText()).toContain('\n2 × 0100');
});

it('removes a part after a confirmation', async () => {
  await openListWithParts('Lever', 'Grease');

  await pressButton('Remove Lever');
  await pressButton('Remove');

  expect(await shareText()).toMatch(/\n\n1 × 0400 – Grease$/);
});

it('clears the parts and the note after a confirmation', async () => {
  await openListWithParts('Lever');
  await typeText('Note', 'Job Müller');

  await pressButton('Clear list');
  await pressButton('Clear');

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(JSON.stringify(usePartsListStore.getState())).not.toContain('Job Müller');
});

it('keeps the list through a sign-out, and hides it from another account', async () => {
  const user = await openListWithParts('Lever');

  await switchAccount(addUser({ email: 'colleague@example.com' }));
  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();

  await switchAccount(user);
  expect(screen.getByText('Lever')).toBeOnTheScreen();
});

it('erases the list with the account', async () => {
  await openListWithParts('Lever');
  await restartApp();
  await pressTab('Account');
  await pressButton(/^Profile/);

  for (const label of ['Delete account', 'Delete my account', 'Delete permanently']) {
    await pressButton(label);
  }

  await screen.findByText(/^Your account has been deleted/);
  expect(usePartsListStore.getState().listsByAccount).toEqual({});
});
