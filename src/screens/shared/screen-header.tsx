import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { flex, Row } from '@/components/box';
import { IconButton, type IconButtonBackground } from '@/components/icon-button';
import { SPACING } from '@/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useLayout } from '@/theme/use-layout';

import { goBack } from './navigation';

export const HEADER_ROW_HEIGHT = 60;

export function HeaderRow({ children }: { children: ReactNode }): ReactElement {
  const { gutter } = useLayout();
  return (
    <Row
      gap="sm"
      style={{
        minHeight: HEADER_ROW_HEIGHT,
        paddingHorizontal: gutter,
        paddingVertical: SPACING.xs,
      }}
    >
      {children}
    </Row>
  );
}

type ScreenHeaderProps = {
  title?: string;
  /** Shows Close instead of Back, for a screen that slides up from the bottom. */
  isModal?: boolean;
  buttonBackground?: IconButtonBackground;
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  isModal,
  buttonBackground,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <HeaderRow>
      <IconButton
        icon={isModal ? 'close' : 'back'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        background={buttonBackground}
        onPress={goBack}
      />
      <Row
        isWrapping
        style={[
          flex.fill,
          { columnGap: SPACING.xs, justifyContent: title ? 'space-between' : 'flex-end' },
        ]}
      >
        {title && (
          <AppText
            role="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            variant={children === undefined ? 'heading' : 'subheading'}
            color={buttonBackground === 'brandVariant' ? 'onBrand' : 'onSurface'}
          >
            {title}
          </AppText>
        )}
        {children}
      </Row>
    </HeaderRow>
  );
}

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <HeaderRow>
      <AppText role="heading" variant="display" style={flex.fill}>
        {title}
      </AppText>
      {children}
    </HeaderRow>
  );
}
