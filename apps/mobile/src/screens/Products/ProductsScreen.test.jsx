import { screen } from '@testing-library/react-native';
import { createSparePart } from '../../../test/fake-api/routes/catalog';
import { addFile } from '../../../test/fake-api/routes/library';
import { addProduct } from '../../../test/fake-api/routes/products';
import { pressButton, pressTab, typeText } from '../../../test/interactions';
import { openProduct, saveOpenProduct } from '../../../test/productInteractions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { restartOffline } from '../../../test/snapshots';

const FILL_VALVE = createSparePart({ partNumber: '241.310.00.1', name: 'Fill valve' });
const CARTRIDGE = createSparePart({ partNumber: '04712000', name: 'Cartridge' });

function typeQuery(text) {
  return typeText('Search spare parts and products', text);
}

function listImageUris() {
  return screen.root.findAllByType('Image').flatMap((image) => image.props.source.uri ?? []);
}

describe.each([
  ['online', async () => {}],
  ['offline', restartOffline],
])('%s', (description, prepareConnection) => {
  async function openProductsTab() {
    addProduct({
      name: 'Cistern',
      series: 'Lumera',
      category: 'Flushing',
      spareParts: [FILL_VALVE],
    });
    addProduct({ name: 'Mixer', series: 'Lumera', finish: 'Chrome', category: 'Taps' });
    addProduct({ name: 'Mixer', series: 'Nordik', category: 'Taps', spareParts: [CARTRIDGE] });
    await renderApp();
    await prepareConnection();
    await pressTab('Products');
  }

  it('lists the products of a series across categories', async () => {
    await openProductsTab();

    await pressButton(/^Browse by series/);
    await pressButton('Lumera');

    expect(await screen.findByText('Lumera Cistern')).toBeOnTheScreen();
    expect(screen.queryByText('Nordik Mixer')).toBeNull();
  });

  it('lists the products of a series within a category', async () => {
    await openProductsTab();
    await pressButton(/^Taps/);
    await screen.findByText('Nordik Mixer');

    await pressButton('Browse by series');
    await pressButton('Lumera');

    expect(await screen.findByRole('button', { name: 'Lumera Mixer' })).toHaveTextContent(/Chrome/);
    expect(screen.queryByText(/Cistern|Nordik/)).toBeNull();
  });

  it('lists all products that a part fits', async () => {
    for (let number = 1; number <= 6; number += 1) {
      addProduct({ name: `Tap ${number}`, spareParts: [CARTRIDGE] });
    }
    await openProductsTab();
    await typeQuery('Cartridge');

    await pressButton(/^Cartridge/);
    await pressButton('Show all 7 products');

    expect(await screen.findByText('Tap 6')).toBeOnTheScreen();
  });
});

it("opens a discontinued part's successor", async () => {
  const { partNumber, name, imageUrl, thumbnailUrl } = FILL_VALVE;
  const successor = { partNumber, name, imageUrl, thumbnailUrl };
  const ballcock = createSparePart({ partNumber: '1', name: 'Ballcock', successor });
  addProduct({ spareParts: [ballcock, FILL_VALVE] });
  await renderApp();
  await pressTab('Products');
  await typeQuery('Ballcock');

  await pressButton(/Discontinued/);
  await pressButton(/Fill valve/);

  expect(await screen.findByRole('heading', { name: 'Fill valve' })).toBeOnTheScreen();
});

describe('a recently viewed product', () => {
  let product;

  beforeEach(async () => {
    product = addProduct({ imageUrls: [addFile('.jpg')] });
    await renderApp();
    await openProduct(product);
  });

  it('shows its thumbnail', async () => {
    await restartApp();

    await pressTab('Products');

    expect(listImageUris()).toEqual([`${process.env.EXPO_PUBLIC_API_URL}${product.thumbnailUrl}`]);
  });

  it('shows its saved picture offline', async () => {
    await saveOpenProduct();
    await restartOffline();

    await pressTab('Products');

    expect(listImageUris()).toEqual([`file:///documents/library${product.imageUrls[0]}`]);
  });
});
