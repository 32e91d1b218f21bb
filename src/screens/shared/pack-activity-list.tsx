import type { ReactElement } from 'react';

import { ActivityListRow } from '@/components/activity-list-row';
import { Card } from '@/components/card';
import { getPackActivities, type Pack } from '@/domain/catalogue';
import { useAppState } from '@/state/app-provider';
import { selectVisibleActivities } from '@/state/selectors/activity-selectors';

import { usePackState } from './use-pack-state';

type PackActivityListProps = { pack: Pack; onActivityPress?(activityId: string): void };

export function PackActivityList({ pack, onActivityPress }: PackActivityListProps): ReactElement {
  const catalogue = useAppState((state) => state.catalogue);
  const visibleActivities = useAppState(selectVisibleActivities);
  const { isAvailable, isHidden } = usePackState(pack);
  const isOnMenu = isAvailable && !isHidden;
  return (
    <Card>
      {getPackActivities(catalogue, pack.id).map((activity) => (
        <ActivityListRow
          key={activity.id}
          activity={activity}
          note={isOnMenu && !visibleActivities.includes(activity) ? 'Hidden' : undefined}
          onPress={onActivityPress && (() => onActivityPress(activity.id))}
        />
      ))}
    </Card>
  );
}
