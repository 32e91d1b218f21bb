import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { clearContextFilters } from '@/state/actions/menu-actions';
import { useApp, useAppState } from '@/state/app-provider';
import {
  selectCourseFilter,
  selectEligibleActivities,
  selectIsAtPickLimit,
} from '@/state/selectors/menu-selectors';

import { EMPTY_COURSE_TEXT, useHasVisibleActivities } from '../shared/empty-scope';
import { openHiddenItems, openMenu, openNewActivityForm } from '../shared/navigation';
import { usePickActivity } from '../shared/use-pick-activity';

/** The content of Chef’s Pick while it has no activity to show. */
export function EmptyPick({ packId }: { packId: string | null }): ReactElement {
  const app = useApp();
  const course = useAppState(selectCourseFilter);
  const canPick = useAppState((state) => selectEligibleActivities(state, packId).length > 0);
  const isFilteredOut = useHasVisibleActivities(course, packId);
  const isAtPickLimit = useAppState(selectIsAtPickLimit);
  const pickActivity = usePickActivity(packId, null);

  if (isAtPickLimit) {
    return (
      <EmptyState
        isOnBrand
        expression="asleep"
        title="The chef is resting"
        text="Your picks return tomorrow, and the menu is always open."
      >
        <Button label="Browse the menu" variant="accent" onPress={openMenu} />
      </EmptyState>
    );
  }
  if (canPick) {
    return (
      <EmptyState
        isOnBrand
        expression="happy"
        title="Ready when you are"
        text="One small thing is under the lid."
      >
        <Button label="Lift the cloche" variant="accent" onPress={pickActivity} />
      </EmptyState>
    );
  }
  if (isFilteredOut) {
    return (
      <EmptyState
        isOnBrand
        expression="curious"
        title="Nothing quite fits"
        text="Nothing matches these filters, so no pick was used."
      >
        <Button label="Clear filters" variant="accent" onPress={() => clearContextFilters(app)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isOnBrand
      expression="apologetic"
      title="An empty plate"
      text={packId ? 'Everything in this pack is hidden.' : EMPTY_COURSE_TEXT}
    >
      <Button label="Restore items" variant="accent" onPress={openHiddenItems} />
      {packId === null && (
        <Button label="Add your own" variant="brand" onPress={() => openNewActivityForm(course)} />
      )}
    </EmptyState>
  );
}
