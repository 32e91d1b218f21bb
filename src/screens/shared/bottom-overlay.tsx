import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/box';
import { MessageBar } from '@/components/message-bar';
import { dismissMessage } from '@/state/actions/message-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-layout';

type BottomOverlayProps = { bottomInset?: number; children?: ReactNode };

/** Floats the current message, and children below it, over the bottom of its parent. */
export function BottomOverlay({ bottomInset = 0, children }: BottomOverlayProps): ReactElement {
  const app = useApp();
  const message = useAppState((state) => state.message);
  const isFocused = useIsFocused();
  const sideInset = useLayout().gutter - SPACING.xs;
  return (
    <Column
      gap="xs"
      style={[
        styles.overlay,
        { left: sideInset, right: sideInset, bottom: bottomInset + SPACING.xs },
      ]}
    >
      {message && isFocused && (
        <MessageBar
          key={message.id}
          text={message.text}
          onUndo={message.undoAction}
          onDismiss={() => dismissMessage(app, message.id)}
        />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'box-none' } });
