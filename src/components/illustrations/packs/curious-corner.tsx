import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { BLUE, BROWN, GOLD, GREEN, RED, TEAL, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A ladybird under a magnifying glass. */
export function CuriousCornerShapes(): ReactElement {
  return (
    <>
      <Stroke d="M60 60l10 10" color={GOLD.dark} width={7} />
      <Stroke d="M70 70l12 12" color={TEAL.base} width={12} />
      <Circle cx={41} cy={41} r={33} fill={GOLD.shade} />
      <Circle cx={41} cy={41} r={26.5} fill={BLUE.light} />
      <Path d="M20 57C18 38 34 26 62 25c10 15 5 32-8 39c-11 6-26 4-34-7z" fill={GREEN.light} />
      <G transform="rotate(30 41 43)">
        <Stroke
          d="M38 28q-1-5-5-6M44 28q1-5 5-6M25 38l32 14M57 38 25 52M23 45h36"
          color={BROWN.dark}
          width={1.8}
        />
        <Circle cx={41} cy={33} r={8} fill={BROWN.dark} />
        <Path d="M40.3 33v26c-19-1-19-26 0-26zM41.7 33v26c19-1 19-26 0-26z" fill={RED.base} />
        <Stroke d="M34 41h.01M48 41h.01M35 51h.01M47 51h.01" color={BROWN.dark} width={4.5} />
        <Stroke d="M38 29.5h.01M44 29.5h.01M19 39q2-11 10-15" color={WHITE} width={3} />
      </G>
    </>
  );
}
