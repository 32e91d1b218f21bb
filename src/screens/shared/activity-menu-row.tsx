import { memo, type ReactElement } from 'react';

import { MenuRow } from '@/components/menu-row';
import type { Activity } from '@/domain/activity';
import { getSourceLabel } from '@/domain/catalogue';
import { useAppState } from '@/state/app-provider';
import { selectNewActivityIds } from '@/state/selectors/menu-selectors';

import { openActivity } from './navigation';

export const ActivityMenuRow = memo(function ActivityMenuRow({
  activity,
}: {
  activity: Activity;
}): ReactElement {
  const sourceLabel = useAppState((state) => getSourceLabel(state.catalogue, activity));
  const isNew = useAppState((state) => selectNewActivityIds(state).includes(activity.id));
  const isFavourite = useAppState((state) => state.records.favourites.has(activity.id));
  return (
    <MenuRow
      activity={activity}
      sourceLabel={sourceLabel}
      isNew={isNew}
      isFavourite={isFavourite}
      onPress={openActivity}
    />
  );
});
