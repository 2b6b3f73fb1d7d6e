import { palettes, type ColorName } from './tokens';

const TEXT_ON_SURFACE: [ColorName, ColorName][] = [
  ...(['foreground', 'secondary', 'primary', 'error'] as const).flatMap(text =>
    (['background', 'card', 'inset'] as const).map(
      (surface): [ColorName, ColorName] => [text, surface],
    ),
  ),
  ['primary', 'primary-tint'],
  ['success', 'success-tint'],
  ['warning', 'warning-tint'],
  ['error', 'error-tint'],
  ['on-brand', 'accent'],
  ['on-brand', 'danger'],
  ['on-brand', 'toast'],
  ['on-brand-muted', 'brand-deep'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'] as const)('the %s palette', scheme => {
  test.each(TEXT_ON_SURFACE)(
    'has a contrast of 4.5 for %s on %s',
    (text, surface) => {
      const luminances = [text, surface].map(
        name => getLuminance(palettes[scheme][name]) + 0.05,
      );

      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
