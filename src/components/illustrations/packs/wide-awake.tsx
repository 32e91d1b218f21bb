import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { BROWN, GOLD, GREEN, INDIGO, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A wide-eyed owl on a branch, under two stars. */
export function WideAwakeShapes(): ReactElement {
  return (
    <>
      <Stroke d="M9 84h76" color={BROWN.base} width={6} />
      <Path d="M78 82c-1-9 4-14 13-14c1 9-4 14-13 14z" fill={GREEN.light} />
      <Path
        d="M23 13q0-3 3-2l11 6q11-3 22 0l11-6q3-1 3 2v42c0 17-10 27-25 27S23 72 23 55z"
        fill={INDIGO.light}
      />
      <Path
        d="M24 44c-11 10-8 25 2 31c7-8 7-22-2-31zM72 44c11 10 8 25-2 31c-7-8-7-22 2-31z"
        fill={INDIGO.shade}
      />
      <Ellipse cx={48} cy={66} rx={14} ry={13} fill={INDIGO.highlight} />
      <Stroke d="M40 62q3 4 6 0M50 62q3 4 6 0M45 69q3 4 6 0" color={INDIGO.base} width={2} />
      <Stroke d="M37.5 35h.01M58.5 35h.01" color={WHITE} width={23} />
      <Stroke d="M38.5 35h.01M57.5 35h.01" color={BROWN.dark} width={12} />
      <Stroke d="M36.5 33h.01M55.5 33h.01" color={WHITE} width={4} />
      <Path d="M43.5 44q4.5-4 9 0L48 52z" fill={ORANGE.base} />
      <Stroke d="M38 81v4M42 81v4M54 81v4M58 81v4" color={GOLD.base} width={3.5} />
      <Path
        d="M85 18q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8zM11 28q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6z"
        fill={GOLD.shade}
      />
    </>
  );
}
