import { planCurrentActivityRemoval } from '@/domain/current-activity';
import type { OwnActivityInput } from '@/domain/own-activity';
import { deleteRecord, putRecord } from '@/domain/tables';

import type { AppContext } from '../app-context';
import { showMessage } from './message-actions';
import { saveChanges } from './run-action';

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
function undoHideActivity(app: AppContext, activityId: string): Promise<boolean> {
  return saveChanges(app, () => [deleteRecord('hiddenActivities', activityId)]);
}

export async function hideActivity(app: AppContext, activityId: string): Promise<boolean> {
  const isSaved = await saveChanges(app, (records, now) => [
    putRecord('hiddenActivities', { activityId, hiddenAt: now.isoTimestamp }),
    ...planCurrentActivityRemoval(records, activityId),
  ]);
  if (isSaved) showMessage(app, 'Removed from your menu.', () => undoHideActivity(app, activityId));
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
