import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { BROWN, GOLD, PINK, RED, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A kite with a ribbon tail, between two clouds. */
export function FreshAirShapes(): ReactElement {
  return (
    <>
      <Path
        d="M12 37a7 7 0 0 1 0-14a10 10 0 0 1 19-2a8 8 0 0 1 1 16zM67 80a5.5 5.5 0 0 1 0-11a8 8 0 0 1 15.5-1a6 6 0 0 1 .5 12z"
        fill={WHITE}
      />
      <Stroke d="M44 68c-3 9-7 14-15 13s-11-4-19 1" color={BROWN.base} width={2.5} />
      <Path
        d="M37 79l-9-4q2-5 6-6zM37 79l9 4q-2 5-6 6zM19 79l-4-8q4-2 8 0zM19 79l4 8q-4 2-8 0z"
        fill={PINK.base}
      />
      <G transform="rotate(22 56 36)">
        <Path d="M53 6q3-3 6 0l22 20q3 3 1 6L59 70q-3 4-6 0L30 32q-2-3 1-6z" fill={GOLD.base} />
        <Path d="M56 27h26q2 2 0 5L59 70q-1.5 2-3 2z" fill={GOLD.shade} />
        <Path d="M56 4.5V27H30L53 6q1.5-1.5 3-1.5z" fill={RED.light} />
        <Path d="M56 4.5V27h26L59 6q-1.5-1.5-3-1.5z" fill={RED.shade} />
        <Stroke d="M43 21l7-6" color={RED.highlight} width={2.5} />
        <PackFace x={56} y={37} expression="happy" cheekColor={RED.light} />
      </G>
    </>
  );
}
