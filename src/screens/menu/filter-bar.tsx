import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import { Row } from '@/components/box';
import { ChoiceChip, RemovableChip } from '@/components/chip';
import { COURSE_LABELS, ENERGY_LEVEL_LABELS, LOCATION_LABELS } from '@/domain/labels';
import { setCourseFilter, updateContextFilters } from '@/state/actions/menu-actions';
import { useApp, useAppState } from '@/state/app-provider';
import {
  selectContextFilters,
  selectCourseFilter,
  selectMenuCourses,
} from '@/state/selectors/menu-selectors';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-layout';

function CourseChips(): ReactElement {
  const app = useApp();
  const courses = useAppState(selectMenuCourses);
  const courseFilter = useAppState(selectCourseFilter);
  const { gutter, windowWidth } = useLayout();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [scrollContentWidth, setScrollContentWidth] = useState(0);

  // Scrolling in proportion to the selected chip's index keeps that chip in view.
  const selectedIndex = courseFilter === null ? 0 : courses.indexOf(courseFilter) + 1;
  const offset = (Math.max(scrollContentWidth - windowWidth, 0) * selectedIndex) / courses.length;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      aria-label="Course"
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setScrollContentWidth(width)}
      contentContainerStyle={{
        gap: SPACING.xs,
        paddingHorizontal: gutter,
        paddingVertical: SPACING.xxs,
      }}
    >
      {[null, ...courses].map((course) => (
        <ChoiceChip
          key={course}
          label={course ? COURSE_LABELS[course].sectionName : 'All'}
          isSelected={course === courseFilter}
          onPress={() => setCourseFilter(app, course)}
        />
      ))}
    </ScrollView>
  );
}

export function FilterBar(): ReactElement {
  const app = useApp();
  const { energyLevel, location } = useAppState(selectContextFilters);
  const { gutter } = useLayout();
  return (
    <View style={{ paddingBottom: SPACING.xs }}>
      <CourseChips />
      {(energyLevel ?? location) && (
        <Row
          gap="xs"
          isWrapping
          style={{ paddingHorizontal: gutter, paddingVertical: SPACING.xxs }}
        >
          {energyLevel && (
            <RemovableChip
              label={ENERGY_LEVEL_LABELS[energyLevel]}
              onPress={() => updateContextFilters(app, { energyLevel: null })}
            />
          )}
          {location && (
            <RemovableChip
              label={LOCATION_LABELS[location]}
              onPress={() => updateContextFilters(app, { location: null })}
            />
          )}
        </Row>
      )}
    </View>
  );
}
