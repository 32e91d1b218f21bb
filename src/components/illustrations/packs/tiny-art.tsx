import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { BROWN, CREAM, INDIGO, PINK, RED, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A paint palette and a brush. */
export function TinyArtShapes(): ReactElement {
  return (
    <>
      <Path
        d="M44 20c20 0 36 11 36 27c0 12-10 12-17 13c-9 2 0 10-5 18C50 90 7 84 7 53c0-19 16-33 37-33z"
        fill={BROWN.base}
      />
      <Path
        d="M44 16c20 0 36 11 36 27c0 12-10 12-17 13c-9 2 0 10-5 18C50 86 7 80 7 49c0-19 16-33 37-33z"
        fill={BROWN.light}
      />
      <Circle cx={20} cy={44} r={6.5} fill={RED.base} />
      <Circle cx={33} cy={30} r={6.5} fill={TEAL.base} />
      <Circle cx={51} cy={28} r={6.5} fill={INDIGO.shade} />
      <Stroke d="M18 42h.01M31 28h.01M49 26h.01" color={CREAM.base} width={3} />
      <PackFace x={37} y={57} expression="awake" cheekColor={RED.light} />
      <G transform="translate(4 0) rotate(18 70 52)">
        <Path d="M66 40h8l-1 47a3 3 0 0 1-6 0z" fill={TEAL.base} />
        <Path d="M71 8c2 8 7 12 7 19c0 9-16 9-16 0c0-8 6-10 9-19z" fill={PINK.base} />
        <Rect x={65} y={32} width={10} height={11} rx={2.5} fill={CREAM.base} />
      </G>
    </>
  );
}
