import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import type { TintName } from '@/theme/tints';

import { AppText } from './app-text';
import { flex, Row } from './box';
import { Icon, type IconName } from './icon';

type TagProps = { label: string; icon?: IconName; tint?: TintName };

export function Tag({ label, icon, tint }: TagProps): ReactElement {
  const { colors, tints } = useAppTheme();
  const backgroundColor = tint ? tints[tint].container : colors.surfaceVariant;
  return (
    <Row gap="xxs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} tint={tint} />}
      <AppText variant="labelSmall" tint={tint} style={flex.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.card,
  },
});
