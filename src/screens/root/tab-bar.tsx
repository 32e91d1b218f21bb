import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { flex, Row } from '@/components/box';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { MAX_CONTENT_WIDTH, RADII } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

type Tab = { name: string; pathname: string; title: string; icon: IconName };

export const TABS: Tab[] = [
  { name: 'index', pathname: '/', title: 'Menu', icon: 'menu' },
  { name: 'packs', pathname: '/packs', title: 'Packs', icon: 'packs' },
  { name: 'history', pathname: '/history', title: 'History', icon: 'history' },
  { name: 'settings', pathname: '/settings', title: 'Settings', icon: 'settings' },
];

type TabButtonProps = Pick<BottomTabBarProps, 'emitter'> & {
  tab: Tab;
  /** Set only for the selected tab. */
  selectedRouteKey?: string;
};

const TabButton = memo(function TabButton({
  tab,
  selectedRouteKey,
  emitter,
}: TabButtonProps): ReactElement {
  const isSelected = selectedRouteKey !== undefined;
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  // iOS has no tab role, so the label states the role and the position.
  const isIos = Platform.OS === 'ios';
  const label = isIos ? `${tab.title}, tab, ${TABS.indexOf(tab) + 1} of ${TABS.length}` : tab.title;

  function selectTab(): void {
    // useScrollToTop listens for tabPress.
    if (isSelected)
      emitter.emit({ type: 'tabPress', target: selectedRouteKey, canPreventDefault: true });
    else router.navigate(tab.pathname);
  }

  return (
    <Touchable
      role={isIos ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      onPress={selectTab}
      style={[flex.center, styles.tab]}
    >
      <Icon name={tab.icon} size={26} weight={isSelected ? 'fill' : 'regular'} color={color} />
      <AppText variant="tab" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {tab.title}
      </AppText>
    </Touchable>
  );
});

/** Replaces the library's tab bar, which renders every tab again on each navigation. */
export function TabBar({ state, emitter, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const route = state.routes[state.index];
  return (
    <Row
      role="tablist"
      isCentered
      style={{
        paddingBottom: insets.bottom,
        borderTopWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
      }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          selectedRouteKey={route?.name === tab.name ? route.key : undefined}
          emitter={emitter}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    gap: 2,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    minHeight: 60,
    borderRadius: RADII.input,
  },
});
