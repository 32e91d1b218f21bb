import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle, type ScrollViewInstance } from 'react-native';

import { ChoiceChip, RemovableChip } from '@/components/chip';
import type { Course } from '@/domain/course';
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

function ChipRow(props: ComponentProps<typeof ScrollView>): ReactElement {
  const { gutter } = useLayout();
  return (
    <ScrollView
      {...props}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{
        gap: SPACING.xs,
        paddingHorizontal: gutter,
        paddingVertical: SPACING.xxs,
      }}
    />
  );
}

function CourseChips(): ReactElement {
  const app = useApp();
  const courses = useAppState(selectMenuCourses);
  const courseFilter = useAppState(selectCourseFilter);
  const { windowWidth } = useLayout();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [chipCenters, setChipCenters] = useState<Partial<Record<Course, number>>>({});

  const selectedCenter = (courseFilter && chipCenters[courseFilter]) ?? 0;
  const offset = Math.max(selectedCenter - windowWidth / 2, 0);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: offset });
  }, [offset]);

  function measureChip(course: Course, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [course]: x + width / 2 }));
  }

  return (
    <ChipRow ref={scrollView} role="radiogroup" aria-label="Course">
      <ChoiceChip
        label="All"
        isSelected={courseFilter === null}
        onPress={() => setCourseFilter(app, null)}
      />
      {courses.map((course) => (
        <View key={course} onLayout={(event) => measureChip(course, event.nativeEvent.layout)}>
          <ChoiceChip
            label={COURSE_LABELS[course].sectionName}
            isSelected={course === courseFilter}
            onPress={() => setCourseFilter(app, course)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

export function FilterBar(): ReactElement {
  const app = useApp();
  const { energyLevel, location } = useAppState(selectContextFilters);
  return (
    <View style={{ paddingBottom: SPACING.xs }}>
      <CourseChips />
      {(energyLevel ?? location) && (
        <ChipRow>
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
        </ChipRow>
      )}
    </View>
  );
}
