import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { CREAM, ORANGE, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A steaming bowl of soup. */
export function StarterShapes(): ReactElement {
  return (
    <>
      <Stroke
        d="M35 31c-5-6 5-9 0-15M48 28c-5-6 5-10 0-17M61 31c-5-6 5-9 0-15"
        color={ORANGE.shade}
        width={3.5}
      />
      <Rect x={34} y={76} width={28} height={8} rx={4} fill={TEAL.shade} />
      <Path d="M12 46h72c0 20-15 34-36 34S12 66 12 46z" fill={TEAL.base} />
      <Ellipse cx={48} cy={46} rx={36} ry={10} fill={CREAM.base} />
      <Ellipse cx={48} cy={46.5} rx={30} ry={6.8} fill={ORANGE.base} />
      <Stroke d="M38 46q9-4 17 0" color={CREAM.base} width={2.5} />
      <Stroke d="M28 63h.01M41 67h.01M55 67h.01M68 63h.01" color={CREAM.base} width={4.6} />
    </>
  );
}
