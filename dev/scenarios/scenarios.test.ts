import { sumPoints } from '@/domain/completion';
import { countCodePoints } from '@/domain/text';
import { completeActivity, readCompletionPage } from '@/state/actions/completion-actions';
import { resetDatabase } from '@/state/actions/load-actions';
import { selectVisibleActivities } from '@/state/selectors/activity-selectors';
import { selectNewActivityIds, selectRemainingPickCount } from '@/state/selectors/menu-selectors';
import { selectPackAccess, selectUnlockProgress } from '@/state/selectors/pack-selectors';
import { selectIsPremium, selectProfile } from '@/state/selectors/profile-selectors';

import { findLaunchScenario } from './launch-scenario';
import { SCENARIOS } from './scenarios';
import { launchApp } from '../../test/support/launch-app';

const DATABASE_FAULT_OPTIONS = ['failingSql', 'pendingSql', 'formatVersion'];
const readableScenarios = Object.entries(SCENARIOS).filter(
  ([, scenario]) => !DATABASE_FAULT_OPTIONS.some((option) => option in scenario),
);

describe('findLaunchScenario', () => {
  test.each(['http://localhost/packs?scenario=premium', 'exp://localhost/--/?scenario=premium'])(
    'reads the name from %s',
    (url) => expect(findLaunchScenario(url)).toBe(SCENARIOS.premium),
  );

  test.each([null, 'http://localhost/packs'])('returns null for %s', (url) => {
    expect(findLaunchScenario(url)).toBeNull();
  });

  test('lists the valid names when the name is unknown', () => {
    expect(() => findLaunchScenario('http://localhost/?scenario=constructor')).toThrow(
      /Unknown scenario "constructor".*near-unlock/,
    );
  });
});

test.each(readableScenarios)('%s opens with consistent data', async (_name, scenario) => {
  const app = await launchApp(scenario);

  const points = sumPoints(await app.database!.readAllCompletions());
  expect(app.selectState(selectProfile)).toMatchObject({ onboardingDone: true, points });
  expect(app.getState().message).toBeNull();
});

test.each(['00:01', '23:59'])('regular has past completions today at %s', async (timeOfDay) => {
  const app = await launchApp({ ...SCENARIOS.regular, time: `2027-01-09T${timeOfDay}` });

  const [newest] = await app.database!.readAllCompletions();
  expect(newest!.localDate).toBe('2027-01-09');
  expect(Date.parse(newest!.completedAt)).toBeLessThan(app.getState().now.timestamp);
});

test('regular has Fresh Air, which is no longer new', async () => {
  const app = await launchApp(SCENARIOS.regular);

  expect([...app.selectState(selectPackAccess).availablePackIds]).toEqual(['fresh-air']);
  expect(app.selectState(selectNewActivityIds)).toEqual([]);
});

test('near-unlock is one completion from a pack', async () => {
  const app = await launchApp(SCENARIOS['near-unlock']);

  expect(app.selectState(selectUnlockProgress).remainingCompletionCount).toBe(1);
});

test('pick-limit has no pick left', async () => {
  const app = await launchApp(SCENARIOS['pick-limit']);

  expect(app.selectState(selectRemainingPickCount)).toBe(0);
});

test.each(['free-limit', 'lapsed'] as const)('%s has three packs and no target', async (name) => {
  const access = (await launchApp(SCENARIOS[name])).selectState(selectPackAccess);

  expect(access.availablePackIds.size).toBe(3);
  expect(access.targetPack).toBeNull();
});

test('premium stays Premium after the entitlement check', async () => {
  expect((await launchApp(SCENARIOS.premium)).selectState(selectIsPremium)).toBe(true);
});

test.each(['own-long', 'own-unbroken'])('long-text fills every field of %s', async (id) => {
  const app = await launchApp(SCENARIOS['long-text']);

  const { title, instructions, durationLabel } = app.getActivity(id);
  expect([title, instructions, durationLabel].map(countCodePoints)).toEqual([80, 500, 20]);
});

test('empty-course shows no amuse-bouche', async () => {
  const app = await launchApp(SCENARIOS['empty-course']);

  const courses = app.selectState(selectVisibleActivities).map(({ course }) => course);
  expect(courses).not.toContain('amuse');
});

test('load-error fails to load until the database is reset', async () => {
  const app = await launchApp(SCENARIOS['load-error']);
  expect(app.getState().loadStatus).toBe('failed');

  await resetDatabase(app);

  expect(app.getState().loadStatus).toBe('ready');
});

test('save-error fails a completion', async () => {
  const app = await launchApp(SCENARIOS['save-error']);

  expect(await completeActivity(app, app.getActivity('core-amuse-01'))).toBeNull();
});

test('history-error fails a History read', async () => {
  const app = await launchApp(SCENARIOS['history-error']);

  await expect(readCompletionPage(app, null, 10)).rejects.toThrow('failingSql');
});

test('newer-format is refused', async () => {
  expect((await launchApp(SCENARIOS['newer-format'])).getState().loadStatus).toBe('newer-format');
});
