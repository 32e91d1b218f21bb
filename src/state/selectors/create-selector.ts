import { createSelectorCreator, lruMemoize } from 'reselect';

import type { AppState } from '../app-state';

/** Caches one result. reselect's default cache would retain one for every minute of uptime. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AppState>();
