import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { BROWN, GOLD, ORANGE, RED, TEAL, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A broom that sweeps up a puff of dust. */
export function TinyTidiesShapes(): ReactElement {
  return (
    <>
      <Path d="M68 85a5.5 5.5 0 0 1 0-11a7 7 0 0 1 13.5-1a6 6 0 0 1 .5 12z" fill={WHITE} />
      <G transform="translate(-4 0) rotate(22 50 54)">
        <Stroke d="M50 7v36" color={BROWN.base} width={6} />
        <Path d="M37 48h26c5 10 8 22 9 33q0 4-4 4H32q-4 0-4-4c1-11 4-23 9-33z" fill={GOLD.base} />
        <Path d="M58 48h5c5 10 8 22 9 33q0 4-4 4h-3q0-20-7-37z" fill={GOLD.shade} />
        <Stroke d="M37 78l-.5 6M46 79v5M55 79v5M63 78l.5 6" color={GOLD.dark} width={2} />
        <Path d="M35 50c0-8 6-13 15-13s15 5 15 13q0 3-3 3H38q-3 0-3-3z" fill={RED.base} />
        <Stroke d="M40 47q1-4 6-5" color={RED.highlight} width={2.5} />
        <PackFace x={49} y={63} expression="happy" cheekColor={ORANGE.light} />
      </G>
      <Path
        d="M22 18q2 10 12 12q-10 2-12 12q-2-10-12-12q10-2 12-12zM79 42q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8zM41 8q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5z"
        fill={TEAL.light}
      />
    </>
  );
}
