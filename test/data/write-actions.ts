import * as activityActions from '@/state/actions/activity-actions';
import { completeActivity, undoCompletion } from '@/state/actions/completion-actions';
import * as currentActions from '@/state/actions/current-activity-actions';
import { eraseAllData } from '@/state/actions/data-actions';
import { clearContextFilters, updateContextFilters } from '@/state/actions/menu-actions';
import { setNotificationEnabled, setReminderTime } from '@/state/actions/notification-actions';
import { setPackHidden, setTargetPack } from '@/state/actions/pack-actions';
import { pickRandomActivity } from '@/state/actions/pick-actions';
import * as profileActions from '@/state/actions/profile-actions';

import { launchApp, type TestApp } from '../support/launch-app';
import {
  FIXTURE_COMPLETION_ID,
  FIXTURE_CURRENT_ACTIVITY_ID,
  FIXTURE_OWN_ACTIVITY_ID,
  readFixture,
  restoreBackupText,
} from '../support/stored-data';

/** launchTarget defaults to launchFixtureApp. */
type WriteAction = [
  name: string,
  runAction: (app: TestApp) => Promise<unknown>,
  launchTarget?: () => Promise<TestApp>,
];

const INPUT = { title: 'Hum', instructions: '', course: 'main', durationLabel: '' } as const;

function completeCurrentActivity(app: TestApp) {
  return completeActivity(app, app.getActivity(FIXTURE_CURRENT_ACTIVITY_ID));
}

/** Every action that writes, except the billing actions, which report through their result. */
export const WRITE_ACTIONS: WriteAction[] = [
  [
    'completeOnboarding',
    profileActions.completeOnboarding,
    () => launchApp({ isOnboardingDone: false }),
  ],
  ['updatePreferences', (app) => profileActions.updatePreferences(app, { hemisphere: null })],
  ['setRequirementExcluded', (app) => profileActions.setRequirementExcluded(app, 'food', true)],
  ['pickRandomActivity', (app) => pickRandomActivity(app, null)],
  ['completeActivity', completeCurrentActivity],
  [
    'completeActivity with an unlock',
    completeCurrentActivity,
    () => launchApp({ completionCount: 4 }),
  ],
  ['undoCompletion', (app) => undoCompletion(app, FIXTURE_COMPLETION_ID)],
  ['saveOwnActivity', (app) => activityActions.saveOwnActivity(app, 'own-new', INPUT)],
  ['deleteOwnActivity', (app) => activityActions.deleteOwnActivity(app, FIXTURE_OWN_ACTIVITY_ID)],
  ['hideActivity', (app) => activityActions.hideActivity(app, FIXTURE_CURRENT_ACTIVITY_ID)],
  [
    'undoHideActivity',
    (app) =>
      activityActions.undoHideActivity(app, 'core-main-02', {
        activityId: 'core-main-02',
        startedAt: app.getState().now.isoTimestamp,
        timer: null,
      }),
    () => launchApp({ hiddenActivityIds: ['core-main-02'] }),
  ],
  ['restoreActivity', (app) => activityActions.restoreActivity(app, 'core-amuse-02')],
  ['setFavourite', (app) => activityActions.setFavourite(app, 'core-main-02', true)],
  ['setCurrentActivity', (app) => currentActions.setCurrentActivity(app, 'core-main-02')],
  ['clearCurrentActivity', currentActions.clearCurrentActivity],
  ['startTimer', (app) => currentActions.startTimer(app, app.getActivity('core-main-02'))],
  ['setTimerPaused', (app) => currentActions.setTimerPaused(app, true)],
  ['updateContextFilters', (app) => updateContextFilters(app, { location: 'home' })],
  ['clearContextFilters', clearContextFilters],
  ['setTargetPack', (app) => setTargetPack(app, 'wind-down')],
  ['setPackHidden', (app) => setPackHidden(app, 'fresh-air', true)],
  ['setNotificationEnabled', (app) => setNotificationEnabled(app, 'reminder', true), launchApp],
  [
    'setNotificationEnabled for the timer',
    (app) => setNotificationEnabled(app, 'timer', true),
    launchApp,
  ],
  ['setReminderTime', (app) => setReminderTime(app, '08:00')],
  [
    'restoreBackup',
    (app) => restoreBackupText(app, readFixture('backup.json')),
    () => launchApp({ completionCount: 8 }),
  ],
  ['eraseAllData', eraseAllData],
];
