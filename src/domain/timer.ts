import type { Timer } from './record-schemas';

function createRunningTimer(durationMs: number, endTimestamp: number): Timer {
  return { status: 'running', durationMs, endsAt: new Date(endTimestamp).toISOString() };
}

export function createTimer(durationMs: number, timestamp: number): Timer {
  return createRunningTimer(durationMs, timestamp + durationMs);
}

/** Between 0 and timer.durationMs, even if the clock was set back. */
export function getRemainingMs(timer: Timer, timestamp: number): number {
  const remainingMs =
    timer.status === 'paused' ? timer.remainingMs : Date.parse(timer.endsAt) - timestamp;
  return Math.min(Math.max(remainingMs, 0), timer.durationMs);
}

export function pauseTimer(timer: Timer, timestamp: number): Timer {
  const remainingMs = getRemainingMs(timer, timestamp);
  return { status: 'paused', durationMs: timer.durationMs, remainingMs };
}

export function resumeTimer(timer: Timer, timestamp: number): Timer {
  return createRunningTimer(timer.durationMs, timestamp + getRemainingMs(timer, timestamp));
}
