import { highlightedLines } from '../../utils/highlights.js';

const show = (text, ...ranges) =>
  highlightedLines(
    text,
    ranges.map(([start, end]) => ({ start, end })),
  ).map((pieces) => pieces.map((piece) => (piece.isMarked ? `[${piece.text}]` : piece.text)).join(''));

test('only the lines with a match are kept, marked in place after accents and line breaks', () => {
  expect(show('Año 2023\r\nMáx. 25\r\nNº A1055 Y45', [22, 27], [28, 31])).toEqual(['Nº [A1055] [Y45]']);
});

test('a match across a line break is marked on both lines', () => {
  expect(show('Nº A\n1055 x', [3, 9])).toEqual(['Nº [A]', '[1055] x']);
});
