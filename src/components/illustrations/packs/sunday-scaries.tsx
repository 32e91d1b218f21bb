import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { CREAM, GOLD, INDIGO, PINK, RED, TEAL, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A friendly ghost in front of a calendar. */
export function SundayScariesShapes(): ReactElement {
  return (
    <>
      <G transform="rotate(9 66 36)">
        <Rect x={44} y={14} width={44} height={44} rx={7} fill={TEAL.light} />
        <Path d="M44 27v-6q0-7 7-7h30q7 0 7 7v6z" fill={TEAL.base} />
        <Stroke d="M56 10v8M76 10v8" color={GOLD.shade} width={4} />
        <Stroke d="M59 35h.01M69 35h.01M79 35h.01M69 47h.01" color={CREAM.base} width={5} />
        <Circle cx={79} cy={47} r={4.5} fill={RED.base} />
      </G>
      <Path
        d="M15 50c0-16 10-26 24-26s24 10 24 26v5c8-4 13 3 7 8l-6 5 1 13c0 7-8 7-12 1c-4 7-10 7-14 0c-4 7-10 7-14 0c-4 6-12 6-12-1l1-16-7-7c-4-6 2-10 8-6z"
        fill={WHITE}
      />
      <Path
        d="M48 25.5C57 29 63 38 63 50v5c8-4 13 3 7 8l-6 5 1 13c0 7-8 7-12 1c6-14 8-42-5-56.5z"
        fill={INDIGO.highlight}
      />
      <PackFace x={37} y={48} expression="awake" cheekColor={PINK.light} />
    </>
  );
}
