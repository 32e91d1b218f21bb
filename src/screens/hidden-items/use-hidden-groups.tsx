import type { ReactElement } from 'react';

import { ArtworkBadge } from '@/components/artwork';
import { IconTile } from '@/components/icon-row';
import type { Activity } from '@/domain/activity';
import { getSourceLabel } from '@/domain/catalogue';
import { formatContextFilters, REQUIREMENT_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/text';
import { restoreActivity } from '@/state/actions/activity-actions';
import { clearContextFilters } from '@/state/actions/menu-actions';
import { setPackHidden } from '@/state/actions/pack-actions';
import { setRequirementExcluded } from '@/state/actions/profile-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectAvailableActivities } from '@/state/selectors/activity-selectors';
import { selectContextFilters } from '@/state/selectors/menu-selectors';
import { selectPackAccess } from '@/state/selectors/pack-selectors';
import { selectPreferences } from '@/state/selectors/profile-selectors';
import { REQUIREMENT_TINT_NAMES } from '@/theme/tints';

export type HiddenItem = {
  id: string;
  title: string;
  subtitle: string;
  leading: ReactElement;
  restoreItem(): Promise<boolean>;
};

type HiddenGroup = { title: string; actionLabel: string; items: HiddenItem[] };

/** Every reason that an available activity is missing from the menu. Empty groups are omitted. */
export function useHiddenGroups(): HiddenGroup[] {
  const app = useApp();
  const catalogue = useAppState((state) => state.catalogue);
  const hiddenActivities = useAppState((state) => state.records.hiddenActivities);
  const hiddenPacks = useAppState((state) => state.records.hiddenPacks);
  const activities = useAppState(selectAvailableActivities);
  const { availablePackIds } = useAppState(selectPackAccess);
  const { excludedRequirements } = useAppState(selectPreferences);
  const filters = useAppState(selectContextFilters);

  function formatActivityCount(predicate: (activity: Activity) => boolean): string {
    return formatCount(activities.filter(predicate).length, 'activity', 'activities');
  }

  const filterItem = {
    id: 'filters',
    title: formatContextFilters(filters),
    subtitle: 'For up to two hours',
    leading: <IconTile icon="filters" tint="teal" />,
    restoreItem: (): Promise<boolean> => clearContextFilters(app),
  };
  const requirementItems = excludedRequirements.map((requirement) => ({
    id: requirement,
    title: REQUIREMENT_LABELS[requirement],
    subtitle: formatActivityCount((activity) => activity.requirements.includes(requirement)),
    leading: <IconTile icon={requirement} tint={REQUIREMENT_TINT_NAMES[requirement]} />,
    restoreItem: () => setRequirementExcluded(app, requirement, false),
  }));
  const packItems = catalogue.packs
    .filter(({ id }) => hiddenPacks.has(id) && availablePackIds.has(id))
    .map(({ id, name }) => ({
      id,
      title: name,
      subtitle: formatActivityCount((activity) => activity.packId === id),
      leading: <ArtworkBadge subject={{ packId: id }} size={36} />,
      restoreItem: () => setPackHidden(app, id, false),
    }));
  const activityItems = activities
    .filter(({ id }) => hiddenActivities.has(id))
    .map((activity) => ({
      id: activity.id,
      title: activity.title,
      subtitle: getSourceLabel(catalogue, activity),
      leading: <ArtworkBadge subject={activity} size={36} />,
      restoreItem: () => restoreActivity(app, activity.id),
    }));

  return [
    {
      title: 'Filtered for now',
      actionLabel: 'Clear',
      items: filterItem.title ? [filterItem] : [],
    },
    { title: 'Left out by your preferences', actionLabel: 'Restore', items: requirementItems },
    { title: 'Packs off the menu', actionLabel: 'Restore', items: packItems },
    { title: 'Activities you removed', actionLabel: 'Restore', items: activityItems },
  ].filter((group) => group.items.length > 0);
}
