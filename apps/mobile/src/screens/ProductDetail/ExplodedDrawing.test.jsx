import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, setAirplaneMode } from '../../../test/interactions';
import { addProductWithDrawing, loadDrawing } from '../../../test/partsListInteractions';
import { openProduct, saveOpenProduct } from '../../../test/productInteractions';
import { renderApp, restartApp } from '../../../test/renderApp';

async function openDrawing() {
  const product = addProductWithDrawing();
  await renderApp();
  await openProduct(product);
  return { product, image: await loadDrawing() };
}

it("selects a part's row by its marker", async () => {
  await openDrawing();

  await pressButton('Position 1');

  expect(screen.getByRole('button', { name: /^Lever/, selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Cartridge A/ })).not.toBeSelected();
});

it("selects a marker by its part's row", async () => {
  await openDrawing();

  await pressButton(/^Lever/);

  expect(screen.getByRole('button', { name: 'Position 1' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Position 2' })).not.toBeSelected();
});

it('opens a part from its selected row', async () => {
  await openDrawing();
  await pressButton('Position 2');

  await pressButton(/^Cartridge A/);

  expect(await screen.findByRole('heading', { name: 'Cartridge A' })).toBeOnTheScreen();
});

it('opens a part that has no marker', async () => {
  await openDrawing();

  await pressButton(/^Grease/);

  expect(await screen.findByRole('heading', { name: 'Grease' })).toBeOnTheScreen();
});

it('shows the successor at the position of a discontinued part', async () => {
  await openDrawing();

  await pressButton('Position 2');

  expect(screen.getByRole('button', { name: /^Cartridge B/ })).toHaveTextContent(
    /Replaces discontinued part 0200/,
  );
});

it.each(['Add Cartridge A to parts list', 'Add to parts list'])(
  'adds the successor with "%s", and says so',
  async (label) => {
    await openDrawing();
    await pressButton('Position 2');

    await pressButton(label);

    expect(
      screen.getByText('0200 is discontinued. Added its successor: Cartridge B'),
    ).toBeOnTheScreen();
  },
);

it('adds a part from the saved drawing after a restart without a network', async () => {
  const { product } = await openDrawing();
  await saveOpenProduct();
  await setAirplaneMode(true);
  await restartApp();
  await openProduct(product);
  const image = await loadDrawing();

  await pressButton('Position 1');
  await pressButton('Add to parts list');

  expect(image.props.source.uri).toMatch(/^file:/);
  expect(screen.getByText('1 × on your parts list')).toBeOnTheScreen();
});

it('still selects a part when the drawing does not load', async () => {
  const { image } = await openDrawing();
  fireEvent(image, 'error');

  await pressButton(/^Lever/);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to parts list' })).toBeOnTheScreen();
});
