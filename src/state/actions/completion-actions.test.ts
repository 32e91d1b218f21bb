import { completeActivity, countCompletionsByCourse, undoCompletion } from './completion-actions';
import { getSeedCompletionId } from '../../../dev/scenarios/seed-history';
import { launchApp, restartApp, type TestApp } from '../../../test/support/launch-app';
import { selectNewActivityIds } from '../selectors/menu-selectors';
import { selectPoints } from '../selectors/profile-selectors';

const completeMain = (app: TestApp) => completeActivity(app, app.getActivity('core-main-01'));

test('the 10 points of a completion survive a restart', async () => {
  const app = await launchApp();

  await completeMain(app);

  expect((await restartApp(app)).selectState(selectPoints)).toBe(10);
});

test.each([0, 2000])('a completion takes 5 statements after %d others', async (completionCount) => {
  const app = await launchApp({ completionCount });
  const { statements } = app.services.sqlite;
  const initialCount = statements.length;

  await completeMain(app);

  expect(statements.slice(initialCount)).toHaveLength(5);
});

test('200 concurrent completions are all counted', async () => {
  const app = await launchApp();

  await Promise.all(Array.from({ length: 200 }, () => completeMain(app)));

  expect(app.selectState(selectPoints)).toBe(2000);
  expect((await countCompletionsByCourse(app)).main).toBe(200);
});

test('the fifth completion unlocks Fresh Air', async () => {
  const result = await completeMain(await launchApp({ completionCount: 4 }));

  expect(result).toMatchObject({ isPackUnlocked: true, targetPack: { name: 'Fresh Air' } });
});

test.each([
  [false, 10],
  [true, 0],
])('with isPremium %s, an unlock marks %d activities as new', async (isPremium, expected) => {
  const app = await launchApp({ completionCount: 4, isPremium });

  await completeMain(app);

  expect(app.selectState(selectNewActivityIds)).toHaveLength(expected);
});

test.each([
  [true, ['success']],
  [false, []],
])('with hapticsEnabled %s, a completion plays %j', async (hapticsEnabled, expected) => {
  const app = await launchApp({ preferences: { hapticsEnabled } });

  await completeMain(app);

  expect(app.services.device.playedHaptics).toEqual(expected);
});

test('undoing one completion twice subtracts its points once', async () => {
  const app = await launchApp({ completionCount: 3 });

  await undoCompletion(app, getSeedCompletionId(0));
  await undoCompletion(app, getSeedCompletionId(0));

  expect(app.selectState(selectPoints)).toBe(20);
});

test('a completion and its undo each increment historyRevision', async () => {
  const app = await launchApp();

  await undoCompletion(app, (await completeMain(app))!.completion.id);

  expect(app.getState().historyRevision).toBe(2);
});
