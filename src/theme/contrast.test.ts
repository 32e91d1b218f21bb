import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';
import { DARK_TINTS, LIGHT_TINTS } from './tints';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ['onSurface', 'background'],
  ['onSurface', 'surface'],
  ['onSurface', 'surfaceVariant'],
  ['onSurfaceVariant', 'background'],
  ['onSurfaceVariant', 'surface'],
  ['primary', 'surface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onAccent', 'accent'],
  ['onBrand', 'brand'],
  ['onBrand', 'brandVariant'],
  ['onBrandVariant', 'brand'],
  ['onBrandVariant', 'brandVariant'],
  ['accent', 'brand'],
];

/** Field borders, switches and radio marks. A progress bar repeats its value as text. */
const GRAPHIC_PAIRS: ColorPair[] = [
  ['outline', 'background'],
  ['outline', 'surface'],
  ['primary', 'background'],
  ['error', 'background'],
  ['onPrimary', 'outline'],
];

/** Relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  function getLinearChannel(index: number) {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast gives the known ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  { name: 'light', colors: LIGHT_COLORS, tints: LIGHT_TINTS },
  { name: 'dark', colors: DARK_COLORS, tints: DARK_TINTS },
])('WCAG AA contrast in the $name theme', ({ colors, tints }) => {
  test.each(TEXT_PAIRS)('%s text on %s', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('%s graphics on %s', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  describe.each(Object.entries(tints))('%s tint', (_name, { content, container }) => {
    test.each([
      ['content on container', content, container],
      ['content on surface', content, colors.surface],
      ['content on background', content, colors.background],
      ['onSurface on container', colors.onSurface, container],
      ['onSurfaceVariant on container', colors.onSurfaceVariant, container],
    ])('%s', (_pair, foreground, background) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});
