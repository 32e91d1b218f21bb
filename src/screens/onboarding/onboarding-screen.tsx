import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import { completeOnboarding } from '@/state/actions/profile-actions';
import { useApp } from '@/state/app-provider';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { OnboardingPanel, PANELS } from './onboarding-panel';
import { useRestoreFlow } from '../backup/use-restore-flow';
import { Screen } from '../shared/screen';

function PageIndicator({ pageIndex }: { pageIndex: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row
      accessible
      aria-label={`Page ${pageIndex + 1} of ${PANELS.length}`}
      gap="xs"
      isCentered
      style={{ paddingBottom: SPACING.sm }}
    >
      {PANELS.map((panel, index) => (
        <View
          key={panel.title}
          style={{
            width: index === pageIndex ? SPACING.xl : SPACING.xs,
            height: SPACING.xs,
            borderRadius: RADII.full,
            backgroundColor: index === pageIndex ? colors.accent : colors.onBrandVariant,
          }}
        />
      ))}
    </Row>
  );
}

export function OnboardingScreen(): ReactElement {
  const app = useApp();
  const { windowWidth, gutter } = useLayout();
  const isMotionReduced = useReducedMotion();
  const { startRestore, restoreDialog } = useRestoreFlow();
  const pager = useRef<ScrollViewInstance>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex >= PANELS.length - 1;

  function showNextPage(): void {
    pager.current?.scrollTo({ x: (pageIndex + 1) * windowWidth, animated: !isMotionReduced });
  }

  return (
    <Screen
      background="brand"
      header={
        <Row style={[flex.spaceBetween, { paddingHorizontal: gutter - SPACING.sm }]}>
          <Button
            label="Restore a backup"
            variant="textOnBrand"
            isSmall
            onPress={startRestore}
            style={flex.shrink}
          />
          {!isLastPage && (
            <Button label="Skip" variant="textOnBrand" onPress={() => completeOnboarding(app)} />
          )}
        </Row>
      }
      contentKey={pageIndex}
      primaryAction={
        <>
          <PageIndicator pageIndex={pageIndex} />
          <Button
            label={isLastPage ? 'Start' : 'Next'}
            variant="accent"
            onPress={isLastPage ? () => completeOnboarding(app) : showNextPage}
          />
        </>
      }
    >
      <ScrollView
        ref={pager}
        aria-label="Introduction"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / windowWidth))
        }
        style={{ marginHorizontal: -gutter }}
      >
        {PANELS.map((panel, index) => (
          <OnboardingPanel key={panel.title} panel={panel} isActive={index === pageIndex} />
        ))}
      </ScrollView>
      {restoreDialog}
    </Screen>
  );
}
