import { drawActivity, getRecentPickIds, planPick } from '@/domain/pick';

import type { AppContext } from '../app-context';
import { playHaptic } from './device-actions';
import { runWriteTask } from './run-action';
import { selectEligibleActivities, selectIsAtPickLimit } from '../selectors/menu-selectors';

type PickStatus = 'picked' | 'nothing-eligible' | 'limit-reached';

/** Saves the usage, then sets AppState.latestPick. Resolves to null if the save failed. */
export function pickRandomActivity(
  app: AppContext,
  packId: string | null,
): Promise<PickStatus | null> {
  const { device } = app.services;
  return runWriteTask(app, async ({ database, state, now }) => {
    const { records } = state;
    if (selectIsAtPickLimit(state)) return 'limit-reached';

    const eligibleActivities = selectEligibleActivities(state, packId);
    const activity = drawActivity(
      eligibleActivities,
      getRecentPickIds(records),
      device.getRandomNumber(),
    );
    if (activity) {
      await database.commitChanges(planPick(records, activity.id, now.localDate));
      playHaptic(app, 'light');
    }
    app.store.setState({
      latestPick: { id: device.createId(), activityId: activity?.id ?? null, packId },
    });
    return activity ? 'picked' : 'nothing-eligible';
  });
}
