import { fireEvent, render, screen } from '@testing-library/react-native';
import { ArticleBody } from './ArticleBody';
import { createTableGrid } from './createTableGrid';
import { parseArticle } from './parseArticle';

const EXACT_TEXT = { normalizer: (text) => text };

it.each([
  ['entities', '<p>1/2&quot; &amp; &lt;b&gt;</p>', '1/2" & <b>'],
  ['text outside a paragraph', 'Plain <em>text</em>', 'Plain text'],
  ['indentation', '<p>\n  Close <strong> the </strong>\n valve</p>', 'Close the valve'],
  ['a line break', '<p>Hot<br /> Cold</p>', 'Hot\nCold'],
  ['a non-breaking space', '<p>38&nbsp;°C</p>', '38\u00a0°C'],
])('renders %s as a browser does', (description, html, expectedText) => {
  render(<ArticleBody html={html} />);

  expect(screen.getByText(expectedText, EXACT_TEXT)).toBeOnTheScreen();
});

it('combines nested formats', () => {
  render(<ArticleBody html="<p><strong>Never <em>force</em></strong> it</p>" />);

  expect(screen.getByText('force')).toHaveStyle({ fontWeight: '700', fontStyle: 'italic' });
});

it('marks a heading for screen readers', () => {
  render(<ArticleBody html="<h2>Care</h2><p>Rinse it.</p>" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Care');
});

it('numbers a list from its start, apart from a nested list', () => {
  const html = '<ol start="3">\n<li><p>Open</p><ul><li>Left</li></ul></li>\n<li>Close</li></ol>';

  render(<ArticleBody html={html} />);

  expect(screen.root).toHaveTextContent('3.Open•Left4.Close');
});

it('reports the URL of a formatted link', () => {
  const onLinkPress = jest.fn();
  const html = '<p><a href="tel:+49301234"><strong>Call</strong></a></p>';
  render(<ArticleBody html={html} onLinkPress={onLinkPress} />);

  fireEvent.press(screen.getByRole('link', { name: 'Call' }));

  expect(onLinkPress).toHaveBeenCalledWith('tel:+49301234');
});

it('renders each table cell as a text of its own', () => {
  render(<ArticleBody html="<table><tbody><tr><td>20</td><td>9</td></tr></tbody></table>" />);

  expect(screen.getByText('20')).toBeOnTheScreen();
});

it('keeps a cell in its column below a merged cell', () => {
  const [table] = parseArticle(
    '<table><tr><td rowspan="2">a</td><td>b</td></tr><tr><td>c</td></tr></table>',
  );

  expect(createTableGrid(table)[1]).toMatchObject([null, { blocks: [{ spans: [{ text: 'c' }] }] }]);
});
