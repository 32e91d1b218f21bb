import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { ClocheIllustration } from '@/components/illustrations/cloche-illustration';
import { SupportingText } from '@/components/supporting-text';
import { useAnnouncement } from '@/components/use-announcement';
import { LOCATIONS } from '@/domain/activity';
import { hasContextFilter } from '@/domain/activity-filter';
import { findPack } from '@/domain/catalogue';
import { COURSE_LABELS, ENERGY_LEVEL_LABELS, LOCATION_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/text';
import {
  clearContextFilters,
  setCourseFilter,
  updateContextFilters,
} from '@/state/actions/menu-actions';
import { useApp, useAppState } from '@/state/app-provider';
import {
  selectContextFilters,
  selectCourseFilter,
  selectEligibleActivities,
  selectMenuCourses,
} from '@/state/selectors/menu-selectors';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { PickHeader } from '../pick/pick-header';
import { Screen } from '../shared/screen';
import { useClocheExpression } from '../shared/use-cloche-expression';
import { usePickActivity } from '../shared/use-pick-activity';

const ENERGY_LEVEL_OPTIONS = [
  { value: null, label: 'Any' },
  ...(['low', 'high'] as const).map((value) => ({ value, label: ENERGY_LEVEL_LABELS[value] })),
];

const LOCATION_OPTIONS = [
  { value: null, label: 'Anywhere' },
  ...LOCATIONS.map((value) => ({ value, label: LOCATION_LABELS[value] })),
];

/** Returns to Chef’s Pick if it opened this screen, and otherwise replaces this screen with it. */
function showPickScreen(): void {
  router.dismissTo('/pick');
}

function FiltersHero(): ReactElement {
  const { colors } = useAppTheme();
  const { isCompact, artworkScale } = useLayout();
  const expression = useClocheExpression();
  return (
    <View style={{ backgroundColor: colors.brand }}>
      {!isCompact && (
        <View style={styles.cloche}>
          <ClocheIllustration width={180 * artworkScale} expression={expression} />
        </View>
      )}
      <View style={[styles.sheetEdge, { backgroundColor: colors.background }]} />
    </View>
  );
}

export function FiltersScreen(): ReactElement {
  const app = useApp();
  const params = useLocalSearchParams<{ packId?: string }>();
  const pack = useAppState((state) => findPack(state.catalogue, params.packId ?? null));
  const packId = pack?.id ?? null;
  const courses = useAppState(selectMenuCourses);
  const courseFilter = useAppState(selectCourseFilter);
  const filters = useAppState(selectContextFilters);
  const matchCount = useAppState((state) => selectEligibleActivities(state, packId).length);
  const pickActivity = usePickActivity(packId, showPickScreen);

  const hasFilter = hasContextFilter(filters) || (!pack && courseFilter !== null);
  const countText =
    matchCount === 0 ? 'Nothing fits' : formatCount(matchCount, 'thing fits', 'things fit');
  const matchText = pack ? `${pack.name}: ${countText}` : countText;
  useAnnouncement(matchText);

  function clearFilters(): Promise<boolean> {
    if (!pack) setCourseFilter(app, null);
    return clearContextFilters(app);
  }

  return (
    <Screen
      headerBackground="brand"
      header={<PickHeader />}
      hero={<FiltersHero />}
      primaryAction={
        <>
          <SupportingText text={matchText} />
          {matchCount === 0 && hasFilter ? (
            <Button label="Clear filters" onPress={clearFilters} />
          ) : (
            <Button label="Lift the cloche" onPress={pickActivity} />
          )}
        </>
      }
    >
      <AppText role="heading" variant="heading">
        What suits right now?
      </AppText>
      {!pack && (
        <ChipGroup
          label="Course"
          options={[
            { value: null, label: 'Any' },
            ...courses.map((value) => ({ value, label: COURSE_LABELS[value].sectionName })),
          ]}
          selectedValue={courseFilter}
          onSelect={(course) => setCourseFilter(app, course)}
        />
      )}
      <ChipGroup
        label="Energy"
        options={ENERGY_LEVEL_OPTIONS}
        selectedValue={filters.energyLevel}
        onSelect={(energyLevel) => updateContextFilters(app, { energyLevel })}
      />
      <ChipGroup
        label="Where you are"
        options={LOCATION_OPTIONS}
        selectedValue={filters.location}
        onSelect={(location) => updateContextFilters(app, { location })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cloche: { alignItems: 'center', paddingBottom: SPACING.xl },
  // The negative margin covers the seam that rounding to device pixels can leave.
  sheetEdge: {
    height: RADII.card,
    marginBottom: -1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
