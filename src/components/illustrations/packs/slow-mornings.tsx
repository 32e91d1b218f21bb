import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { CREAM, GOLD, ORANGE, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A sleepy sun that rises out of a teacup. */
export function SlowMorningsShapes(): ReactElement {
  return (
    <>
      <Stroke
        d="M45 8v6M25 14l3.5 5M65 14l-3.5 5M12 30l6 2M78 30l-6 2"
        color={ORANGE.base}
        width={3.5}
      />
      <Ellipse cx={45} cy={52} rx={30} ry={6} fill={CREAM.base} />
      <Circle cx={45} cy={42} r={22} fill={GOLD.base} />
      <Path d="M53 21.5a22 22 0 0 1 8 35.5h-6c9-11 8-26-2-35.5z" fill={GOLD.shade} />
      <PackFace x={44} y={38} expression="asleep" cheekColor={ORANGE.light} />
      <Stroke d="M73 58c17-3 15 17-6 16" color={TEAL.base} width={5.5} />
      <Path d="M15 52q30 8 60 0c0 18-9 30-22 30H37c-13 0-22-12-22-30z" fill={TEAL.base} />
      <Path d="M66 54l9-2c0 18-9 30-22 30h-4c11-5 16-15 17-28z" fill={TEAL.shade} />
      <Stroke d="M23 61q2 9 8 13" color={TEAL.highlight} width={3.5} />
      <Rect x={10} y={81} width={70} height={7} rx={3.5} fill={CREAM.base} />
    </>
  );
}
