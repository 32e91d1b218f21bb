import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { BROWN } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

type PackExpression = 'happy' | 'asleep' | 'awake';

type PackFaceProps = {
  /** `x` and `y` are the midpoint between the eyes, in viewBox units. */
  x: number;
  y: number;
  expression: PackExpression;
  cheekColor: string;
};

const EYES_BY_EXPRESSION: Record<PackExpression, { d: string; width: number }> = {
  happy: { d: 'M-10 1q3-4 6 0M4 1q3-4 6 0', width: 2 },
  asleep: { d: 'M-10-1q3 3.5 6 0M4-1q3 3.5 6 0', width: 2 },
  awake: { d: 'M-6.5-.5v1M6.5-.5v1', width: 4 },
};

export function PackFace({ x, y, expression, cheekColor }: PackFaceProps): ReactElement {
  const eyes = EYES_BY_EXPRESSION[expression];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Stroke d="M-12 5.5h2M10 5.5h2" color={cheekColor} width={4} />
      <Stroke d={eyes.d} color={BROWN.dark} width={eyes.width} />
      <Stroke d="M-3 5.5q3 3.5 6 0" color={BROWN.dark} width={2} />
    </G>
  );
}
