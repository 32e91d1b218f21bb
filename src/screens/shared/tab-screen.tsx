import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flex, Row } from '@/components/box';
import { useLayout } from '@/theme/use-layout';

import { BottomOverlay } from './bottom-overlay';
import { CurrentActivityBar } from './current-activity-bar';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

/** The padding of a tab's list. Its last row scrolls clear of the floating controls. */
export function useTabContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { gutter } = useLayout();
  return { paddingHorizontal: gutter, paddingBottom: 88 };
}

type TabScreenProps = ScreenFrameProps & { floatingButton?: ReactNode };

export function TabScreen({
  floatingButton,
  children,
  ...frameProps
}: TabScreenProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <View style={flex.fill}>{children}</View>
      <BottomOverlay>
        <Row gap="xs" style={styles.floatingRow}>
          <CurrentActivityBar />
          {floatingButton}
        </Row>
      </BottomOverlay>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  floatingRow: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
