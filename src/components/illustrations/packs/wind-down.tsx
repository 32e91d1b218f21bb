import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { BROWN, GOLD, INDIGO, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A crescent moon asleep in a nightcap. */
export function WindDownShapes(): ReactElement {
  return (
    <>
      <Path
        d="M46 19A34 34 0 0 0 22 77A34 34 0 0 0 79 61q0-3-4-1C52 70 36 46 46 24z"
        fill={GOLD.base}
      />
      <Path d="M79 61A34 34 0 0 1 22 77c17 9 43 3 57-16z" fill={GOLD.shade} />
      <Stroke d="M24 52q4 5 9 1M34 66q5 4 10 0" color={BROWN.dark} width={2.2} />
      <Ellipse cx={24} cy={62} rx={4.5} ry={3} fill={ORANGE.light} />
      <Path d="M17 33C19 15 33 5 47 7c10 1 17 8 19 17l-4 2q-6-9-14-8l-1 8z" fill={INDIGO.base} />
      <Stroke d="M17 36q13-11 30-10" color={WHITE} width={7.5} />
      <Circle cx={65} cy={27} r={6} fill={WHITE} />
      <Path
        d="M70 38q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8zM84 17q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6z"
        fill={GOLD.shade}
      />
    </>
  );
}
