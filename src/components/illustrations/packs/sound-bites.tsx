import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { BROWN, CREAM, GOLD, RED, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A portable radio with two music notes. */
export function SoundBitesShapes(): ReactElement {
  return (
    <>
      <Stroke d="M24 38 42 14M23 82v3M69 82v3" color={BROWN.base} width={3} />
      <Circle cx={43} cy={13} r={4} fill={RED.base} />
      <Rect x={9} y={36} width={74} height={47} rx={11} fill={RED.base} />
      <Path d="M72 36q11 0 11 11v25q0 11-11 11H62q13-2 13-14V47q0-7-3-11z" fill={RED.shade} />
      <Circle cx={34} cy={60} r={18} fill={CREAM.base} />
      <PackFace x={34} y={58} expression="happy" cheekColor={RED.highlight} />
      <Rect x={57} y={45} width={19} height={10} rx={3.5} fill={GOLD.base} />
      <Stroke d="M64 47.5v5" color={RED.dark} width={2} />
      <Stroke d="M61 68h.01M72 68h.01" color={CREAM.base} width={7.5} />
      <Stroke d="M67 26V11l15-4v15M67 14l15-4" color={TEAL.light} width={2.8} />
      <Stroke d="M64.5 26.5h-1M79.5 22.5h-1" color={TEAL.light} width={8} />
    </>
  );
}
