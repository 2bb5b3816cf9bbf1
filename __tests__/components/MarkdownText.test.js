import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MarkdownText } from '../../components/MarkdownText';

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
