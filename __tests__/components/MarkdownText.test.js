import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MarkdownText } from '../../components/MarkdownText';
import { typography } from '../../theme';

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test('legal lettering is left alone, and HTML stays text', () => {
  render(<MarkdownText text="art. 5 (c) and (p) <b>now</b>" />);
  expect(screen.getByText('art. 5 (c) and (p) <b>now</b>')).toBeOnTheScreen();
});

test.each([
  ['https://example.org/law', true],
  ['http://example.org/law', false],
  ['tel:123', false],
  ['intent://scan', false],
  ['https://example.org@example.net/', false],
])('a link to %s opens: %s', (address, opens) => {
  render(<MarkdownText text={`See [the **law**](${address}).`} />);
  fireEvent.press(screen.getByText('the law'));
  expect(Linking.openURL.mock.calls).toEqual(opens ? [[address]] : []);
});

test('an image is never loaded, even inside a link', () => {
  render(
    <MarkdownText text="![A sign](https://example.org/a.png) [![A map](https://example.org/b.png)](https://example.org)" />,
  );
  expect(screen.getAllByText(/^A (sign|map)$/)).toHaveLength(2);
  expect(JSON.stringify(screen.toJSON())).not.toContain('.png');
});

test.each([1, 2, 3, 4, 5, 6])('a heading of level %d is a heading, no smaller than the text', (level) => {
  render(<MarkdownText text={`${'#'.repeat(level)} Parking`} />);
  expect(screen.getByRole('heading', { name: 'Parking' })).toBeOnTheScreen();
  expect(screen.getByText('Parking')).toHaveStyle(level > 2 ? typography.strong : typography.section);
});

test('lists three deep keep their formatting', () => {
  render(<MarkdownText text={'- one\n  - two\n    - ***three***'} />);
  expect(screen.getByText('three')).toHaveStyle({ fontStyle: 'italic' });
});

test.each([
  ['quotations', '> ', ''],
  ['lists', '- ', ''],
  ['bold', '**', '**'],
  ['emphasis', '*a ', ' a*'],
  ['struck text', '~~a ', ' a~~'],
  ['images', '![', '](a)'],
])('%s nested thousands deep is shown as written', (_kind, opening, closing) => {
  render(<MarkdownText text={`${opening.repeat(5000)}the point${closing.repeat(5000)}`} />);
  expect(screen.getByText(/the point/)).toBeOnTheScreen();
});
