import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, flex } from '@/components/box';
import { SPACING } from '@/theme/metrics';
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
  const { gutter, hasLargeText } = useLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const scrollView = useRef<ScrollViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (scrollAnchor) scrollView.current?.scrollTo(scrollAnchor);
  }, [scrollAnchor, viewportHeight]);

  const isFooterFixed = Boolean(footer) && !hasLargeText;
  const footerView = (
    <Column
      gap="xs"
      style={{
        paddingHorizontal: gutter,
        paddingTop: SPACING.xs,
        paddingBottom: bottomInset + SPACING.sm,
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
        <View
          style={flex.fill}
          onLayout={(event) => scrollAnchor && setViewportHeight(event.nativeEvent.layout.height)}
        >
          <ScrollView
            ref={scrollView}
            bounces={!hero}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={flex.grow}
          >
            {hero}
            <Column
              gap="md"
              style={[flex.grow, { paddingHorizontal: gutter, paddingBottom: SPACING.xs }]}
            >
              {children}
            </Column>
            {!isFooterFixed && footerView}
          </ScrollView>
          <BottomOverlay bottomInset={isFooterFixed ? 0 : bottomInset} />
        </View>
        {isFooterFixed && footerView}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
