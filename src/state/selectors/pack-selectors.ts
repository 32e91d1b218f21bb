import { getPackAccess } from '@/domain/pack-access';
import { getUnlockProgress } from '@/domain/points';

import { createSelector } from './create-selector';
import { selectIsPremium, selectProfile } from './profile-selectors';

export const selectPackAccess = createSelector(
  [
    (state) => state.catalogue.packs,
    (state) => state.records.packStates,
    selectIsPremium,
    (state) => selectProfile(state).nextPackId,
  ],
  getPackAccess,
);

export const selectUnlockProgress = createSelector(
  [selectProfile, (state) => state.records.packStates.size],
  getUnlockProgress,
);
