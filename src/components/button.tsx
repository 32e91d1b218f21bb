import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { AppText } from './app-text';
import { flex } from './box';
import { Icon, type IconName } from './icon';
import { Touchable, type PressHandler } from './touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'accent' | 'brand' | 'danger' | 'text' | 'link' | 'textOnBrand';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceVariant', content: 'onSurface' },
  accent: { background: 'accent', content: 'onAccent' },
  brand: { background: 'brandVariant', content: 'onBrand' },
  danger: { background: 'error', content: 'onError' },
  text: { content: 'onSurfaceVariant' },
  link: { content: 'primary' },
  textOnBrand: { content: 'onBrandVariant' },
};

type ButtonProps = {
  label: string;
  /** Replaces label for screen readers, where label alone would be ambiguous. */
  accessibilityLabel?: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Paper's Button truncates its label to one line. This one wraps at large font sizes. */
export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const isLarge = background !== undefined && !isSmall;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background], paddingHorizontal: SPACING.lg },
        isLarge && styles.large,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={isLarge ? 20 : 16} />}
      <AppText
        variant={isLarge ? 'button' : isSmall ? 'labelSmall' : 'label'}
        color={content}
        isCentered
        style={flex.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  large: { minHeight: 56 },
});
