import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { AppText } from './app-text';
import { flex } from './box';
import { Button } from './button';
import { Reveal } from './reveal';

type MessageBarProps = { text: string; onUndo?(): unknown; onDismiss(): void };

export function MessageBar({ text, onUndo, onDismiss }: MessageBarProps): ReactElement {
  const { colors } = useAppTheme();

  function undoAction(): unknown {
    onDismiss();
    return onUndo?.();
  }

  return (
    <Reveal
      effect="fade"
      style={[
        flex.row,
        styles.bar,
        !onUndo && styles.passThrough,
        { backgroundColor: colors.onSurface },
      ]}
    >
      <AppText variant="labelSmall" color="background" style={styles.text}>
        {text}
      </AppText>
      {onUndo && <Button label="Undo" variant="accent" isSmall onPress={undoAction} />}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xxs,
    borderRadius: RADII.card + SPACING.xxs,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
