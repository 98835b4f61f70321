import { formatProductName } from './productNames';

it.each([
  [{ name: 'Basin mixer', series: 'Lumera', finish: 'Chrome' }, 'Lumera Basin mixer, Chrome'],
  [{ name: 'Basin mixer', series: null, finish: null }, 'Basin mixer'],
  [{ name: 'Basin mixer' }, 'Basin mixer'],
  [{ name: 'Lumera mixer, chrome', series: 'Lumera', finish: 'Chrome' }, 'Lumera mixer, chrome'],
  [
    { name: 'Rainspout, whitened', series: 'Rain', finish: 'White' },
    'Rain Rainspout, whitened, White',
  ],
])('formats %j as "%s"', (product, expectedName) => {
  expect(formatProductName(product)).toBe(expectedName);
});
