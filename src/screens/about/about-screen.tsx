import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { LinkRow } from '@/components/icon-row';
import { useApp } from '@/state/app-provider';

import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';

export function AboutScreen(): ReactElement {
  const { device } = useApp().services;
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <View>
        <EmptyState
          isSmall
          expression="happy"
          title="Dopamine Menu"
          text={`Version ${device.getAppVersion()}`}
        />
      </View>
      <Card>
        <LinkRow
          title="Privacy"
          subtitle="What you do stays on your phone"
          icon="lock"
          tint="teal"
          onPress={() => router.navigate('/privacy')}
        />
        <LinkRow
          title="Terms"
          subtitle="Short, and in plain words"
          icon="document"
          tint="indigo"
          onPress={() => router.navigate('/terms')}
        />
      </Card>
      <AppText variant="italicSmall" color="onSurfaceVariant" isCentered>
        Dopamine Menu suggests small things to do. It is not medical care, and it doesn’t diagnose
        or treat anything.
      </AppText>
    </Screen>
  );
}
