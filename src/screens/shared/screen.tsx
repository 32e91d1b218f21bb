import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, flex } from '@/components/box';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { BottomOverlay } from './bottom-overlay';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

/** The footer, from top to bottom. With large text only primaryAction stays; the rest scroll. */
export type FooterProps = {
  footerNote?: ReactNode;
  primaryAction?: ReactNode;
  secondaryActions?: ReactNode;
};

type ScreenProps = ScreenFrameProps &
  FooterProps & {
    /** Full-width content that continues the header's background. */
    hero?: ReactNode;
    /** A new value scrolls back to the top. */
    contentKey?: string | number;
    /** A form's content offset to scroll to, for each new object and when the keyboard opens. */
    scrollAnchor?: { y: number };
  };

/** A scrolling screen that stays clear of the safe areas and the keyboard. */
export function Screen({
  hero,
  footerNote,
  primaryAction,
  secondaryActions,
  contentKey,
  scrollAnchor,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const { gutter, hasLargeText } = useLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const scrollView = useRef<ScrollViewInstance>(null);
  const heights = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  useEffect(() => {
    if (scrollAnchor) scrollView.current?.scrollTo({ ...scrollAnchor, animated: false });
  }, [scrollAnchor]);

  useEffect(() => {
    if (contentKey !== undefined && isOverflowing)
      scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey, isOverflowing]);

  function updateHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = height;
    setIsOverflowing(heights.current.content > heights.current.viewport + SPACING.xs);
    if (scrollAnchor && name === 'viewport')
      scrollView.current?.scrollTo({ ...scrollAnchor, animated: false });
  }

  const hasFooter = Boolean(primaryAction);
  const bottomPadding = Math.max(bottomInset, SPACING.xxs) + SPACING.xs;
  const dividerColor =
    frameProps.background === 'brand' ? colors.brandVariant : colors.outlineVariant;
  const contentStyle = {
    paddingHorizontal: gutter,
    paddingTop: hero ? 0 : SPACING.xxs,
    paddingBottom: hasFooter ? SPACING.xs : bottomPadding,
  };
  const footerStyle = {
    paddingHorizontal: gutter,
    paddingTop: SPACING.sm,
    paddingBottom: bottomPadding,
    borderTopWidth: 1,
    borderColor: isOverflowing ? dividerColor : 'transparent',
  };

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={scrollAnchor !== undefined}
        keyboardVerticalOffset={-bottomInset}
        style={flex.fill}
      >
        <View style={flex.fill}>
          <ScrollView
            ref={scrollView}
            bounces={!hero}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={flex.grow}
            onLayout={(event) => updateHeight('viewport', event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => updateHeight('content', height)}
          >
            {hero}
            <Column gap="md" style={[flex.grow, contentStyle]}>
              {children}
              {hasLargeText && footerNote}
              {hasLargeText && secondaryActions}
            </Column>
          </ScrollView>
          <BottomOverlay bottomInset={hasFooter ? 0 : bottomInset} />
        </View>
        {hasFooter && (
          <Column gap="xs" style={footerStyle}>
            {!hasLargeText && footerNote}
            {primaryAction}
            {!hasLargeText && secondaryActions}
          </Column>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
