import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { BROWN, GOLD, GREEN, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** An olive and a cube of cheese on a cocktail stick. */
export function AmuseShapes(): ReactElement {
  return (
    <>
      <Stroke d="M17 82 77 18" color={BROWN.base} width={3.5} />
      <Circle cx={78} cy={17} r={6} fill={RED.base} />
      <G transform="rotate(-47 35 63)">
        <Ellipse cx={35} cy={63} rx={15} ry={18} fill={GREEN.base} />
        <Ellipse cx={35} cy={75} rx={6} ry={4} fill={RED.light} />
        <Stroke d="M27 57q2-6 7-7" color={GREEN.highlight} width={3.5} />
      </G>
      <G transform="rotate(-47 57 39)">
        <Rect x={44} y={24} width={26} height={30} rx={6} fill={GOLD.base} />
        <Circle cx={52} cy={33} r={3.5} fill={GOLD.dark} />
        <Stroke d="M62 42h.01M53 47h.01" color={GOLD.dark} width={4.5} />
      </G>
    </>
  );
}
