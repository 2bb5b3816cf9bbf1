import { palettes } from '../../theme/colors.js';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  const { canvas, surface, text, tints } = colors;

  test('gives text 4.5:1 on every ground that it is used on', () => {
    const pairs = [
      ...[canvas, surface, colors.highlight, ...Object.values(tints)].map((ground) => [text, ground]),
      ...Object.entries(tints).flatMap(([tone, tint]) =>
        [canvas, surface, tint].map((ground) => [colors[tone], ground]),
      ),
      ...colors.headerGradient.map((ground) => [colors.onHeader, ground]),
      ...[...colors.buttonGradient, colors.accent].map((ground) => [colors.onPrimary, ground]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test("gives a field's border 3:1", () => {
    for (const ground of [canvas, surface])
      expect(contrast([colors.fieldBorder, ground])).toBeGreaterThanOrEqual(3);
  });
});
