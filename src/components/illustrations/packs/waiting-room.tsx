import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { BROWN, GOLD, RED, TEAL, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** An armchair with a cushion, under a wall clock. */
export function WaitingRoomShapes(): ReactElement {
  return (
    <>
      <Circle cx={77} cy={18} r={13} fill={RED.base} />
      <Circle cx={77} cy={18} r={9.5} fill={WHITE} />
      <Stroke d="M77 12v6l4 3" color={BROWN.dark} width={2} />
      <Stroke d="M22 78l-2 8M66 78l2 8" color={BROWN.base} width={5} />
      <Path d="M18 44c0-13 8-19 26-19s26 6 26 19v26H18z" fill={TEAL.base} />
      <Stroke d="M25 41q0-7 7-9" color={TEAL.highlight} width={3} />
      <Path d="M31 42q13 2 26-1q3 0 2 3q-2 9 0 20H30q2-10-1-19q-1-3 2-3z" fill={GOLD.base} />
      <Stroke
        d="M36 50q2.5 3 5 0M48 50q2.5 3 5 0M42.5 55.5q2 2 4 0"
        color={BROWN.dark}
        width={1.8}
      />
      <Path d="M20 68h48v12H20z" fill={TEAL.shade} />
      <Path
        d="M11 62a9 9 0 1 1 13-8v26h-7q-6 0-6-6zM77 62a9 9 0 1 0-13-8v26h7q6 0 6-6zM30 62h28a4.5 4.5 0 0 1 0 10H30a4.5 4.5 0 0 1 0-10z"
        fill={TEAL.light}
      />
    </>
  );
}
