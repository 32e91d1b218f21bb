import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { INDIGO, PINK, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A drowsy brain behind a bank of fog. */
export function BrainFogShapes(): ReactElement {
  return (
    <>
      <Path
        d="M20 60c-11-3-12-17-4-22c-2-10 5-17 13-16c3-9 14-11 19-5c5-6 16-4 19 5c8-1 15 6 13 16c8 5 7 19-4 22v8H20z"
        fill={PINK.light}
      />
      <Stroke
        d="M48 18v14M29 23q0 7 7 8M67 23q0 7-7 8M17 38q6-2 10 2M79 38q-6-2-10 2M38 22q3 1 3 4M58 22q-3 1-3 4"
        color={PINK.shade}
        width={2.5}
      />
      <PackFace x={48} y={43} expression="asleep" cheekColor={PINK.base} />
      <Path
        d="M15 76a10 10 0 0 1-1-20a12 12 0 0 1 22 4a12 12 0 0 1 19 2a13 13 0 0 1 25-5a9.5 9.5 0 0 1 2 19z"
        fill={WHITE}
      />
      <Stroke d="M22 83h30M61 83h15M50 72h24" color={INDIGO.light} width={4} />
    </>
  );
}
