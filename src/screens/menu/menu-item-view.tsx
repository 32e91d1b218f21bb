import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ArtworkBadge } from '@/components/artwork';
import { flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import { CardSegment } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { PremiumBanner } from '@/components/premium-banner';
import type { Course } from '@/domain/course';
import { COURSE_LABELS } from '@/domain/labels';
import { formatNumber } from '@/domain/text';
import { formatMonthName } from '@/domain/time-labels';
import { useAppState } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-layout';

import { EmptyCourse } from './empty-course';
import type { MenuItem } from './menu-items';
import { ActivityMenuRow } from '../shared/activity-menu-row';
import { openNewActivityForm, openPremium } from '../shared/navigation';

function SpecialsTeaser(): ReactElement {
  const monthName = formatMonthName(useAppState((state) => state.now.localDate));
  return (
    <View style={styles.sectionEnd}>
      <PremiumBanner
        title={COURSE_LABELS.special.sectionName}
        subtitle={`New for ${monthName}, with Premium`}
        icon="lock"
        tint="indigo"
        onPress={openPremium}
      />
    </View>
  );
}

function CourseHeader({ course }: { course: Course }): ReactElement {
  const { isNarrow, hasLargeText } = useLayout();
  const { sectionName, description } = COURSE_LABELS[course];
  return (
    <CardSegment isFirst>
      <Row gap="sm" style={styles.header}>
        {!hasLargeText && <ArtworkBadge subject={{ course }} size={isNarrow ? 42 : 52} />}
        <View style={flex.fill}>
          <AppText role="heading" variant={isNarrow ? 'subheading' : 'heading'}>
            {sectionName}
          </AppText>
          <AppText variant="italicSmall" color="onSurfaceVariant">
            {description}
          </AppText>
        </View>
        <IconButton
          icon="add"
          accessibilityLabel={`Add your own to ${sectionName}`}
          onPress={() => openNewActivityForm(course)}
        />
      </Row>
    </CardSegment>
  );
}

type MenuItemViewProps<Item = MenuItem> = {
  item: Item;
  onExpandedChange(course: Course, isExpanded: boolean): void;
};

function CourseFooter({
  item,
  onExpandedChange,
}: MenuItemViewProps<Extract<MenuItem, { type: 'footer' }>>): ReactElement {
  const { course, overflowCount, isExpanded } = item;
  const label = isExpanded ? 'Show fewer' : `Show ${formatNumber(overflowCount)} more`;
  return (
    <CardSegment isLast style={[styles.footer, styles.sectionEnd]}>
      {overflowCount > 0 && (
        <Button
          label={label}
          accessibilityLabel={`${label} in ${COURSE_LABELS[course].sectionName}`}
          variant="link"
          icon={isExpanded ? 'collapse' : 'expand'}
          onPress={() => onExpandedChange(course, !isExpanded)}
          style={styles.trailingIcon}
        />
      )}
    </CardSegment>
  );
}

export function MenuItemView({ item, onExpandedChange }: MenuItemViewProps): ReactElement {
  switch (item.type) {
    case 'teaser':
      return <SpecialsTeaser />;
    case 'header':
      return <CourseHeader course={item.course} />;
    case 'activity':
      return (
        <CardSegment>
          <ActivityMenuRow activity={item.activity} />
        </CardSegment>
      );
    case 'empty':
      return (
        <CardSegment isLast style={styles.sectionEnd}>
          <EmptyCourse course={item.course} />
        </CardSegment>
      );
    case 'footer':
      return <CourseFooter item={item} onExpandedChange={onExpandedChange} />;
  }
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
  footer: { minHeight: SPACING.xl, paddingHorizontal: SPACING.xxs },
  sectionEnd: { marginBottom: SPACING.sm },
  trailingIcon: { flexDirection: 'row-reverse' },
});
