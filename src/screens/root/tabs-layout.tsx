import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

const TAB_BAR_HEIGHT = 62;

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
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
      <Tabs.Screen name="index" options={createTabOptions('Menu', 'menu')} />
      <Tabs.Screen name="packs" options={createTabOptions('Packs', 'packs')} />
      <Tabs.Screen name="history" options={createTabOptions('History', 'history')} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
