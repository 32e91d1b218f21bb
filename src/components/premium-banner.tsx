import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import type { TintName } from '@/theme/tints';
import { useLayout } from '@/theme/use-layout';

import { AppText } from './app-text';
import { flex } from './box';
import { Icon, type IconName } from './icon';
import { CourseIllustration } from './illustrations/course-illustration';
import { Touchable, type PressHandler } from './touchable';

type PremiumBannerProps = {
  title: string;
  subtitle: string;
  icon: IconName;
  /** Without a tint, the banner has the brand colour. */
  tint?: TintName;
  onPress: PressHandler;
};

export function PremiumBanner({
  title,
  subtitle,
  icon,
  tint,
  onPress,
}: PremiumBannerProps): ReactElement {
  const { colors, tints } = useAppTheme();
  const { isNarrow } = useLayout();
  const backgroundColor = tint ? tints[tint].container : colors.brand;
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[flex.row, styles.banner, { backgroundColor }]}
    >
      {!isNarrow && <CourseIllustration course="special" size={48} />}
      <View style={flex.fill}>
        <AppText variant="subheading" color={tint ? 'onSurface' : 'onBrand'}>
          {title}
        </AppText>
        <AppText variant="caption" color="onBrandVariant" tint={tint}>
          {subtitle}
        </AppText>
      </View>
      <Icon name={icon} weight={icon === 'lock' ? 'fill' : 'bold'} color="onBrand" tint={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
