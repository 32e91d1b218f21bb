import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { BROWN, INDIGO, PINK, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A ball of wool with two knitting needles. */
export function BusyHandsShapes(): ReactElement {
  return (
    <>
      <Stroke d="M50 46 74 13M40 44 27 13" color={BROWN.base} width={3.5} />
      <Stroke d="M75 12h.01M26.5 12h.01" color={RED.base} width={10} />
      <Stroke d="M50 81c12 4 30 3 31-6s-11-8-8 0c2 5 7 8 13 8" color={INDIGO.base} width={3.5} />
      <Circle cx={44} cy={55} r={30} fill={INDIGO.light} />
      <Path d="M62 31a30 30 0 0 1-36 48c26 5 48-20 36-48z" fill={INDIGO.base} />
      <Stroke
        d="M17 50q27-13 54 0M21 41q11-6 22-6M29 32q7-3 14-3M44 43q1-9 6-15M53 43q1-7 5-12M62 45q0-5 3-8M25 75q18 8 38-2"
        color={INDIGO.shade}
        width={2.2}
      />
      <Stroke d="M20 57q0 5 3 10" color={INDIGO.highlight} width={3} />
      <PackFace x={43} y={57} expression="happy" cheekColor={PINK.highlight} />
    </>
  );
}
