import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import type { TintName } from '@/theme/tints';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';

type AppTextProps = TextProps & {
  variant: TextVariant;
  color?: ColorName;
  /** Uses the tint's content colour instead of color. */
  tint?: TintName;
  isCentered?: boolean;
};

export function AppText({
  variant,
  color = 'onSurface',
  tint,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tints } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        {
          color: tint ? tints[tint].content : colors[color],
          textAlign: isCentered ? 'center' : undefined,
          maxWidth: '100%',
        },
        style,
      ]}
    />
  );
}
