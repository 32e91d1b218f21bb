import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { ArtworkHero } from '@/components/artwork-hero';
import { Column, Row } from '@/components/box';
import { getPackTintName } from '@/components/illustrations/pack-illustration';
import { SupportingText } from '@/components/supporting-text';
import { Tag } from '@/components/tag';
import { findPack, type Pack } from '@/domain/catalogue';
import { useAppState } from '@/state/app-provider';
import { useLayout } from '@/theme/use-layout';

import { PrimaryPackAction, SecondaryPackActions } from './pack-actions';
import { NotFoundScreen } from '../errors/not-found-screen';
import { openActivity } from '../shared/navigation';
import { PackActivityList } from '../shared/pack-activity-list';
import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';
import { usePackState } from '../shared/use-pack-state';

function PackContent({ pack }: { pack: Pack }): ReactElement {
  const { statusBadge, isAvailable, isEarned } = usePackState(pack);
  const { isCompact, artworkScale } = useLayout();
  const tint = getPackTintName(pack.id);
  return (
    <Screen
      headerBackground={tint}
      header={<ScreenHeader buttonBackground="surface" />}
      hero={
        <ArtworkHero subject={{ packId: pack.id }} size={isCompact ? 72 : 132 * artworkScale} />
      }
      footerNote={
        isEarned &&
        !isAvailable && <SupportingText text="Your star stays. This pack returns with Premium." />
      }
      primaryAction={<PrimaryPackAction pack={pack} />}
      secondaryActions={<SecondaryPackActions pack={pack} />}
    >
      <Column gap="xs">
        <AppText role="heading" variant={isCompact ? 'title' : 'display'} isCentered>
          {pack.name}
        </AppText>
        <AppText variant="italic" color="onSurfaceVariant" isCentered>
          {pack.description}
        </AppText>
        <Row gap="xs" isCentered isWrapping>
          <Tag {...statusBadge} tint={tint} />
          {isEarned && <Tag icon="star" label="Earned" />}
        </Row>
      </Column>
      <PackActivityList pack={pack} onActivityPress={isAvailable ? openActivity : undefined} />
    </Screen>
  );
}

export function PackScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pack = useAppState((state) => findPack(state.catalogue, id));
  return pack ? <PackContent pack={pack} /> : <NotFoundScreen />;
}
