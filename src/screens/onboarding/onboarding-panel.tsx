import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, flex } from '@/components/box';
import { Circle } from '@/components/circle';
import { Sparkles } from '@/components/sparkles';
import { useAnnouncement } from '@/components/use-announcement';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { MenuArtwork, PickArtwork, PointsArtwork } from './onboarding-artwork';

type Panel = { title: string; text: string; Artwork: ComponentType<{ size: number }> };

export const PANELS: Panel[] = [
  {
    title: 'Free time?\nHere’s the menu.',
    text: 'Small, specific things to do, from thirty seconds to half an hour.',
    Artwork: MenuArtwork,
  },
  {
    title: 'Can’t choose?\nThe chef will.',
    text: 'Lift the cloche and get one small thing to do. No thinking needed.',
    Artwork: PickArtwork,
  },
  {
    title: 'Every little thing\ncounts the same.',
    text: 'Ten points each, and points unlock new packs. No streaks, ever.',
    Artwork: PointsArtwork,
  },
];

export function OnboardingPanel({
  panel,
  isActive,
}: {
  panel: Panel;
  isActive: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  const { windowWidth, windowHeight, contentWidth, gutter, isCompact, hasLargeText } = useLayout();
  const size = Math.min(contentWidth * 0.88, windowHeight * (hasLargeText ? 0.22 : 0.4));
  useAnnouncement(isActive ? `${panel.title} ${panel.text}` : null);
  return (
    <Column
      aria-hidden={!isActive}
      isCentered
      style={{ width: windowWidth, paddingHorizontal: gutter }}
    >
      <View aria-hidden style={[flex.center, styles.artwork, !hasLargeText && flex.grow]}>
        <Sparkles layout="corners">
          <Circle size={size} color={colors.brandVariant}>
            <panel.Artwork size={size} />
          </Circle>
        </Sparkles>
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          color="onBrand"
          isCentered
        >
          {panel.title}
        </AppText>
        <AppText variant="body" color="onBrandVariant" isCentered>
          {panel.text}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { paddingVertical: SPACING.sm },
  text: { width: '100%', maxWidth: 330, paddingBottom: SPACING.xs },
});
