import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/box';
import { Card } from '@/components/card';
import { ClocheLid } from '@/components/illustrations/cloche-illustration';
import { useAnnouncement } from '@/components/use-announcement';
import { BILLING_STATUS_TEXT } from '@/state/actions/premium-actions';
import { SPACING } from '@/theme/metrics';

/** Replaces the products until the store has provided them. */
export function StoreStatusCard({ isLoading }: { isLoading: boolean }): ReactElement {
  const text = isLoading ? 'Asking the store for today’s prices' : BILLING_STATUS_TEXT.unavailable;
  useAnnouncement(isLoading ? null : text);
  return (
    <Card>
      <Column gap="xs" isCentered style={{ padding: SPACING.sm }}>
        <ClocheLid width={88} expression={isLoading ? 'curious' : 'apologetic'} />
        <AppText variant="label" isCentered>
          {text}
        </AppText>
      </Column>
    </Card>
  );
}
