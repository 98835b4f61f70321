import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';
import { clickText, fillField, renderPage } from '../../../../test/renderPage';
import { resources } from '.';

it('saves the words of lines and of a comma-separated list', async () => {
  const page = renderPage(resources, '/synonyms/1', {
    'GET /synonyms/1': { id: '1', words: ['Hahn', 'tap'] },
  });
  await fillField('Words', 'Hahn\n\n bib tap, Kran 0,5 ');

  expect((await page.submitForm()).body).toEqual({ words: ['Hahn', 'bib tap', 'Kran 0,5'] });
});

it('rejects a group of one word', async () => {
  renderPage(resources, '/synonyms/create');
  await fillField('Words', 'Hahn');

  await clickText('Save');

  expect(await screen.findByText('Enter at least two words')).toBeTruthy();
});

it('adds a synonym for a search that found nothing', async () => {
  const page = renderPage(resources, '/synonyms', {
    'GET /search-misses': { items: [{ id: '1', query: 'kran', searchCount: 7 }], totalCount: 1 },
  });
  await clickText('Add synonym');
  await fillField('The catalog says', 'Armatur');

  expect(await page.submitForm('Add synonym')).toEqual({
    route: 'POST /synonyms',
    body: { words: ['Armatur', 'kran'] },
  });
});
