import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './app-text';
import { Column } from './box';

type SectionProps = { title: string; description?: string; children?: ReactNode };

export function Section({ title, description, children }: SectionProps): ReactElement {
  return (
    <Column gap="xs">
      <View style={styles.heading}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.xxs, paddingTop: SPACING.xs },
});
