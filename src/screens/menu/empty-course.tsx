import type { ReactElement } from 'react';

import { Column, flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import { Circle } from '@/components/circle';
import { ClocheIllustration } from '@/components/illustrations/cloche-illustration';
import { SupportingText } from '@/components/supporting-text';
import type { Course } from '@/domain/course';
import { clearContextFilters } from '@/state/actions/menu-actions';
import { useApp } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { EMPTY_COURSE_TEXT, useHasVisibleActivities } from '../shared/empty-scope';
import { openHiddenItems, openNewActivityForm } from '../shared/navigation';

export function EmptyCourse({ course }: { course: Course }): ReactElement {
  const app = useApp();
  const { tints } = useAppTheme();
  const { isCompact } = useLayout();
  const isFilteredOut = useHasVisibleActivities(course, null);
  return (
    <Column gap="sm" isCentered style={{ padding: SPACING.md }}>
      {!isCompact && (
        <Circle size={96} color={tints.teal.container}>
          <ClocheIllustration width={76} expression="curious" />
        </Circle>
      )}
      <SupportingText
        variant="body"
        text={isFilteredOut ? 'Nothing on this course fits your filters.' : EMPTY_COURSE_TEXT}
      />
      {isFilteredOut ? (
        <Button label="Clear filters" isSmall onPress={() => clearContextFilters(app)} />
      ) : (
        <Row gap="xs" isWrapping style={{ alignSelf: 'stretch' }}>
          <Button label="Restore items" isSmall onPress={openHiddenItems} style={flex.grow} />
          <Button
            label="Add your own"
            variant="secondary"
            isSmall
            onPress={() => openNewActivityForm(course)}
            style={flex.grow}
          />
        </Row>
      )}
    </Column>
  );
}
