import { act, screen } from '@testing-library/react-native';
import { addUser } from '../../../test/fake-api/routes/auth';
import {
  pressButton,
  pressTab,
  setAirplaneMode,
  signInWithCode,
  typeText,
} from '../../../test/interactions';
import { addProductWithDrawing, openPartsList } from '../../../test/partsListInteractions';
import { openProduct } from '../../../test/productInteractions';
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

  expect(await shareText()).toBe(
    'Parts list\n\n2 × 0100 – Lever\n1 × 0300 – Cartridge B\n\nNote: Job Müller',
  );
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

it('counts the items in the shortcut', async () => {
  await openListWithParts('Lever', 'Lever', 'Grease');
  await restartApp();

  await pressTab('Products');

  expect(screen.getByRole('button', { name: /^Parts list/ })).toHaveTextContent(/2 items/);
});

it('keeps a quantity between 1 and 999', async () => {
  await openListWithParts('Lever');
  expect(screen.getByRole('button', { name: 'One less Lever' })).toBeDisabled();

  await typeText('Quantity of Lever', '998');
  await pressButton('One more Lever');

  expect(screen.getByRole('button', { name: 'One more Lever' })).toBeDisabled();
});

it.each(['', '0', '1.5', '-3'])('keeps the quantity when "%s" is typed', async (text) => {
  await openListWithParts('Lever', 'Lever');

  await typeText('Quantity of Lever', text);

  expect(await shareText()).toContain('\n2 × 0100');
});

it('removes a part after a confirmation', async () => {
  await openListWithParts('Lever', 'Grease');

  await pressButton('Remove Lever');
  await pressButton('Remove');

  expect(await shareText()).toBe('Parts list\n\n1 × 0400 – Grease');
});

it('clears the parts and the note after a confirmation', async () => {
  await openListWithParts('Lever');
  await typeText('Note', 'Job Müller');

  await pressButton('Clear list');
  await pressButton('Clear');

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(usePartsListStore.getState().listsByAccount).toEqual({});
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
