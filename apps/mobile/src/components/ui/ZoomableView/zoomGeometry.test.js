import {
  centerTransform,
  fitContent,
  MAX_SCALE,
  panTransform,
  zoomTransform,
} from './zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const LAYOUT = { viewport: VIEWPORT, content: { width: 400, height: 600 } };
const CENTER = { x: 0, y: 0 };

it.each([
  [2, { width: 400, height: 200 }],
  [0.25, { width: 200, height: 800 }],
])('fits content with aspect ratio %d into the viewport', (aspectRatio, expectedSize) => {
  expect(fitContent(VIEWPORT, aspectRatio)).toEqual(expectedSize);
});

it('keeps the focal point in position while zooming', () => {
  const transform = zoomTransform({ scale: 1, ...CENTER }, 2, { x: 100, y: -50 }, LAYOUT);

  expect(transform).toEqual({ scale: 2, x: -100, y: 50 });
});

it('limits the scale', () => {
  expect(zoomTransform({ scale: 6, ...CENTER }, 2, CENTER, LAYOUT).scale).toBe(MAX_SCALE);
});

it('centers the content when it is zoomed out fully', () => {
  const transform = zoomTransform({ scale: 4, x: 300, y: 500 }, 0.1, CENTER, LAYOUT);

  expect(transform).toEqual({ scale: 1, ...CENTER });
});

it('stops panning at the edges of the content', () => {
  const transform = panTransform({ scale: 2, ...CENTER }, { x: 900, y: -900 }, LAYOUT);

  expect(transform).toEqual({ scale: 2, x: 200, y: -200 });
});

it('centers a point as far as the edges allow', () => {
  const transform = centerTransform({ scale: 4, x: 50, y: 50 }, { x: 0.25, y: 1 }, LAYOUT);

  expect(transform).toEqual({ scale: 4, x: 400, y: -800 });
});
