import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds, minRatio) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background, minRatio]),
  );
}

const SURFACES = ['screenBackground', 'cardBackground'];

const TOKEN_PAIRS = [
  ...listPairs(
    ['textPrimary'],
    [...SURFACES, 'controlBackground', 'selectedControlBackground', 'amountBackground'],
    7,
  ),
  ...listPairs(['textSecondary'], [...SURFACES, 'controlBackground'], 4.5),
  ...listPairs(['moneyCrime', 'yourWallet', 'bigMoney', 'error'], SURFACES, 4.5),
  ...listPairs(['amountText'], [...SURFACES, 'amountBackground'], 4.5),
  ...listPairs(
    ['textOnBrand', 'textOnBrandSecondary'],
    ['brandBackground', 'brandControlBackground'],
    4.5,
  ),
  ...listPairs(
    ['tabSelected', 'tabInactive', 'brandBackground'],
    ['tabBar', 'tabSelectedBackground'],
    4.5,
  ),
  ...listPairs(['textOnAction'], ['neutralActionBackground', 'destructiveActionBackground'], 4.5),
  ...listPairs(['starSelected', 'chartBar'], ['cardBackground'], 3),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_, colors) => {
  test.each(TOKEN_PAIRS)(
    '%s on %s has a contrast ratio of at least %d',
    (foreground, background, minRatio) => {
      expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        minRatio,
      );
    },
  );
});
