import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/box';
import { IconButton } from '@/components/icon-button';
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

import { goBack } from '../shared/navigation';
import { Screen, type FooterProps } from '../shared/screen';
import { HEADER_ROW_HEIGHT } from '../shared/screen-header';

type PremiumLayoutProps = FooterProps & {
  /** Shows the cloche instead of the chef's hat. */
  expression?: ClocheExpression;
  title: string;
  subtitle: string;
  children: ReactNode;
};

export function PremiumLayout({
  expression,
  title,
  subtitle,
  children,
  ...footerProps
}: PremiumLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const { gutter, isCompact, artworkScale } = useLayout();
  const artworkSize = isCompact ? 56 : 96 * artworkScale;
  return (
    <Screen
      headerBackground="brand"
      header={
        <Column
          isCentered
          style={{
            minHeight: HEADER_ROW_HEIGHT,
            paddingTop: SPACING.xs,
            paddingBottom: SPACING.xxs,
          }}
        >
          <View style={{ position: 'absolute', top: SPACING.xs, left: gutter }}>
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              background="brandVariant"
              onPress={goBack}
            />
          </View>
          <Sparkles layout="sides">
            {expression ? (
              <ClocheIllustration width={artworkSize * 1.5} expression={expression} />
            ) : (
              <CourseIllustration course="special" size={artworkSize} />
            )}
          </Sparkles>
        </Column>
      }
      hero={
        <View style={{ marginBottom: SPACING.md }}>
          <Column
            isCentered
            style={{
              backgroundColor: colors.brand,
              paddingHorizontal: gutter,
              paddingBottom: SPACING.sm,
            }}
          >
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
      {...footerProps}
    >
      {children}
    </Screen>
  );
}
