import { patchProfile } from '@/domain/records';
import { deleteRecord, putRecord } from '@/domain/tables';

import type { AppContext } from '../app-context';
import { saveChanges } from './run-action';
import { selectPackAccess } from '../selectors/pack-selectors';

/** Changes nothing if packId is not earnable. */
export function setTargetPack(app: AppContext, packId: string): Promise<boolean> {
  return saveChanges(app, (records) => {
    const { earnablePacks } = selectPackAccess(app.store.getState());
    const isEarnable = earnablePacks.some((pack) => pack.id === packId);
    return isEarnable ? [patchProfile(records, { nextPackId: packId })] : [];
  });
}

export function setPackHidden(
  app: AppContext,
  packId: string,
  isHidden: boolean,
): Promise<boolean> {
  return saveChanges(app, (_records, now) => [
    isHidden
      ? putRecord('hiddenPacks', { packId, hiddenAt: now.isoTimestamp })
      : deleteRecord('hiddenPacks', packId),
  ]);
}
