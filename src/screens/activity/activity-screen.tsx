import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { getTintName } from '@/components/artwork';
import { ArtworkHero } from '@/components/artwork-hero';
import { Column, Row } from '@/components/box';
import { SupportingText } from '@/components/supporting-text';
import { Tag } from '@/components/tag';
import { getSourceLabel } from '@/domain/catalogue';
import { COURSE_LABELS } from '@/domain/labels';
import { useAppState } from '@/state/app-provider';
import { selectAccessibleActivity } from '@/state/selectors/activity-selectors';
import { COURSE_TINT_NAMES } from '@/theme/tints';
import { useLayout } from '@/theme/use-layout';

import { ActivityActions } from './activity-actions';
import { ActivityHeader } from './activity-header';
import { NotFoundScreen } from '../errors/not-found-screen';
import { DoneButton } from '../shared/done-button';
import { Screen } from '../shared/screen';
import { useLastDefined } from '../shared/use-last-defined';

const LONG_TITLE_LENGTH = 40;

export function ActivityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalogue = useAppState((state) => state.catalogue);
  const activity = useLastDefined(useAppState((state) => selectAccessibleActivity(state, id)));
  const isHidden = useAppState((state) => state.records.hiddenActivities.has(id));
  const { isCompact, artworkScale } = useLayout();
  if (!activity) return <NotFoundScreen />;

  const { title, instructions, course, durationLabel } = activity;
  return (
    <Screen
      headerBackground={getTintName(activity)}
      header={<ActivityHeader activity={activity} />}
      hero={<ArtworkHero subject={activity} size={isCompact ? 72 : 190 * artworkScale} />}
      primaryAction={<DoneButton activity={activity} />}
      secondaryActions={<ActivityActions activity={activity} />}
    >
      <Row gap={isCompact ? 'xxs' : 'xs'} isCentered isWrapping>
        <Tag label={COURSE_LABELS[course].name} tint={COURSE_TINT_NAMES[course]} />
        {durationLabel !== '' && <Tag label={durationLabel} icon="clock" />}
        <Tag label={getSourceLabel(catalogue, activity)} />
        {isHidden && <Tag label="Hidden" icon="hidden" />}
      </Row>
      <Column gap="xs">
        <AppText
          role="heading"
          variant={isCompact || title.length > LONG_TITLE_LENGTH ? 'heading' : 'display'}
          isCentered
        >
          {title}
        </AppText>
        <SupportingText text={instructions} variant={isCompact ? 'bodySmall' : 'body'} />
      </Column>
    </Screen>
  );
}
