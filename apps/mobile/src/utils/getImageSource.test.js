import { getImageSource } from './getImageSource';

const FILE_URI = 'https://api.example/private-files/photo.jpg';

it('caches a signed URI without its signature', () => {
  expect(getImageSource(`${FILE_URI}?expires=1&signature=ab`).cacheKey).toBe(FILE_URI);
});

it('keeps the default cache key for any other query', () => {
  expect(getImageSource(`${FILE_URI}?id=7`)).toEqual({ uri: `${FILE_URI}?id=7` });
});
