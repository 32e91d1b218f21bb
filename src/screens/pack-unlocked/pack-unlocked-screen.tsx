import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, flex } from '@/components/box';
import { Button } from '@/components/button';
import { Circle } from '@/components/circle';
import { Icon } from '@/components/icon';
import { ClocheLid } from '@/components/illustrations/cloche-illustration';
import { getPackTintName, PackIllustration } from '@/components/illustrations/pack-illustration';
import { Reveal } from '@/components/reveal';
import { Sparkles } from '@/components/sparkles';
import { useAnnouncement } from '@/components/use-announcement';
import { findPack, type Pack } from '@/domain/catalogue';
import { scrollMenuToPack } from '@/state/actions/menu-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { LIGHT_TINTS } from '@/theme/tints';
import { useLayout } from '@/theme/use-layout';

import { NotFoundScreen } from '../errors/not-found-screen';
import { openMenu } from '../shared/navigation';
import { PackActivityList } from '../shared/pack-activity-list';
import { Screen } from '../shared/screen';

function UnlockArtwork({ packId }: { packId: string }): ReactElement {
  const { colors } = useAppTheme();
  const size = useLayout().isCompact ? 120 : 180;
  const tileStyle = {
    width: size,
    height: size,
    borderWidth: size / 15,
    borderRadius: size / 3,
    borderColor: colors.brandVariant,
    // The dark tints are too close to the brand background.
    backgroundColor: LIGHT_TINTS[getPackTintName(packId)].container,
  };
  return (
    <Sparkles layout="burst">
      <Reveal effect="pop">
        <View style={[flex.center, styles.tile, tileStyle]}>
          <PackIllustration packId={packId} size={size * 0.64} />
        </View>
      </Reveal>
      <Reveal
        effect="pop"
        delayMs={250}
        style={{ position: 'absolute', right: -size * 0.18, bottom: -size * 0.04 }}
      >
        <View style={styles.lid}>
          <ClocheLid width={size * 0.52} expression="delighted" />
        </View>
      </Reveal>
      <Reveal effect="pop" delayMs={350} style={styles.star}>
        <Circle size={size / 4} color={colors.accent}>
          <Icon name="star" weight="fill" size={size / 7} color="onAccent" />
        </Circle>
      </Reveal>
    </Sparkles>
  );
}

type PackUnlockedProps = { pack: Pack; wasAlreadyAvailable: boolean };

function PackUnlockedContent({ pack, wasAlreadyAvailable }: PackUnlockedProps): ReactElement {
  const app = useApp();
  const overline = wasAlreadyAvailable ? 'You’ve earned a star for' : 'New on your menu';
  useAnnouncement(`${overline}: ${pack.name}`);

  async function showPackOnMenu(): Promise<void> {
    await scrollMenuToPack(app, pack.id);
    openMenu();
  }

  return (
    <Screen
      background="brand"
      primaryAction={
        wasAlreadyAvailable ? (
          <Button label="Back to the menu" variant="accent" onPress={openMenu} />
        ) : (
          <Button label="See on menu" variant="accent" onPress={showPackOnMenu} />
        )
      }
    >
      <Column gap="lg" isCentered style={styles.heading}>
        <UnlockArtwork packId={pack.id} />
        <View>
          <AppText variant="italic" color="onBrandVariant" isCentered>
            {overline}
          </AppText>
          <AppText role="heading" variant="display" color="onBrand" isCentered>
            {pack.name}
          </AppText>
        </View>
      </Column>
      <Reveal effect="fade" delayMs={150}>
        <PackActivityList pack={pack} />
      </Reveal>
    </Screen>
  );
}

export function PackUnlockedScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pack = useAppState((state) => findPack(state.catalogue, id));
  const packState = useAppState((state) => state.records.packStates.get(id));
  if (!pack || !packState) return <NotFoundScreen />;
  return <PackUnlockedContent pack={pack} wasAlreadyAvailable={packState.wasAlreadyAvailable} />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xxl, paddingBottom: SPACING.xs },
  tile: { transform: [{ rotate: '-7deg' }] },
  star: { position: 'absolute', bottom: 0, left: SPACING.xs },
  lid: { transform: [{ rotate: '9deg' }] },
});
