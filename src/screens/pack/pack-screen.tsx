import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActivityListRow } from '@/components/activity-list-row';
import { AppText } from '@/components/app-text';
import { ArtworkHero } from '@/components/artwork-hero';
import { Column, Row } from '@/components/box';
import { Card } from '@/components/card';
import { getPackTintName } from '@/components/illustrations/pack-illustration';
import { Tag } from '@/components/tag';
import { findPack, getPackActivities, type Pack } from '@/domain/catalogue';
import { useAppState } from '@/state/app-provider';
import { selectVisibleActivities } from '@/state/selectors/activity-selectors';
import { useLayout } from '@/theme/use-layout';

import { PackActions } from './pack-actions';
import { NotFoundScreen } from '../errors/not-found-screen';
import { openActivity } from '../shared/navigation';
import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';
import { usePackState } from '../shared/use-pack-state';

function PackContent({ pack }: { pack: Pack }): ReactElement {
  const activities = getPackActivities(
    useAppState((state) => state.catalogue),
    pack.id,
  );
  const visibleActivities = useAppState(selectVisibleActivities);
  const { statusBadge, isAvailable, isEarned, isHidden } = usePackState(pack);
  const { isShort } = useLayout();
  const tint = getPackTintName(pack.id);
  const isOnMenu = isAvailable && !isHidden;
  return (
    <Screen
      headerBackground={tint}
      header={<ScreenHeader buttonBackground="surface" />}
      hero={<ArtworkHero subject={{ packId: pack.id }} size={isShort ? 72 : 132} />}
      footer={<PackActions pack={pack} />}
    >
      <Column gap="xs">
        <AppText role="heading" variant={isShort ? 'title' : 'display'} isCentered>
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
      <Card>
        {activities.map((activity) => (
          <ActivityListRow
            key={activity.id}
            activity={activity}
            note={isOnMenu && !visibleActivities.includes(activity) ? 'Hidden' : undefined}
            onPress={isAvailable ? () => openActivity(activity.id) : undefined}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function PackScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pack = useAppState((state) => findPack(state.catalogue, id));
  return pack ? <PackContent pack={pack} /> : <NotFoundScreen />;
}
