import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ArtworkBadge, getTintName } from '@/components/artwork';
import { Column } from '@/components/box';
import { SupportingText } from '@/components/supporting-text';
import { useAnnouncement } from '@/components/use-announcement';
import type { Activity } from '@/domain/activity';
import { COURSE_LABELS, joinLabels } from '@/domain/labels';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

/** Activity Detail shows the rest of longer text. */
const MAX_TITLE_LINE_COUNT = 3;
const MAX_INSTRUCTION_LINE_COUNT = 6;

export function PickCard({ activity }: { activity: Activity }): ReactElement {
  const { colors } = useAppTheme();
  const { isCompact, hasLargeText, artworkScale } = useLayout();
  const summary = joinLabels(COURSE_LABELS[activity.course].name, activity.durationLabel);
  useAnnouncement(`The chef picked: ${activity.title}. ${summary}`);
  return (
    <Column
      gap={isCompact ? 'xxs' : 'xs'}
      isCentered
      style={[
        styles.card,
        { backgroundColor: colors.surface, padding: isCompact ? SPACING.md : SPACING.lg },
      ]}
    >
      {!isCompact && <ArtworkBadge subject={activity} size={64 * artworkScale} />}
      <AppText
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        isCentered
        numberOfLines={hasLargeText ? undefined : MAX_TITLE_LINE_COUNT}
      >
        {activity.title}
      </AppText>
      <SupportingText
        text={activity.instructions}
        variant={isCompact ? 'caption' : 'bodySmall'}
        numberOfLines={hasLargeText ? undefined : MAX_INSTRUCTION_LINE_COUNT}
      />
      <AppText variant="italic" tint={getTintName(activity)} isCentered>
        {summary}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
