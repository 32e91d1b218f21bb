import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  BLUE,
  BROWN,
  CREAM,
  GOLD,
  GREEN,
  INDIGO,
  RED,
  TEAL,
  WHITE,
} from '@/components/illustrations/palette';

/** Two instant photographs, the upper one of a lane through hills. */
export function MemoryLaneShapes(): ReactElement {
  return (
    <>
      <G transform="rotate(-14 36 46)">
        <Rect x={11} y={16} width={50} height={60} rx={4} fill={BROWN.light} />
        <Rect x={16} y={21} width={40} height={40} rx={2} fill={INDIGO.base} />
      </G>
      <G transform="rotate(8 56 52)">
        <Rect x={28} y={20} width={56} height={65} rx={4} fill={WHITE} />
        <Rect x={33} y={25} width={46} height={44} rx={2} fill={BLUE.light} />
        <Circle cx={68} cy={36} r={6} fill={GOLD.base} />
        <Path d="M33 47q11-11 24-1q11-3 22 3v18q0 2-2 2H35q-2 0-2-2z" fill={GREEN.light} />
        <Path d="M56 46h3c-9 6 14 9 7 23H47c17-11-4-16 9-23z" fill={CREAM.base} />
        <Path d="M56 75c2-4 7-2 6 1q-1 3-6 6q-5-3-6-6c-1-3 4-5 6-1z" fill={RED.base} />
        <Rect x={45} y={15} width={22} height={8} rx={1.5} fill={TEAL.light} />
      </G>
    </>
  );
}
