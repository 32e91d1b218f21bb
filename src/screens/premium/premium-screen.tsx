import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SupportingText } from '@/components/supporting-text';
import { useAnnouncement } from '@/components/use-announcement';
import { BILLING_STATUS_TEXT, openSubscriptionManagement } from '@/state/actions/premium-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectIsAtPickLimit } from '@/state/selectors/menu-selectors';
import { selectIsPremium } from '@/state/selectors/profile-selectors';

import { BenefitList } from './benefit-list';
import { PremiumLayout } from './premium-layout';
import { PremiumOffer } from './premium-offer';
import { goBack } from '../shared/navigation';

function ActiveSubscription({ isNew }: { isNew: boolean }): ReactElement {
  const app = useApp();
  const text = isNew ? BILLING_STATUS_TEXT.purchased : 'You’re already subscribed. Thank you.';
  useAnnouncement(text);
  return (
    <PremiumLayout
      expression="delighted"
      title={isNew ? 'Come on in' : 'The kitchen is yours'}
      subtitle="with Premium"
      primaryAction={<Button label="Carry on" onPress={goBack} />}
      secondaryActions={
        <Button
          label="Manage subscription"
          variant="text"
          onPress={() => openSubscriptionManagement(app)}
        />
      }
    >
      <SupportingText variant="body" text={text} />
      <Card isPadded>
        <BenefitList />
      </Card>
    </PremiumLayout>
  );
}

export function PremiumScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const isPremium = useAppState(selectIsPremium);
  const isAtPickLimit = useAppState(selectIsAtPickLimit);
  const [wasPremium] = useState(isPremium);
  if (isPremium) return <ActiveSubscription isNew={!wasPremium} />;
  return <PremiumOffer isPickLimit={reason === 'pick-limit' && isAtPickLimit} />;
}
