import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ArtworkBadge } from '@/components/artwork';
import { Column, flex, Row } from '@/components/box';
import { FieldLabel } from '@/components/field-label';
import { FieldMessage } from '@/components/field-message';
import { Touchable } from '@/components/touchable';
import type { Course } from '@/domain/course';
import { COURSE_LABELS } from '@/domain/labels';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { COURSE_TINT_NAMES } from '@/theme/tints';
import { useLayout } from '@/theme/use-layout';

const COURSE_OPTIONS: Course[] = ['amuse', 'starter', 'main', 'dessert', 'special'];

type CourseOptionProps = { course: Course; isSelected: boolean; onSelect(course: Course): void };

function CourseOption({ course, isSelected, onSelect }: CourseOptionProps): ReactElement {
  const { colors, tints } = useAppTheme();
  const { contentWidth, isNarrow } = useLayout();
  const { container, content } = tints[COURSE_TINT_NAMES[course]];
  const { name, hint } = COURSE_LABELS[course];
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${hint}`}
      aria-checked={isSelected}
      onPress={() => onSelect(course)}
      style={[
        flex.row,
        styles.option,
        { width: isNarrow ? contentWidth : Math.floor((contentWidth - SPACING.xs) / 2) },
        isSelected
          ? [styles.selected, { backgroundColor: container, borderColor: content }]
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <ArtworkBadge subject={{ course }} size={36} />
      <View style={flex.fill}>
        <AppText variant="labelSmall">{name}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

type CourseFieldProps = { course: Course | null; error?: string; onChange(course: Course): void };

export function CourseField({ course, error, onChange }: CourseFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <FieldLabel label="Course" />
      {error && <FieldMessage text={error} isError />}
      <Row role="radiogroup" aria-label="Course" gap="xs" isWrapping style={styles.options}>
        {COURSE_OPTIONS.map((option) => (
          <CourseOption
            key={option}
            course={option}
            isSelected={option === course}
            onSelect={onChange}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: { gap: SPACING.xs, padding: SPACING.xs, borderWidth: 1, borderRadius: RADII.input },
  selected: { padding: SPACING.xs - 1, borderWidth: 2 },
});
