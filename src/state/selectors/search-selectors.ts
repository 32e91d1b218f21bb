import { createSearchIndex } from '@/domain/search';

import { selectVisibleActivities } from './activity-selectors';
import { createSelector } from './create-selector';

export const selectSearchIndex = createSelector(
  [(state) => state.catalogue, selectVisibleActivities],
  createSearchIndex,
);
