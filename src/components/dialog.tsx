import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { AppText } from './app-text';
import { Column } from './box';
import { useDialogRegistration } from './dialog-host';
import { ClocheLid, type ClocheExpression } from './illustrations/cloche-illustration';
import { Reveal } from './reveal';
import { SupportingText } from './supporting-text';
import { useAnnouncement } from './use-announcement';

const MAX_DIALOG_WIDTH = 400;

type DialogProps = {
  title: string;
  text: string;
  expression?: ClocheExpression;
  /** Handles the backdrop and Android's back button. Without it, both are ignored. */
  onDismiss?(): void;
  children: ReactNode;
};

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  text,
  expression = 'curious',
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { colors } = useAppTheme();
  const { contentWidth, windowHeight, isCompact } = useLayout();
  useDialogRegistration();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  // A notification or a link can change the screen beneath the dialog.
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) onDismiss?.();
  }, [isScreenFocused, onDismiss]);

  return (
    <Portal>
      <Reveal effect="fade" style={StyleSheet.absoluteFill}>
        <Modal
          visible
          dismissable={onDismiss !== undefined}
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Dismiss"
          contentContainerStyle={[
            styles.dialog,
            { width: Math.min(contentWidth, MAX_DIALOG_WIDTH), backgroundColor: colors.surface },
          ]}
        >
          <View
            role="alertdialog"
            aria-label={title}
            style={{ maxHeight: windowHeight * 0.88, padding: isCompact ? SPACING.md : SPACING.xl }}
          >
            <ScrollView bounces={false} persistentScrollbar contentContainerStyle={styles.content}>
              {!isCompact && (
                <Column isCentered>
                  <ClocheLid width={104} expression={expression} />
                </Column>
              )}
              <AppText role="heading" variant="heading" isCentered>
                {title}
              </AppText>
              <SupportingText variant="body" text={text} />
            </ScrollView>
            <Column gap="xs" style={styles.actions}>
              {children}
            </Column>
          </View>
        </Modal>
      </Reveal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: RADII.sheet },
  content: { gap: SPACING.xs },
  actions: { marginTop: SPACING.md },
});
