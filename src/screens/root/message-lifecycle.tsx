import { useEffect, type ReactElement } from 'react';

import { useAnnouncement } from '@/components/use-announcement';
import { dismissMessage } from '@/state/actions/message-actions';
import { useApp, useAppState } from '@/state/app-provider';
import type { Message } from '@/state/app-state';

const MESSAGE_TIMEOUT_MS = 5000;
const UNDO_TIMEOUT_MS = 10_000;

const UNDO_HINT = 'Undo is at the bottom of the screen.';

function MessageEffects({ message }: { message: Message }): null {
  const app = useApp();
  useAnnouncement(message.undoAction ? `${message.text} ${UNDO_HINT}` : message.text);
  useEffect(() => {
    const timeoutMs = message.undoAction ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeoutId = setTimeout(() => dismissMessage(app, message.id), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [app, message]);
  return null;
}

/**
 * Announces each message once and dismisses it after its timeout. MessageBar cannot, because it
 * mounts again on every screen that gains focus.
 */
export function MessageLifecycle(): ReactElement | null {
  const message = useAppState((state) => state.message);
  return message && <MessageEffects key={message.id} message={message} />;
}
