import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { getHitSlop, RADII } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { flex } from './box';
import { Icon, type IconName, type IconProps } from './icon';
import { Touchable, type PressHandler } from './touchable';

const CONTENT_COLORS = {
  surface: 'onSurface',
  surfaceVariant: 'onSurface',
  brandVariant: 'onBrand',
  onBrand: 'brand',
} satisfies Partial<Record<ColorName, ColorName>>;

export type IconButtonBackground = keyof typeof CONTENT_COLORS;

type IconButtonProps = Pick<IconProps, 'weight' | 'tint'> & {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  background?: IconButtonBackground;
  size?: number;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  background = 'surfaceVariant',
  size = 44,
  weight,
  tint,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      hitSlop={getHitSlop(size)}
      style={[
        flex.center,
        {
          width: size,
          height: size,
          borderRadius: RADII.full,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} color={CONTENT_COLORS[background]} weight={weight} tint={tint} />
    </Touchable>
  );
}
