import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ArtworkBadge, type ArtworkSubject } from '@/components/artwork';
import { flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import { BrandCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { UnlockProgressBar } from '@/components/unlock-progress-bar';
import { getPackActivities, type Pack } from '@/domain/catalogue';
import { useAppState } from '@/state/app-provider';
import { selectPackAccess, selectUnlockProgress } from '@/state/selectors/pack-selectors';
import { selectIsPremium } from '@/state/selectors/profile-selectors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { openPack, openPremium } from '../shared/navigation';

const PREVIEW_COUNT = 2;

type CardTitleProps = { overline: string; title: string; subject: ArtworkSubject };

function CardTitle({ overline, title, subject }: CardTitleProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Row gap="sm">
      <View style={flex.fill}>
        <AppText variant="italicSmall" color="onBrandVariant">
          {overline}
        </AppText>
        <AppText role="heading" variant="title" color="onBrand">
          {title}
        </AppText>
      </View>
      {!hasLargeText && <ArtworkBadge subject={subject} size={60} />}
    </Row>
  );
}

function PackPreview({ pack }: { pack: Pack }): ReactElement {
  const { colors } = useAppTheme();
  const activities = getPackActivities(
    useAppState((state) => state.catalogue),
    pack.id,
  );
  const titles = activities.slice(0, PREVIEW_COUNT).map((activity) => `“${activity.title}”`);
  const text = `${titles.join(', ')} and ${activities.length - titles.length} more`;
  return (
    <Touchable
      aria-label={`Look inside ${pack.name}: ${text}`}
      onPress={() => openPack(pack.id)}
      style={[flex.row, styles.preview, { backgroundColor: colors.brandVariant }]}
    >
      <AppText variant="caption" color="onBrand" style={flex.fill}>
        {text}
      </AppText>
      <Icon name="forward" size={16} color="onBrand" />
    </Touchable>
  );
}

export function TargetCard(): ReactElement {
  const { targetPack } = useAppState(selectPackAccess);
  const progress = useAppState(selectUnlockProgress);
  const isPremium = useAppState(selectIsPremium);

  if (targetPack) {
    return (
      <BrandCard>
        <CardTitle
          overline={isPremium ? 'Next star to earn' : 'Next to unlock'}
          title={targetPack.name}
          subject={{ packId: targetPack.id }}
        />
        <UnlockProgressBar packName={targetPack.name} progress={progress} isOnBrand />
        <PackPreview pack={targetPack} />
      </BrandCard>
    );
  }
  if (isPremium) {
    return (
      <BrandCard>
        <CardTitle
          overline="A star on every pack"
          title="The full set"
          subject={{ course: 'dessert' }}
        />
      </BrandCard>
    );
  }
  return (
    <BrandCard>
      <CardTitle
        overline="Packs to keep"
        title="Your first three"
        subject={{ course: 'special' }}
      />
      <AppText variant="caption" color="onBrandVariant">
        Your points keep adding up. The other packs come with Premium.
      </AppText>
      <Button label="See what Premium adds" variant="accent" isSmall onPress={openPremium} />
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
});
