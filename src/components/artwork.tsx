import type { ReactElement } from 'react';

import type { Course } from '@/domain/course';
import { useAppTheme } from '@/theme/theme';
import { COURSE_TINT_NAMES, LIGHT_TINTS, type TintName } from '@/theme/tints';

import { Circle } from './circle';
import { CourseIllustration } from './illustrations/course-illustration';
import { getPackTintName, PackIllustration } from './illustrations/pack-illustration';

/** A pack, a course or an activity. The pack takes precedence over the course. */
export type ArtworkSubject = { packId?: string | null; course?: Course };

type ArtworkProps = { subject: ArtworkSubject; size: number };

export function getTintName({ packId, course = 'special' }: ArtworkSubject): TintName {
  return packId ? getPackTintName(packId) : COURSE_TINT_NAMES[course];
}

export function Artwork({
  subject: { packId, course = 'special' },
  size,
}: ArtworkProps): ReactElement {
  return packId ? (
    <PackIllustration packId={packId} size={size} />
  ) : (
    <CourseIllustration course={course} size={size} />
  );
}

type ArtworkBadgeProps = ArtworkProps & {
  /** Uses the light tint in both themes. */
  isAlwaysLight?: boolean;
};

export function ArtworkBadge({ subject, size, isAlwaysLight }: ArtworkBadgeProps): ReactElement {
  const theme = useAppTheme();
  const tints = isAlwaysLight ? LIGHT_TINTS : theme.tints;
  return (
    <Circle size={size} color={tints[getTintName(subject)].container}>
      <Artwork subject={subject} size={Math.round(size * 0.72)} />
    </Circle>
  );
}
