import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { NotificationKind } from '@/domain/services/notification-service';
import type { Unsubscribe } from '@/domain/services/unsubscribe';

/** useLastNotificationResponse would ignore every tap after the first with the same identifier. */
export function addTapListener(listener: (kind: NotificationKind) => void): Unsubscribe {
  function reportTap(response: NotificationResponse): void {
    // The library retains every response, and the next subscriber would read it as a launch tap.
    clearLastNotificationResponse();
    const { identifier } = response.notification.request;
    if (identifier === 'reminder' || identifier === 'timer') listener(identifier);
  }

  const subscription = addNotificationResponseReceivedListener(reportTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}
