import type { ComponentType, ReactElement } from 'react';

import { AmuseShapes } from '@/components/illustrations/courses/amuse';
import { DessertShapes } from '@/components/illustrations/courses/dessert';
import { MainShapes } from '@/components/illustrations/courses/main';
import { SpecialShapes } from '@/components/illustrations/courses/special';
import { StarterShapes } from '@/components/illustrations/courses/starter';
import { IllustrationCanvas } from '@/components/illustrations/illustration-canvas';
import type { Course } from '@/domain/course';

type CourseIllustrationProps = { course: Course; size: number };

const SHAPES_BY_COURSE: Record<Course, ComponentType> = {
  special: SpecialShapes,
  amuse: AmuseShapes,
  starter: StarterShapes,
  main: MainShapes,
  dessert: DessertShapes,
};

export function CourseIllustration({ course, size }: CourseIllustrationProps): ReactElement {
  const Shapes = SHAPES_BY_COURSE[course];
  return (
    <IllustrationCanvas width={size}>
      <Shapes />
    </IllustrationCanvas>
  );
}
