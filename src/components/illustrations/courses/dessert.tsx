import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { BROWN, CREAM, GREEN, PINK, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A slice of cake with a cherry. */
export function DessertShapes(): ReactElement {
  return (
    <>
      <Rect x={7} y={77} width={82} height={7} rx={3.5} fill={CREAM.base} />
      <Path d="M14 48h68v26a3 3 0 0 1-3 3H17a3 3 0 0 1-3-3z" fill={BROWN.light} />
      <Path d="M14 60h68v7H14z" fill={PINK.shade} />
      <Path
        d="M14 47 56 27c14 2 26 9 26 20v4c0 6-9 6-10 1-2 7-12 7-14 0-2 5-10 5-12 0-2 7-12 7-14 0-2 4-7 4-9 0-2 4-9 4-9-1z"
        fill={PINK.light}
      />
      <Ellipse cx={57} cy={38} rx={11} ry={5} fill={CREAM.base} />
      <Stroke d="M58 24q1-9 9-12" color={GREEN.shade} width={3} />
      <Circle cx={57} cy={30} r={8} fill={RED.shade} />
      <Circle cx={54} cy={27.5} r={2} fill={RED.highlight} />
    </>
  );
}
