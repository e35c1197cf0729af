import { darkTheme, lightTheme, VERDICT_COLOR_TOKENS } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [first, second].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_TOKENS = ['textPrimary', 'accent', 'danger', ...Object.values(VERDICT_COLOR_TOKENS)];
const PAIRS = [
  ...TEXT_TOKENS.flatMap((text) =>
    ['background', 'surface', 'surfacePressed'].map((background) => [text, background]),
  ),
  ['textOnFill', 'accentFill'],
  ['textOnFill', 'unfilteredViewing'],
];

test.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('all text in the %s theme has a contrast of at least 4.5', (_name, { colors }) => {
  expect(
    PAIRS.filter(([text, background]) => computeContrast(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});
