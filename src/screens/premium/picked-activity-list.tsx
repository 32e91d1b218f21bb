import type { ReactElement } from 'react';

import { ActivityListRow } from '@/components/activity-list-row';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { useAppState } from '@/state/app-provider';
import { selectPickedActivities } from '@/state/selectors/activity-selectors';

import { openActivity } from '../shared/navigation';

export function PickedActivityList(): ReactElement | null {
  const activities = useAppState(selectPickedActivities);
  if (activities.length === 0) return null;
  return (
    <Section title="Today’s picks" description="Any of these still counts.">
      <Card>
        {activities.map((activity) => (
          <ActivityListRow
            key={activity.id}
            activity={activity}
            onPress={() => openActivity(activity.id)}
          />
        ))}
      </Card>
    </Section>
  );
}
