import type { Activity, Requirement } from './activity';
import type { Catalogue } from './catalogue';
import type { Records } from './records';
import { findSpecialMonth } from './specials';

/** The catalogue activities that the user's packs and tier give access to. */
export function getAvailableActivities(
  catalogue: Catalogue,
  availablePackIds: ReadonlySet<string>,
  isPremium: boolean,
  seasonalMonth: string,
): Activity[] {
  const specialMonth = findSpecialMonth(catalogue.activities, seasonalMonth);
  return catalogue.activities.filter((activity) => {
    if (activity.specialMonth !== null) return isPremium && activity.specialMonth === specialMonth;
    return activity.packId === null || availablePackIds.has(activity.packId);
  });
}

/** Omits the activities that the user has hidden one by one, by pack or by requirement. */
export function getVisibleActivities(
  activities: Activity[],
  hiddenActivities: Records['hiddenActivities'],
  hiddenPacks: Records['hiddenPacks'],
  excludedRequirements: Requirement[],
): Activity[] {
  return activities.filter(
    ({ id, packId, requirements }) =>
      !hiddenActivities.has(id) &&
      (packId === null || !hiddenPacks.has(packId)) &&
      !requirements.some((requirement) => excludedRequirements.includes(requirement)),
  );
}
