import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

export const FONT_ASSETS = {
  Figtree_500Medium,
  Figtree_700Bold,
  Fraunces_400Regular_Italic,
  Fraunces_600SemiBold,
};

type FontFamily = keyof typeof FONT_ASSETS;

/** Has no fontWeight or fontStyle, which would make Android synthesise one or drop the font. */
type FontStyle = { fontFamily: FontFamily; fontSize: number; lineHeight: number };

function createFontStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number): FontStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_STYLES = {
  numeral: createFontStyle('Fraunces_600SemiBold', 54, 64),
  display: createFontStyle('Fraunces_600SemiBold', 33, 39),
  title: createFontStyle('Fraunces_600SemiBold', 27, 33),
  heading: createFontStyle('Fraunces_600SemiBold', 23, 29),
  subheading: createFontStyle('Fraunces_600SemiBold', 19, 24),
  italic: createFontStyle('Fraunces_400Regular_Italic', 17, 23),
  italicSmall: createFontStyle('Fraunces_400Regular_Italic', 15, 21),
  body: createFontStyle('Figtree_500Medium', 17, 25),
  bodySmall: createFontStyle('Figtree_500Medium', 15, 21),
  caption: createFontStyle('Figtree_500Medium', 14, 20),
  button: createFontStyle('Figtree_700Bold', 17, 22),
  label: createFontStyle('Figtree_700Bold', 16, 21),
  labelSmall: createFontStyle('Figtree_700Bold', 14, 19),
  tab: createFontStyle('Figtree_700Bold', 12, 16),
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** The limit for text in a fixed bar, which would otherwise leave no height for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Body text can exceed 200%. Headings scale less, so that one word still fits a 320 dp line. */
const MAX_SCALED_FONT_SIZE = 40;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize, 1);
}
