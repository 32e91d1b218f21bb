import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './metrics';

type Layout = {
  windowWidth: number;
  windowHeight: number;
  contentWidth: number;
  /** The horizontal padding that centres a column of contentWidth. */
  gutter: number;
  /** The factor by which a screen's main illustration grows on a tablet. */
  artworkScale: number;
  /** True if illustrations must shrink to leave height for the text. */
  isCompact: boolean;
  /** True if a row has too little width for its optional decoration. */
  isNarrow: boolean;
  /** True if rows must stack and secondary actions must scroll. */
  hasLargeText: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isSmallPhone = width < 360;
  const hasLargeText = fontScale > 1.3;
  const gutter = Math.max(isSmallPhone ? SPACING.md : SPACING.lg, (width - MAX_CONTENT_WIDTH) / 2);
  return {
    windowWidth: width,
    windowHeight: height,
    contentWidth: width - 2 * gutter,
    gutter,
    artworkScale: width >= MAX_CONTENT_WIDTH && height >= 1100 ? 1.6 : 1,
    isCompact: height < 740 || hasLargeText,
    isNarrow: isSmallPhone || hasLargeText,
    hasLargeText,
  };
}
