import { getCurrentActivity, planCurrentActivityRemoval } from '@/domain/current-activity';
import type { OwnActivityInput } from '@/domain/own-activity';
import type { CurrentActivity } from '@/domain/record-schemas';
import { deleteRecord, putRecord } from '@/domain/tables';

import type { AppContext } from '../app-context';
import { showMessage } from './message-actions';
import { saveChanges } from './run-action';
import { selectCurrentActivity } from '../selectors/activity-selectors';

/** Adds the activity, or updates it if activityId exists. */
export function saveOwnActivity(
  app: AppContext,
  activityId: string,
  input: OwnActivityInput,
): Promise<boolean> {
  return saveChanges(app, (records, now) => {
    const createdAt = records.ownActivities.get(activityId)?.createdAt ?? now.isoTimestamp;
    return [putRecord('ownActivities', { id: activityId, ...input, createdAt })];
  });
}

export function deleteOwnActivity(app: AppContext, activityId: string): Promise<boolean> {
  return saveChanges(app, (records) => [
    deleteRecord('ownActivities', activityId),
    deleteRecord('hiddenActivities', activityId),
    deleteRecord('restoredActivities', activityId),
    deleteRecord('favourites', activityId),
    ...planCurrentActivityRemoval(records, activityId),
  ]);
}

/** Unlike restoreActivity, it does not mark the activity as new. */
export function undoHideActivity(
  app: AppContext,
  activityId: string,
  previousCurrent: CurrentActivity | null,
): Promise<boolean> {
  return saveChanges(app, (records, now) => {
    const shouldResume =
      previousCurrent?.activityId === activityId && !getCurrentActivity(records, now);
    return [
      deleteRecord('hiddenActivities', activityId),
      ...(shouldResume ? [putRecord('currentActivity', previousCurrent)] : []),
    ];
  });
}

export async function hideActivity(app: AppContext, activityId: string): Promise<boolean> {
  const current = selectCurrentActivity(app.store.getState());
  const isSaved = await saveChanges(app, (records, now) => [
    putRecord('hiddenActivities', { activityId, hiddenAt: now.isoTimestamp }),
    ...planCurrentActivityRemoval(records, activityId),
  ]);
  if (isSaved) {
    showMessage(app, 'Removed from your menu.', () => undoHideActivity(app, activityId, current));
  }
  return isSaved;
}

export function restoreActivity(app: AppContext, activityId: string): Promise<boolean> {
  return saveChanges(app, (_records, now) => [
    deleteRecord('hiddenActivities', activityId),
    putRecord('restoredActivities', { activityId, restoredAt: now.isoTimestamp }),
  ]);
}

export function setFavourite(
  app: AppContext,
  activityId: string,
  isFavourite: boolean,
): Promise<boolean> {
  return saveChanges(app, (_records, now) => [
    isFavourite
      ? putRecord('favourites', { activityId, addedAt: now.isoTimestamp })
      : deleteRecord('favourites', activityId),
  ]);
}
