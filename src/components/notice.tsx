import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Column } from './box';
import { FieldMessage } from './field-message';

/** A note that stays on screen, with an optional button as its child. */
export function Notice({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  const { tints } = useAppTheme();
  return (
    <Column gap="xs" style={[styles.notice, { backgroundColor: tints.amber.container }]}>
      <FieldMessage text={text} isError={false} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.sm, borderRadius: RADII.input } });
