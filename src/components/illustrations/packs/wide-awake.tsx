import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { BROWN, GOLD, ORANGE, RED, TEAL, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A ringing alarm clock with wide eyes. */
export function WideAwakeShapes(): ReactElement {
  return (
    <>
      <Stroke
        d="M31 78l-5 8M65 78l5 8M34 31l-6-9M62 31l6-9M48 26v-9M44 16h8"
        color={BROWN.base}
        width={5}
      />
      <Path
        d="M16 33C8 20 26 7 37 18q1 2-1 3L20 33q-2 2-4 0zM80 33c8-13-10-26-21-15q-1 2 1 3l16 12q2 2 4 0z"
        fill={RED.base}
      />
      <Circle cx={48} cy={54} r={30} fill={TEAL.base} />
      <Circle cx={48} cy={54} r={23.5} fill={WHITE} />
      <Stroke d="M48 34v2M48 72v2M28 54h2M66 54h2" color={GOLD.shade} width={2.5} />
      <Stroke d="M39.5 48v2M56.5 48v2" color={BROWN.dark} width={8} />
      <Stroke d="M38.5 47h.01M55.5 47h.01" color={WHITE} width={3} />
      <Stroke d="M33 59h2M61 59h2" color={RED.highlight} width={4.5} />
      <Path d="M42 57h12q1 9-6 9t-6-9z" fill={RED.dark} />
      <Stroke
        d="M7 23q1-9 9-14M89 23q-1-9-9-14M10 48q-2 6 0 12M86 48q2 6 0 12"
        color={ORANGE.base}
        width={3}
      />
    </>
  );
}
