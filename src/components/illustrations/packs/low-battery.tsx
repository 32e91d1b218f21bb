import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { CREAM, GOLD, INDIGO, RED, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A battery with one bar of charge, asleep on a pillow. */
export function LowBatteryShapes(): ReactElement {
  return (
    <>
      <Path
        d="M9 60q7-1 12 3q27-7 54 0q5-4 12-3q3 1 0 8q4 7 0 13q3 7 0 7q-6 1-10-2q-29 7-58 0q-4 3-10 2q-3 0 0-7q-4-6 0-13q-3-7 0-8z"
        fill={INDIGO.light}
      />
      <Stroke d="M17 79q9 4 21 4" color={INDIGO.highlight} width={2.5} />
      <G transform="rotate(-7 46 50)">
        <Rect x={74} y={42} width={11} height={17} rx={4} fill={GOLD.dark} />
        <Rect x={13} y={30} width={65} height={43} rx={11} fill={TEAL.base} />
        <Rect x={18.5} y={35.5} width={54} height={32} rx={6.5} fill={CREAM.base} />
        <Rect x={22.5} y={40} width={10} height={23} rx={3.5} fill={RED.base} />
        <PackFace x={53} y={49} expression="asleep" cheekColor={RED.highlight} />
      </G>
      <Stroke d="M52 15h6l-6 7h6M66 8h9l-9 11h9" color={INDIGO.light} width={2.8} />
    </>
  );
}
