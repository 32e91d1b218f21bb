import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { BROWN, CREAM, GOLD, INDIGO, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A striped jug that holds a spoon, a whisk and a spatula. */
export function KitchenCounterShapes(): ReactElement {
  return (
    <>
      <Stroke d="M36 52 27 28M60 52l8-22" color={BROWN.base} width={4.5} />
      <Path d="M21 12c6-2 11 4 13 10s0 11-5 13s-10-2-12-8s-2-13 4-15z" fill={BROWN.base} />
      <Path
        d="M22 17c3-1 6 2 7 6s1 6-2 7s-5-1-6-4s-2-8 1-9zM17 82h62a3.5 3.5 0 0 1 0 7H17a3.5 3.5 0 0 1 0-7z"
        fill={BROWN.light}
      />
      <Stroke
        d="M48 38C32 16 41 7 48 7s16 9 0 31C42 18 45 7 48 7s6 11 0 31M47 38v12h2V38z"
        color={GOLD.dark}
        width={2.5}
      />
      <Path d="M69 12l12 4q3 1 2 4l-6 14q-1 3-4 2l-9-3q-3-1-2-4l3-15q1-3 4-2z" fill={RED.light} />
      <Stroke d="M70.5 18 68 27M77 20l-4 9" color={RED.dark} width={2} />
      <Stroke d="M68 55c17-2 17 20 0 19" color={INDIGO.shade} width={5} />
      <Path
        d="M25 46h42q3 0 3 3v23q0 11-11 11H37q-11 0-11-11V55l-4-6q-1-3 3-3z"
        fill={INDIGO.base}
      />
      <Path d="M26 55h44v20H26z" fill={CREAM.base} />
      <PackFace x={48} y={62} expression="happy" cheekColor={RED.highlight} />
    </>
  );
}
