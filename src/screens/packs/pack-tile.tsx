import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { flex, Row } from '@/components/box';
import { Circle } from '@/components/circle';
import { Icon } from '@/components/icon';
import { getPackTintName, PackIllustration } from '@/components/illustrations/pack-illustration';
import { Touchable } from '@/components/touchable';
import type { Pack } from '@/domain/catalogue';
import { showMessage } from '@/state/actions/message-actions';
import { setTargetPack } from '@/state/actions/pack-actions';
import { useApp } from '@/state/app-provider';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { openPack } from '../shared/navigation';
import { usePackState } from '../shared/use-pack-state';

export function PackTile({ pack }: { pack: Pack }): ReactElement {
  const app = useApp();
  const { colors, tints } = useAppTheme();
  const { status, statusBadge, isAvailable, isEarned, isHidden } = usePackState(pack);
  const tint = getPackTintName(pack.id);
  const { container, content } = tints[tint];
  const isLocked = status === 'locked';

  async function selectAsTarget(): Promise<void> {
    if (await setTargetPack(app, pack.id))
      showMessage(app, `${pack.name} is up next. Your points carry over.`);
  }

  return (
    <Touchable
      aria-label={`${pack.name}, ${isLocked ? 'Locked' : statusBadge.label}${isEarned ? ', Earned' : ''}`}
      accessibilityHint={isLocked ? 'Makes this the next pack to unlock' : undefined}
      onPress={isLocked ? selectAsTarget : () => openPack(pack.id)}
      style={[
        styles.tile,
        { backgroundColor: container, borderColor: status === 'target' ? content : container },
      ]}
    >
      <View style={[styles.artwork, isAvailable && isHidden && styles.faded]}>
        <PackIllustration packId={pack.id} size={68} />
        {isEarned && (
          <Circle size={26} color={colors.accent}>
            <Icon name="star" weight="fill" size={15} color="onAccent" />
          </Circle>
        )}
      </View>
      <AppText variant="subheading">{pack.name}</AppText>
      <Row gap="xxs">
        <Icon name={statusBadge.icon} weight="fill" size={15} tint={tint} />
        <AppText variant="labelSmall" tint={tint} style={flex.shrink}>
          {statusBadge.label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: SPACING.sm,
    paddingEnd: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  faded: { opacity: 0.4 },
  artwork: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xxs,
    paddingEnd: SPACING.xxs,
  },
});
