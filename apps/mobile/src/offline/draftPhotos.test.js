import { getTargetSize } from './draftPhotos';

it.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 3024, height: 4032 }, { height: 2048 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])('resizes a photo of %j to %j', (size, expected) => {
  expect(getTargetSize(size)).toEqual(expected);
});
