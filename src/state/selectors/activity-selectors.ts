import type { Activity } from '@/domain/activity';
import { getAvailableActivities, getVisibleActivities } from '@/domain/availability';
import { getCurrentActivity } from '@/domain/current-activity';
import { compareIsoTimestamps } from '@/domain/local-time';
import { toActivity } from '@/domain/own-activity';
import type { CurrentActivity } from '@/domain/record-schemas';
import { getSeasonalMonth } from '@/domain/specials';

import type { AppState } from '../app-state';
import { createSelector } from './create-selector';
import { selectPackAccess } from './pack-selectors';
import { selectHemisphere, selectIsPremium, selectPreferences } from './profile-selectors';

/** Newest first. */
const selectOwnActivities = createSelector([(state) => state.records.ownActivities], (table) =>
  [...table.values()]
    .sort((first, second) => compareIsoTimestamps(second.createdAt, first.createdAt))
    .map(toActivity),
);

const selectActivitiesById = createSelector(
  [(state) => state.catalogue.activities, selectOwnActivities],
  (catalogueActivities, ownActivities) =>
    new Map([...catalogueActivities, ...ownActivities].map((activity) => [activity.id, activity])),
);

const selectAvailableCatalogueActivities = createSelector(
  [
    (state) => state.catalogue,
    (state) => selectPackAccess(state).availablePackIds,
    selectIsPremium,
    (state) => getSeasonalMonth(state.now.localDate, selectHemisphere(state)),
  ],
  getAvailableActivities,
);

/** Every activity that the user has access to, hidden or not. */
export const selectAvailableActivities = createSelector(
  [selectAvailableCatalogueActivities, selectOwnActivities],
  (catalogueActivities, ownActivities) => [...catalogueActivities, ...ownActivities],
);

/** The menu before any filter. */
export const selectVisibleActivities = createSelector(
  [
    selectAvailableActivities,
    (state) => state.records.hiddenActivities,
    (state) => state.records.hiddenPacks,
    (state) => selectPreferences(state).excludedRequirements,
  ],
  getVisibleActivities,
);

export function selectActivity(state: AppState, activityId?: string | null): Activity | undefined {
  return activityId ? selectActivitiesById(state).get(activityId) : undefined;
}

/** Returns null if the record is absent, has expired or names an unknown activity. */
export function selectCurrentActivity(state: AppState): CurrentActivity | null {
  const current = getCurrentActivity(state.records, state.now);
  return selectActivity(state, current?.activityId) ? current : null;
}

/** Today's picks, without repeats. */
export const selectPickedActivities = createSelector(
  [selectActivitiesById, (state) => state.records.pickUsage.get(state.now.localDate)],
  (activitiesById, usage) =>
    [...new Set(usage?.activityIds)].flatMap((id) => activitiesById.get(id) ?? []),
);

/** A picked or current activity stays accessible after its month or its subscription ends. */
export function selectAccessibleActivity(
  state: AppState,
  activityId: string,
): Activity | undefined {
  const activity = selectActivity(state, activityId);
  const isAccessible =
    activity !== undefined &&
    (selectAvailableActivities(state).includes(activity) ||
      selectPickedActivities(state).includes(activity) ||
      selectCurrentActivity(state)?.activityId === activityId);
  return isAccessible ? activity : undefined;
}
