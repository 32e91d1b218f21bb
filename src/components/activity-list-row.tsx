import type { ReactElement } from 'react';

import type { Activity } from '@/domain/activity';
import { COURSE_LABELS, joinLabels } from '@/domain/labels';

import { ArtworkBadge } from './artwork';
import { DisclosureIcon } from './icon-row';
import { ListRow, type ListRowProps } from './list-row';

type ActivityListRowProps = Pick<ListRowProps, 'onPress'> & {
  activity: Activity;
  note?: string;
};

export function ActivityListRow({ activity, note, onPress }: ActivityListRowProps): ReactElement {
  const { title, course, durationLabel } = activity;
  return (
    <ListRow
      title={title}
      subtitle={joinLabels(COURSE_LABELS[course].name, durationLabel, note ?? null)}
      leading={<ArtworkBadge subject={{ course }} size={42} />}
      trailing={onPress && <DisclosureIcon />}
      onPress={onPress}
    />
  );
}
