import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import { IconButton, type IconButtonBackground } from '@/components/icon-button';
import { ClocheIllustration } from '@/components/illustrations/cloche-illustration';
import { Sparkle } from '@/components/illustrations/sparkle';
import { ScallopedEdge } from '@/components/scalloped-edge';
import { formatWeekdayAndPeriod } from '@/domain/time-labels';
import { useAppState } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useLayout } from '@/theme/use-layout';

import { FilterBar } from './filter-bar';
import { openFilters } from '../shared/navigation';
import { PointsBadge } from '../shared/points-badge';
import { HeaderRow } from '../shared/screen-header';
import { useClocheExpression } from '../shared/use-cloche-expression';
import { usePickActivity } from '../shared/use-pick-activity';

function SearchButton({ background }: { background: IconButtonBackground }): ReactElement {
  return (
    <IconButton
      icon="search"
      accessibilityLabel="Search"
      background={background}
      onPress={() => router.navigate('/search')}
    />
  );
}

export function MenuHero(): ReactElement {
  const { colors } = useAppTheme();
  const { gutter, isNarrow, hasLargeText } = useLayout();
  const greeting = formatWeekdayAndPeriod(useAppState((state) => state.now));
  const expression = useClocheExpression();
  const pickActivity = usePickActivity(null);
  return (
    <View style={styles.hero}>
      <View style={{ backgroundColor: colors.brand }}>
        <HeaderRow>
          <AppText
            variant="italic"
            color="onBrandVariant"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={flex.fill}
          >
            {greeting}
          </AppText>
          <SearchButton background="brandVariant" />
          <PointsBadge />
        </HeaderRow>
        <Column gap="md" style={{ paddingHorizontal: gutter, paddingBottom: SPACING.md }}>
          <Row gap="xs">
            <AppText
              role="heading"
              variant={isNarrow ? 'heading' : 'display'}
              color="onBrand"
              style={flex.fill}
            >
              {expression === 'asleep' ? 'The chef is resting' : 'What sounds good?'}
            </AppText>
            {!hasLargeText && (
              <View>
                <ClocheIllustration width={isNarrow ? 54 : 122} expression={expression} />
                <View style={styles.sparkle}>
                  <Sparkle size={isNarrow ? 9 : 14} color={colors.accent} />
                </View>
              </View>
            )}
          </Row>
          <Row gap="sm">
            <Button
              label="Lift the cloche"
              variant="accent"
              onPress={pickActivity}
              style={flex.fill}
            />
            <IconButton
              icon="filters"
              accessibilityLabel="What suits right now?"
              background="brandVariant"
              size={56}
              onPress={() => openFilters(null)}
            />
          </Row>
        </Column>
      </View>
      <ScallopedEdge />
    </View>
  );
}

export function CompactMenuHeader(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.compactHeader, { backgroundColor: colors.background }]}>
      <HeaderRow>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={flex.fill}
        >
          Menu
        </AppText>
        <SearchButton background="surfaceVariant" />
        <PointsBadge />
      </HeaderRow>
      <FilterBar />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: SPACING.sm },
  sparkle: { position: 'absolute', left: SPACING.xxs, top: 0 },
  compactHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
