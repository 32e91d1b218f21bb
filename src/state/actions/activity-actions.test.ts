import {
  deleteOwnActivity,
  hideActivity,
  restoreActivity,
  saveOwnActivity,
  setFavourite,
} from './activity-actions';
import { setCurrentActivity, startTimer } from './current-activity-actions';
import { getIds } from '../../../test/support/factories';
import { launchApp, type TestApp } from '../../../test/support/launch-app';
import { readStoredRows } from '../../../test/support/stored-data';
import { selectAvailableActivities, selectCurrentActivity } from '../selectors/activity-selectors';
import { selectEligibleActivities, selectNewActivityIds } from '../selectors/menu-selectors';

const INPUT = { title: 'Stretch', instructions: '', course: 'main', durationLabel: '' } as const;

function getEligibleIds(app: TestApp) {
  return getIds(selectEligibleActivities(app.getState(), null));
}

describe('an own activity', () => {
  test('can be picked once it is saved', async () => {
    const app = await launchApp();

    await saveOwnActivity(app, 'own-new', INPUT);

    expect(getEligibleIds(app)).toContain('own-new');
  });

  test('is marked as new when added, but not when edited', async () => {
    const app = await launchApp({ ownActivityCount: 1 });

    await saveOwnActivity(app, 'own-1', INPUT);
    await saveOwnActivity(app, 'own-new', INPUT);

    expect(app.selectState(selectNewActivityIds)).toEqual(['own-new']);
  });

  test.each<[string, (app: TestApp) => Promise<boolean>]>([
    ['edited', (app) => saveOwnActivity(app, 'own-1', INPUT)],
    ['deleted', (app) => deleteOwnActivity(app, 'own-1')],
  ])('keeps its completions when it is %s', async (_name, runAction) => {
    const app = await launchApp({
      ownActivityCount: 1,
      completionCount: 1,
      completedActivityIds: ['own-1'],
    });
    const { title, course } = app.getActivity('own-1');

    await runAction(app);

    expect(await app.database!.readAllCompletions()).toMatchObject([
      { activityTitle: title, course },
    ]);
  });

  test('leaves no dependent record when it is deleted', async () => {
    const app = await launchApp({
      ownActivityCount: 1,
      favouriteIds: ['own-1'],
      hiddenActivityIds: ['own-1'],
    });
    await setCurrentActivity(app, 'own-1');

    await deleteOwnActivity(app, 'own-1');

    expect(JSON.stringify(readStoredRows(app))).not.toContain('own-1');
  });
});

describe('a hidden activity', () => {
  const activityId = 'core-main-01';
  let app: TestApp;

  beforeEach(async () => {
    app = await launchApp();
    await hideActivity(app, activityId);
  });

  test('cannot be picked', () => {
    expect(getEligibleIds(app)).not.toContain(activityId);
  });

  test('stays available for the duplicate title check', () => {
    expect(getIds(app.selectState(selectAvailableActivities))).toContain(activityId);
  });

  test('returns unmarked through the undo action of its message', async () => {
    await app.getState().message!.undoAction!();

    expect(getEligibleIds(app)).toContain(activityId);
    expect(app.selectState(selectNewActivityIds)).toEqual([]);
  });

  test('returns as new when it is restored', async () => {
    await restoreActivity(app, activityId);

    expect(getEligibleIds(app)).toContain(activityId);
    expect(app.selectState(selectNewActivityIds)).toEqual([activityId]);
  });
});

test('a favourite can be removed', async () => {
  const app = await launchApp({ favouriteIds: ['core-main-01'] });

  await setFavourite(app, 'core-main-01', false);

  expect(app.getState().records.favourites.size).toBe(0);
});

test('undoing the removal of the current activity resumes its timer', async () => {
  const app = await launchApp();
  await startTimer(app, app.getActivity('core-main-01'));
  const expectedCurrent = app.selectState(selectCurrentActivity);
  await hideActivity(app, 'core-main-01');

  await app.getState().message?.undoAction?.();

  expect(app.selectState(selectCurrentActivity)).toEqual(expectedCurrent);
});
