import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/box';
import {
  ClocheIllustration,
  type ClocheExpression,
} from '@/components/illustrations/cloche-illustration';
import { CourseIllustration } from '@/components/illustrations/course-illustration';
import { ScallopedEdge } from '@/components/scalloped-edge';
import { Sparkles } from '@/components/sparkles';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';

type PremiumLayoutProps = {
  /** Shows the cloche instead of the chef's hat. */
  expression?: ClocheExpression;
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
};

export function PremiumLayout({
  expression,
  title,
  subtitle,
  footer,
  children,
}: PremiumLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const { gutter, isCompact } = useLayout();
  const artworkSize = isCompact ? 56 : 96;
  return (
    <Screen
      headerBackground="brand"
      hero={
        <View style={{ marginBottom: SPACING.md }}>
          <View style={styles.header}>
            <ScreenHeader isModal buttonBackground="brandVariant" />
          </View>
          <Column
            isCentered
            style={{
              backgroundColor: colors.brand,
              paddingHorizontal: gutter,
              paddingVertical: SPACING.sm,
            }}
          >
            <Sparkles layout="sides">
              {expression ? (
                <ClocheIllustration width={artworkSize * 1.5} expression={expression} />
              ) : (
                <CourseIllustration course="special" size={artworkSize} />
              )}
            </Sparkles>
            <AppText
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              color="onBrand"
              isCentered
              style={{ marginTop: SPACING.xxs }}
            >
              {title}
            </AppText>
            <AppText variant="italic" color="onBrandVariant" isCentered>
              {subtitle}
            </AppText>
          </Column>
          <ScallopedEdge />
        </View>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
});
