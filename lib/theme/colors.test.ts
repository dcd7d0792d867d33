import { getColors, MONOGRAM_GRADIENTS, THEMES } from './colors';

const WCAG_AA_RATIO = 4.5;

const TEXT_PAIRS = [
  ...[
    'background',
    'card',
    'muted',
    'primarySurface',
    'auspiciousSurface',
    'inauspiciousSurface',
  ].flatMap((surface) =>
    ['foreground', 'mutedForeground', 'primaryText', 'secondary', 'auspicious', 'inauspicious'].map(
      (text) => [text, surface],
    ),
  ),
  ['primaryForeground', 'primary'],
  ['secondaryForeground', 'secondary'],
  ['heroForeground', 'heroStart'],
  ['heroMutedForeground', 'heroStart'],
];

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first) + 0.05, computeLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(THEMES)('%s', (theme) => {
  test.each(['light', 'dark'] as const)(
    'every text colour meets WCAG AA in %s mode',
    (colorScheme) => {
      const colors = getColors(theme, colorScheme);
      expect(
        TEXT_PAIRS.filter(
          ([text, surface]) => computeContrast(colors[text], colors[surface]) < WCAG_AA_RATIO,
        ),
      ).toEqual([]);
    },
  );
});

test('monogram text meets WCAG AA on every gradient stop', () => {
  const { heroForeground } = getColors('marigold-maroon', 'light');
  expect(
    MONOGRAM_GRADIENTS.flat().filter(
      (stop) => computeContrast(heroForeground, stop) < WCAG_AA_RATIO,
    ),
  ).toEqual([]);
});
