import type { Activity } from '@/domain/activity';
import { getCurrentActivity } from '@/domain/current-activity';
import { getTimerDurationMs } from '@/domain/duration';
import { deleteRecord, putRecord } from '@/domain/tables';
import { createTimer, pauseTimer, resumeTimer } from '@/domain/timer';

import type { AppContext } from '../app-context';
import { saveChanges } from './run-action';

/** Keeps the timer if activityId is already current. */
export function setCurrentActivity(app: AppContext, activityId: string): Promise<boolean> {
  return saveChanges(app, (records, now) => {
    const current = getCurrentActivity(records, now);
    const timer = current?.activityId === activityId ? current.timer : null;
    return [putRecord('currentActivity', { activityId, startedAt: now.isoTimestamp, timer })];
  });
}

export function clearCurrentActivity(app: AppContext): Promise<boolean> {
  return saveChanges(app, () => [deleteRecord('currentActivity')]);
}

export function startTimer(app: AppContext, activity: Activity): Promise<boolean> {
  return saveChanges(app, (_records, now) => [
    putRecord('currentActivity', {
      activityId: activity.id,
      startedAt: now.isoTimestamp,
      timer: createTimer(getTimerDurationMs(activity), now.timestamp),
    }),
  ]);
}

export function setTimerPaused(app: AppContext, isPaused: boolean): Promise<boolean> {
  return saveChanges(app, (records, now) => {
    const current = getCurrentActivity(records, now);
    if (!current?.timer) return [];
    const updateTimer = isPaused ? pauseTimer : resumeTimer;
    return [
      putRecord('currentActivity', {
        ...current,
        timer: updateTimer(current.timer, now.timestamp),
      }),
    ];
  });
}
