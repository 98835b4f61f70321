import { fireEvent, screen } from '@testing-library/react-native';
import { createSparePart } from './fake-api/routes/catalog';
import { createMediaAsset } from './fake-api/routes/library';
import { addProduct } from './fake-api/routes/products';
import { pressButton, pressTab } from './interactions';

/** Position 1 holds a lever, position 2 a discontinued cartridge, and the grease has none. */
export function addProductWithDrawing() {
  const drawing = createMediaAsset('drawing', 'Exploded view', '.png');
  const successor = { partNumber: '0300', name: 'Cartridge B', imageUrl: null };
  return addProduct({
    media: [drawing],
    explodedDrawings: [
      {
        id: drawing.id,
        title: drawing.title,
        url: drawing.url,
        markers: [
          { position: '1', x: 0.25, y: 0.25 },
          { position: '2', x: 0.75, y: 0.5 },
        ],
      },
    ],
    spareParts: [
      createSparePart({ partNumber: '0100', name: 'Lever', position: '1' }),
      createSparePart({ partNumber: '0200', name: 'Cartridge A', position: '2', successor }),
      createSparePart({ partNumber: '0400', name: 'Grease' }),
    ],
  });
}

export async function loadDrawing() {
  const image = await screen.findByLabelText('Exploded drawing');
  fireEvent(image, 'load', { source: { width: 900, height: 1000 } });
  return image;
}

export async function openPartsList() {
  await pressTab('Products');
  await pressButton(/^Parts list/);
}
