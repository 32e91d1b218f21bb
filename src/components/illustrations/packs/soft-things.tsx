import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { BROWN, PINK, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A teddy bear with a bow tie. */
export function SoftThingsShapes(): ReactElement {
  return (
    <>
      <Stroke d="M28 18h.01M68 18h.01" color={BROWN.shade} width={19} />
      <Stroke d="M33 58 21 66M63 58l12 8" color={BROWN.shade} width={12} />
      <Path
        d="M48 13c15 0 25 10 25 22c0 8-5 14-12 18c8 9 12 33-13 33s-21-24-13-33c-7-4-12-10-12-18c0-12 10-22 25-22z"
        fill={BROWN.base}
      />
      <Stroke d="M29 80h.01M67 80h.01" color={BROWN.shade} width={19} />
      <Stroke d="M26.5 16.5h.01M69.5 16.5h.01M28 80h.01M68 80h.01" color={BROWN.light} width={9} />
      <Path
        d="M38 41a10 8.5 0 0 0 20 0a10 8.5 0 0 0-20 0M39 72a9 10 0 0 0 18 0a9 10 0 0 0-18 0"
        fill={BROWN.light}
      />
      <Stroke d="M30 40h2M64 40h2" color={PINK.light} width={5} />
      <Stroke d="M37 32h.01M59 32h.01M47 38h2" color={BROWN.dark} width={4.5} />
      <Stroke d="M43.5 43.5q4.5 3 4.5-3q0 6 4.5 3" color={BROWN.dark} width={1.8} />
      <Path d="M48 55l10-5q3 6 0 13l-10-4-10 4q-3-7 0-13z" fill={TEAL.light} />
      <Circle cx={48} cy={57} r={3.5} fill={TEAL.base} />
    </>
  );
}
