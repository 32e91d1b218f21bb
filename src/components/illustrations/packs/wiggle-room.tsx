import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { GOLD, GREEN, ORANGE, PINK, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A dancing caterpillar. */
export function WiggleRoomShapes(): ReactElement {
  return (
    <>
      <Stroke
        d="M16 76l-1 9h-3M29 64l1 10h2M53 78v8h3M70 72l6 9 3-2M74 57l11-4M61 21l-4-9M75 21l5-8"
        color={ORANGE.base}
        width={3.5}
      />
      <Stroke d="M16 70C22 46 38 48 45 62s24 12 23-12" color={GREEN.base} width={20} />
      <Stroke d="M16 70h.01M34 54h.01M55 70h.01M68 51h.01" color={GREEN.light} width={22} />
      <Stroke d="M28 53q1-5 6-5M49 69q1-5 6-5M10 69q1-5 6-5" color={GREEN.highlight} width={2.5} />
      <Circle cx={68} cy={34} r={18} fill={GOLD.base} />
      <Stroke d="M56.5 11h.01M80.5 12h.01" color={RED.light} width={7} />
      <PackFace x={68} y={33} expression="happy" cheekColor={ORANGE.light} />
      <Stroke d="M24 37q7-5 15-2M23 29q8-5 16-3" color={PINK.base} width={3} />
    </>
  );
}
