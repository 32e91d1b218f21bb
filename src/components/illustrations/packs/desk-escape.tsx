import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { BLUE, GOLD, INDIGO, ORANGE, PINK, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A paper plane that flies away from a laptop. */
export function DeskEscapeShapes(): ReactElement {
  return (
    <>
      <Rect x={14} y={46} width={50} height={36} rx={6} fill={INDIGO.base} />
      <Rect x={18.5} y={50.5} width={41} height={27} rx={2.5} fill={BLUE.light} />
      <Path d="M7 77h64v2q0 6-6 6H13q-6 0-6-6z" fill={INDIGO.light} />
      <PackFace x={39} y={61} expression="happy" cheekColor={PINK.light} />
      <Stroke d="M27 40l1.5-2M34 34l3-1M44 33h3" color={RED.light} width={2.5} />
      <Path d="M54 28l3 15 12-8L88 9z" fill={ORANGE.shade} />
      <Path d="M35 18 88 9 55 29z" fill={GOLD.base} />
      <Path d="M88 9 80 45 61 33z" fill={GOLD.shade} />
      <Stroke d="M47 19l12-2" color={GOLD.highlight} width={2} />
    </>
  );
}
