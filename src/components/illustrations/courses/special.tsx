import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { GOLD, INDIGO, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A chef's hat with a sparkle. */
export function SpecialShapes(): ReactElement {
  return (
    <>
      <Path
        d="M12 41a16 16 0 0 1 32 0a16 16 0 0 1-32 0M29 32a19 19 0 0 1 38 0a19 19 0 0 1-38 0M52 41a16 16 0 0 1 32 0a16 16 0 0 1-32 0M27 46h42v26H27z"
        fill={WHITE}
      />
      <Stroke d="M38 53v11M48 50v14M58 53v11" color={INDIGO.highlight} width={3} />
      <Rect x={25} y={69} width={46} height={13} rx={4} fill={INDIGO.shade} />
      <Path d="M81 6q2 9 10 10-8 2-10 11-2-9-10-11 8-1 10-10z" fill={GOLD.shade} />
    </>
  );
}
