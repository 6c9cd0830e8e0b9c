import { darkPalette, lightPalette } from '../palettes';
import { TONES } from '../tones';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_PAIRS = [
  ...['canvas', 'surface', 'surfaceVariant', 'accentTint'].flatMap(background =>
    ['onSurface', 'onSurfaceVariant', 'onAccentContainer'].map(foreground => [
      foreground,
      background,
    ]),
  ),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ['error', 'surface'],
  ['error', 'canvas'],
  ['onAccent', 'accent'],
  ['onAccent', 'destructive'],
  ['onAppBar', 'appBar'],
  ['onAppBarVariant', 'appBar'],
  ['onSurface', 'surfaceRaised'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives all text a contrast of 4.5:1 in the %s theme', (_, palette) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      !(computeContrast(palette[foreground], palette[background]) >= 4.5),
  );
  expect(failingPairs).toEqual([]);
});
