import type { ReactElement } from 'react';

import { flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import { FilterSummaryChip } from '@/components/chip';
import type { Activity } from '@/domain/activity';
import { findPack } from '@/domain/catalogue';
import { COURSE_LABELS, formatContextFilters, joinLabels } from '@/domain/labels';
import { setCurrentActivity } from '@/state/actions/current-activity-actions';
import { useApp, useAppState } from '@/state/app-provider';
import type { AppState, PickResult } from '@/state/app-state';
import { selectActivity } from '@/state/selectors/activity-selectors';
import { selectContextFilters, selectCourseFilter } from '@/state/selectors/menu-selectors';
import { useLayout } from '@/theme/use-layout';

import { EmptyPick } from './empty-pick';
import { PickAnimation } from './pick-animation';
import { PickCard } from './pick-card';
import { PickHeader } from './pick-header';
import { openActivity, openFilters } from '../shared/navigation';
import { Screen } from '../shared/screen';
import { usePickActivity } from '../shared/use-pick-activity';

function selectFilterSummary(state: AppState, packId: string | null): string {
  const course = selectCourseFilter(state);
  const summary = joinLabels(
    findPack(state.catalogue, packId)?.name ?? (course && COURSE_LABELS[course].sectionName),
    formatContextFilters(selectContextFilters(state)),
  );
  return summary || 'Any course, any energy';
}

/** Returns undefined once the picked activity has been hidden or deleted. */
function selectPickedActivity(state: AppState): Activity | undefined {
  const activity = selectActivity(state, state.latestPick?.activityId);
  return activity && !state.records.hiddenActivities.has(activity.id) ? activity : undefined;
}

function PickResultView({
  pick,
  activity,
}: {
  pick: PickResult;
  activity: Activity;
}): ReactElement {
  const app = useApp();
  const { isCompact, hasLargeText } = useLayout();
  const filterSummary = useAppState((state) => selectFilterSummary(state, pick.packId));
  const pickActivity = usePickActivity(pick.packId, null);

  async function acceptPick(): Promise<void> {
    if (await setCurrentActivity(app, activity.id)) openActivity(activity.id);
  }

  const isSideBySide = isCompact && !hasLargeText;
  const repeatButtonProps = {
    label: 'Pick again',
    variant: 'brand',
    onPress: pickActivity,
  } as const;
  return (
    <Screen
      background="brand"
      header={<PickHeader />}
      contentKey={pick.id}
      footerNote={
        <FilterSummaryChip label={filterSummary} onPress={() => openFilters(pick.packId)} />
      }
      primaryAction={
        <Row gap="xs">
          <Button label="Do this" variant="accent" onPress={acceptPick} style={flex.fill} />
          {isSideBySide && <Button {...repeatButtonProps} style={flex.fill} />}
        </Row>
      }
      secondaryActions={!isSideBySide && <Button {...repeatButtonProps} icon="refresh" />}
    >
      <PickAnimation key={pick.id}>
        <PickCard activity={activity} />
      </PickAnimation>
    </Screen>
  );
}

export function PickScreen(): ReactElement {
  const pick = useAppState((state) => state.latestPick);
  const activity = useAppState(selectPickedActivity);
  if (pick && activity) return <PickResultView pick={pick} activity={activity} />;
  return (
    <Screen background="brand" header={<PickHeader />}>
      <EmptyPick packId={pick?.packId ?? null} />
    </Screen>
  );
}
