import type { ReactElement } from 'react';

import { useAppTheme } from '@/theme/theme';

import { AppText } from './app-text';
import { Circle } from './circle';

/** Its text scales with size and not with the font setting, because the coin is an image. */
export function PointsCoin({ points, size }: { points: number; size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Circle size={size} color={colors.accentVariant}>
      <Circle size={size * 0.9} color={colors.accent}>
        <AppText
          variant="numeral"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.39 }}
        >
          +{points}
        </AppText>
        <AppText
          style={{ fontSize: size * 0.11, lineHeight: size * 0.14 }}
          variant="label"
          color="onAccent"
          allowFontScaling={false}
        >
          points
        </AppText>
      </Circle>
    </Circle>
  );
}
