import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ArtworkBadge } from '@/components/artwork';
import { flex, Row } from '@/components/box';
import { BrandCard } from '@/components/card';
import { COURSES } from '@/domain/course';
import { getTotalCount, type CourseCounts } from '@/domain/history';
import { COURSE_LABELS } from '@/domain/labels';
import { formatNumber } from '@/domain/text';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-layout';

export function HistorySummary({ counts }: { counts: CourseCounts }): ReactElement {
  const { isNarrow, hasLargeText } = useLayout();
  const totalCount = getTotalCount(counts);
  const caption = `small ${totalCount === 1 ? 'thing' : 'things'} enjoyed`;
  const courses = COURSES.filter((course) => course !== 'special' || counts.special > 0);
  // Each count moves below its badge when the pairs would not fit on one line.
  const isStacked = isNarrow || counts.special > 0 || totalCount >= 100;
  return (
    <BrandCard>
      <Row
        accessible
        aria-label={`${formatNumber(totalCount)} ${caption}`}
        isWrapping
        style={styles.total}
      >
        <AppText variant={totalCount < 100 ? 'numeral' : 'display'} color="accent">
          {formatNumber(totalCount)}
        </AppText>
        <AppText variant="italic" color="onBrand">
          {caption}
        </AppText>
      </Row>
      <Row gap="xs" isWrapping style={flex.spaceBetween}>
        {courses.map((course) => (
          <Row
            key={course}
            accessible
            aria-label={`${COURSE_LABELS[course].sectionName}: ${counts[course]}`}
            gap="xs"
            style={[isStacked ? styles.stacked : flex.grow, hasLargeText && styles.halfWidth]}
          >
            <ArtworkBadge subject={{ course }} size={38} />
            <AppText variant="label" color="onBrand">
              {formatNumber(counts[course])}
            </AppText>
          </Row>
        ))}
      </Row>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline', columnGap: SPACING.xs, marginTop: -SPACING.xxs },
  halfWidth: { flexBasis: '40%' },
  stacked: { flexGrow: 1, flexDirection: 'column', gap: SPACING.xxs },
});
