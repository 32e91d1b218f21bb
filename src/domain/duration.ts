import type { Activity } from './activity';
import type { Course } from './course';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './local-time';

const DEFAULT_MINUTES: Record<Course, number> = {
  amuse: 1,
  starter: 5,
  main: 20,
  dessert: 5,
  special: 5,
};

const AMOUNT = String.raw`(\d+(?:[.,]\d{1,2})?)\s*`;

/** Hours, minutes and seconds, each optional, as in "1 hour", "1h 30m" or "30 sec". */
const DURATION_LABEL = new RegExp(
  String.raw`^(?:about|around|~)?\s*` +
    String.raw`(?:${AMOUNT}(?:h|hrs?|hours?)\.?\s*)?` +
    String.raw`(?:${AMOUNT}(?:m|mins?|minutes?)\.?\s*)?` +
    String.raw`(?:${AMOUNT}(?:s|secs?|seconds?)\.?)?$`,
  'i',
);

function parseAmount(amount: string | undefined): number {
  return Number(amount?.replace(',', '.') ?? 0);
}

/** Returns null unless label states one duration of at least a second and under 24 hours. */
export function parseDurationLabel(label: string): number | null {
  const [, hours, minutes, seconds] = DURATION_LABEL.exec(label.trim()) ?? [];
  const secondCount = parseAmount(hours) * 3600 + parseAmount(minutes) * 60 + parseAmount(seconds);
  const durationMs = Math.round(secondCount) * SECOND_MS;
  return durationMs > 0 && durationMs < DAY_MS ? durationMs : null;
}

export function getTimerDurationMs(activity: Activity): number {
  return parseDurationLabel(activity.durationLabel) ?? DEFAULT_MINUTES[activity.course] * MINUTE_MS;
}

/** Rounds up, so that a countdown shows 0:00 only when it has ended. */
function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  const roundedMs = Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
  return {
    hours: Math.floor(roundedMs / HOUR_MS),
    minutes: Math.floor((roundedMs % HOUR_MS) / MINUTE_MS),
    seconds: (roundedMs % MINUTE_MS) / SECOND_MS,
  };
}

/** For example "5 min" or "1 hour 30 min". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return [hours && `${hours} hour`, minutes && `${minutes} min`, seconds && `${seconds} sec`]
    .filter(Boolean)
    .join(' ');
}

/** For example "3:12" or "1:00:00". */
export function formatCountdown(remainingMs: number): string {
  const { hours, minutes, seconds } = splitDuration(remainingMs);
  const fields = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return fields.map((field, index) => String(field).padStart(index === 0 ? 1 : 2, '0')).join(':');
}
