import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

const TAB_BAR_HEIGHT = 62;

type Tab = { name: string; title: string; icon: IconName };

const TABS: Tab[] = [
  { name: 'index', title: 'Menu', icon: 'menu' },
  { name: 'packs', title: 'Packs', icon: 'packs' },
  { name: 'history', title: 'History', icon: 'history' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

function createTabOptions({ title, icon }: Tab, index: number): BottomTabNavigationOptions {
  return {
    title,
    // iOS has no tab role, and a custom tabBarLabel turns off the library's spoken position.
    tabBarAccessibilityLabel:
      Platform.OS === 'ios' ? `${title}, tab, ${index + 1} of ${TABS.length}` : title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={icon}
        size={26}
        weight={focused ? 'fill' : 'regular'}
        color={focused ? 'primary' : 'onSurfaceVariant'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="tab"
        color={focused ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
    ),
  };
}

export function TabsLayout(): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xxs,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      {TABS.map((tab, index) => (
        <Tabs.Screen key={tab.name} name={tab.name} options={createTabOptions(tab, index)} />
      ))}
    </Tabs>
  );
}
