import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { GOLD, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A heart that hugs itself. */
export function BigFeelingsShapes(): ReactElement {
  return (
    <>
      <Path
        d="M48 27C55 11 86 12 86 40c0 19-20 35-35 44q-3 2-6 0C30 75 10 59 10 40c0-28 31-29 38-13z"
        fill={RED.light}
      />
      <Path
        d="M69 17.3C78 19 86 26 86 40c0 19-20 35-35 44q-3 2-6 0c26-18 42-46 24-66.7z"
        fill={RED.base}
      />
      <Stroke d="M18 38q0-11 10-13" color={RED.highlight} width={3.5} />
      <PackFace x={48} y={42} expression="asleep" cheekColor={RED.highlight} />
      <Stroke d="M16 53q8 14 25 9M80 53q-7 16-26 15" color={RED.dark} width={7} />
      <Path
        d="M84 68q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8zM13 71q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6zM48 4q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6z"
        fill={GOLD.shade}
      />
    </>
  );
}
