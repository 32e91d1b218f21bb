import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { BLUE, BROWN, CREAM, GOLD, ORANGE, RED } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A duckling under an umbrella in the rain. */
export function RainyDaysShapes(): ReactElement {
  return (
    <>
      <Stroke d="M46 7v33M46 40v40c0 9-12 9-12 1" color={BROWN.base} width={3.5} />
      <Path
        d="M11 43c1-19 16-32 35-32s34 13 35 32q-11-8-22 0q-13-8-26 0q-11-8-22 0z"
        fill={RED.base}
      />
      <Path d="M46 11c9 7 13 18 13 32q-13-8-26 0c0-14 4-25 13-32z" fill={CREAM.base} />
      <Stroke d="M20 31q3-8 10-12" color={RED.highlight} width={3} />
      <Path
        d="M13 53q5 7 5 9a5 5 0 0 1-10 0q0-2 5-9zM22 72q4 6 4 8a4 4 0 0 1-8 0q0-2 4-8zM85 12q4 6 4 8a4 4 0 0 1-8 0q0-2 4-8zM10 9q4 6 4 8a4 4 0 0 1-8 0q0-2 4-8z"
        fill={BLUE.base}
      />
      <Stroke d="M78 61h7" color={ORANGE.base} width={5} />
      <Path
        d="M61 67a11 11 0 1 1 16 0c7 6 5 20-10 20c-12 0-17-8-16-19q5 3 10-1z"
        fill={GOLD.base}
      />
      <Path d="M58 74h13c0 9-12 9-13 0z" fill={GOLD.dark} />
      <Circle cx={73} cy={57} r={1.8} fill={BROWN.dark} />
    </>
  );
}
