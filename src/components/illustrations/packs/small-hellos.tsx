import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { BROWN, GOLD, ORANGE, RED, TEAL, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A waving bird with a heart in its speech bubble. */
export function SmallHellosShapes(): ReactElement {
  return (
    <>
      <Stroke d="M34 78v9h4M46 78v9h4" color={ORANGE.shade} width={3} />
      <Path
        d="M24 73C12 72 6 66 4 58q10 3 18 1zM36 35q-8-6-4-10q5 1 8 6q0-8 6-8q2 6-2 12z"
        fill={TEAL.base}
      />
      <Path d="M62 47l13 5-12 6z" fill={ORANGE.base} />
      <Circle cx={41} cy={56} r={25} fill={TEAL.light} />
      <Path d="M65.3 62A25 25 0 0 1 32 79.3C34 65 50 58 65.3 62z" fill={GOLD.base} />
      <Path d="M35 62C18 66 8 50 9 36q4-1 8 3q0-5 3-6c10 6 24 21 15 29z" fill={TEAL.base} />
      <Stroke d="M48 48q3.5-5 7 0" color={BROWN.dark} width={2.2} />
      <Ellipse cx={49} cy={55} rx={4} ry={2.8} fill={RED.highlight} />
      <Path d="M67 8h10a13 13 0 0 1 0 26h-2l-9 8 1-8a13 13 0 0 1 0-26z" fill={WHITE} />
      <Path d="M72 17c3-6 10-3 9 2c-1 4-5 7-9 10c-4-3-8-6-9-10c-1-5 6-8 9-2z" fill={RED.base} />
    </>
  );
}
