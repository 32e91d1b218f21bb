import type { Activity } from './activity';

export type Hemisphere = 'northern' | 'southern';

/** ISO 3166-1 codes of regions whose population lives mostly south of the equator. */
const SOUTHERN_REGION_CODES = (
  'AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID IO KE KM LS MG MU MW MZ NA NC NF ' +
  'NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW'
).split(' ');

export function getRegionHemisphere(regionCode: string | null): Hemisphere {
  return regionCode !== null && SOUTHERN_REGION_CODES.includes(regionCode)
    ? 'southern'
    : 'northern';
}

/** The "YYYY-MM" whose northern season matches the user's season on localDate. */
export function getSeasonalMonth(localDate: string, hemisphere: Hemisphere): string {
  const monthIndex = Number(localDate.slice(5, 7)) - 1;
  const shiftedIndex = hemisphere === 'southern' ? (monthIndex + 6) % 12 : monthIndex;
  return `${localDate.slice(0, 4)}-${String(shiftedIndex + 1).padStart(2, '0')}`;
}

/**
 * The specialMonth to show: seasonalMonth, else the same calendar month of the latest year that
 * has specials, else the latest earlier month.
 */
export function findSpecialMonth(
  activities: Activity[],
  seasonalMonth: string,
): string | undefined {
  const descendingMonths = activities
    .flatMap((activity) => activity.specialMonth ?? [])
    .sort()
    .reverse();
  return (
    descendingMonths.find((month) => month === seasonalMonth) ??
    descendingMonths.find((month) => month.slice(5) === seasonalMonth.slice(5)) ??
    descendingMonths.find((month) => month < seasonalMonth)
  );
}
