import { setPackHidden, setTargetPack } from './pack-actions';
import { launchApp } from '../../../test/support/launch-app';
import { selectEligibleActivities } from '../selectors/menu-selectors';
import { selectPackAccess, selectUnlockProgress } from '../selectors/pack-selectors';
import { selectProfile } from '../selectors/profile-selectors';

test('progress carries over to a new target', async () => {
  const app = await launchApp({ completionCount: 3 });

  await setTargetPack(app, 'brain-fog');

  expect(app.selectState(selectPackAccess).targetPack?.id).toBe('brain-fog');
  expect(app.selectState(selectUnlockProgress).progressPoints).toBe(30);
});

test.each(['unknown', 'fresh-air', 'brain-fog'])(
  '%s cannot be the target at the free limit',
  async (packId) => {
    const app = await launchApp({ earnedPackCount: 3 });

    await setTargetPack(app, packId);

    expect(app.selectState(selectProfile).nextPackId).toBeNull();
  },
);

test('a pack can be hidden and shown again', async () => {
  const app = await launchApp({ earnedPackCount: 1 });

  await setPackHidden(app, 'fresh-air', true);
  expect(selectEligibleActivities(app.getState(), 'fresh-air')).toHaveLength(0);

  await setPackHidden(app, 'fresh-air', false);
  expect(selectEligibleActivities(app.getState(), 'fresh-air')).toHaveLength(10);
});
