import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { GOLD, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A casserole dish with a lid. */
export function MainShapes(): ReactElement {
  return (
    <>
      <Rect x={5} y={50} width={86} height={9} rx={4.5} fill={RED.dark} />
      <Path d="M16 44h64v22c0 9-7 15-16 15H32c-9 0-16-6-16-15z" fill={RED.base} />
      <Path d="M69 44h11v22c0 9-7 15-16 15h-7c8-2 12-8 12-16z" fill={RED.shade} />
      <Rect x={45} y={20} width={6} height={9} fill={GOLD.dark} />
      <Rect x={39} y={16} width={18} height={7} rx={3.5} fill={GOLD.base} />
      <Path d="M17 42c3-10 15-15 31-15s28 5 31 15z" fill={RED.light} />
      <Rect x={12} y={40} width={72} height={7} rx={3.5} fill={RED.dark} />
      <Stroke d="M25 55v9q0 7 6 8" color={RED.highlight} width={3.5} />
    </>
  );
}
