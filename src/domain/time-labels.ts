import { getEpochDay, parseLocalDate, type LocalTime } from './local-time';

function getHour(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2));
}

function getDayPeriod(hour: number): string {
  if (hour < 5) return ', the small hours';
  if (hour < 12) return ' morning';
  if (hour < 18) return ' afternoon';
  return hour < 22 ? ' evening' : ' night';
}

/** For example "Saturday afternoon". */
export function formatWeekdayAndPeriod(now: LocalTime): string {
  return parseLocalDate(now.localDate).toFormat('cccc') + getDayPeriod(getHour(now.timeOfDay));
}

export function formatMonthName(localDate: string): string {
  return parseLocalDate(localDate).toFormat('LLLL');
}

export function formatFullDate(localDate: string): string {
  return parseLocalDate(localDate).toFormat('d LLLL y');
}

export function formatRelativeDate(localDate: string, currentDate: string): string {
  const elapsedDayCount = getEpochDay(currentDate) - getEpochDay(localDate);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  const isCurrentYear = localDate.slice(0, 4) === currentDate.slice(0, 4);
  return parseLocalDate(localDate).toFormat(isCurrentYear ? 'cccc d LLLL' : 'cccc d LLLL y');
}

export function formatTimeOfDay(timeOfDay: string, is24HourClock: boolean): string {
  if (is24HourClock) return timeOfDay;
  const hour = getHour(timeOfDay);
  return `${hour % 12 || 12}:${timeOfDay.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}
