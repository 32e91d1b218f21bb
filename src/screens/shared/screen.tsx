import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, flex } from '@/components/box';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { BottomOverlay } from './bottom-overlay';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

type ScreenProps = ScreenFrameProps & {
  /** Full-width content that continues the header's background. */
  hero?: ReactNode;
  /** The actions. They stay at the bottom, except at large font sizes, where they scroll. */
  footer?: ReactNode;
  /** A form's content offset to scroll to, for each new object and when the keyboard opens. */
  scrollAnchor?: { y: number };
};

/** A scrolling screen that stays clear of the safe areas and the keyboard. */
export function Screen({
  hero,
  footer,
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
    if (scrollAnchor) scrollView.current?.scrollTo(scrollAnchor);
  }, [scrollAnchor]);

  function updateHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = Math.round(height);
    setIsOverflowing(heights.current.content > heights.current.viewport + SPACING.xs);
    if (scrollAnchor && name === 'viewport') scrollView.current?.scrollTo(scrollAnchor);
  }

  const dividerColor =
    frameProps.background === 'brand' ? colors.brandVariant : colors.outlineVariant;
  const isFooterFixed = Boolean(footer) && !hasLargeText;
  const footerView = (
    <Column
      gap="xs"
      style={{
        paddingHorizontal: gutter,
        paddingTop: SPACING.sm,
        paddingBottom: Math.max(bottomInset, SPACING.xxs) + SPACING.xs,
      }}
    >
      {footer}
    </Column>
  );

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
            <Column
              gap="md"
              style={[
                flex.grow,
                {
                  paddingHorizontal: gutter,
                  paddingTop: hero ? 0 : SPACING.xxs,
                  paddingBottom: SPACING.xs,
                },
              ]}
            >
              {children}
            </Column>
            {!isFooterFixed && footerView}
          </ScrollView>
          <BottomOverlay bottomInset={isFooterFixed ? 0 : bottomInset} />
        </View>
        {isFooterFixed && (
          <View
            style={{ borderTopWidth: 1, borderColor: isOverflowing ? dividerColor : 'transparent' }}
          >
            {footerView}
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
