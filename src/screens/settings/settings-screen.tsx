import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconRow, LinkRow } from '@/components/icon-row';
import { PremiumBanner } from '@/components/premium-banner';
import { eraseAllData } from '@/state/actions/data-actions';
import { showMessage } from '@/state/actions/message-actions';
import {
  BILLING_STATUS_TEXT,
  openSubscriptionManagement,
  restorePurchases,
} from '@/state/actions/premium-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectIsPremium } from '@/state/selectors/profile-selectors';
import { SPACING } from '@/theme/metrics';

import { ReminderCard } from './reminder-card';
import { openHiddenItems, openPremium } from '../shared/navigation';
import { PermissionNotice } from '../shared/permission-notice';
import { TabHeader } from '../shared/screen-header';
import { TabScreen, useTabContentPadding } from '../shared/tab-screen';

function RestorePurchasesRow(): ReactElement {
  const app = useApp();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restoreAndReport(): Promise<void> {
    setIsRestoring(true);
    showMessage(app, BILLING_STATUS_TEXT[await restorePurchases(app)]);
    setIsRestoring(false);
  }

  return (
    <IconRow
      title="Restore purchases"
      subtitle={isRestoring ? 'Asking the store…' : undefined}
      aria-busy={isRestoring}
      icon="refresh"
      tint="indigo"
      onPress={restoreAndReport}
    />
  );
}

function EraseRow(): ReactElement {
  const app = useApp();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconRow
        title="Erase all data"
        icon="trash"
        tint="red"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Erase all data?"
          text="Your points, packs, history and own activities leave this phone for good. A subscription continues until you cancel it in the store."
          confirmLabel="Erase everything"
          cancelLabel="Keep my data"
          onConfirm={() => eraseAllData(app)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const app = useApp();
  const isPremium = useAppState(selectIsPremium);
  const padding = useTabContentPadding();
  return (
    <TabScreen header={<TabHeader title="Settings" />}>
      <ScrollView contentContainerStyle={[padding, { gap: SPACING.sm }]}>
        <PremiumBanner
          title={isPremium ? 'You have Premium' : 'You’re on the free menu'}
          subtitle={isPremium ? 'The whole kitchen is yours' : 'See what Premium adds'}
          icon="forward"
          onPress={openPremium}
        />
        <ReminderCard />
        <PermissionNotice kind="reminder" />
        <Card>
          <LinkRow
            title="Menu preferences"
            icon="filters"
            tint="green"
            onPress={() => router.navigate('/preferences')}
          />
          <LinkRow title="Hidden items" icon="hidden" tint="teal" onPress={openHiddenItems} />
          <LinkRow
            title="History"
            icon="history"
            tint="pink"
            onPress={() => router.navigate('/history')}
          />
        </Card>
        <Card>
          <LinkRow
            title="Backup and export"
            icon="share"
            tint="indigo"
            onPress={() => router.navigate('/backup')}
          />
          {isPremium && (
            <IconRow
              title="Manage subscription"
              icon="payment"
              tint="indigo"
              onPress={() => openSubscriptionManagement(app)}
            />
          )}
          <RestorePurchasesRow />
          <EraseRow />
        </Card>
        <Card>
          <LinkRow
            title="About"
            icon="info"
            tint="amber"
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </ScrollView>
    </TabScreen>
  );
}
