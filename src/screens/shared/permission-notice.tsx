import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import type { NotificationKind } from '@/domain/services/notification-service';
import { openSystemSettings } from '@/state/actions/notification-actions';
import { useApp, useAppState } from '@/state/app-provider';

export function PermissionNotice({ kind }: { kind: NotificationKind }): ReactElement | null {
  const app = useApp();
  const isDenied = useAppState((state) => state.deniedNotifications.includes(kind));
  if (!isDenied) return null;
  return (
    <Notice text="Notifications are off for Dopamine Menu. Allow them in your phone’s settings, then switch this on again.">
      <Button
        label="Open phone settings"
        variant="accent"
        isSmall
        onPress={() => openSystemSettings(app)}
      />
    </Notice>
  );
}
