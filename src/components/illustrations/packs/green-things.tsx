import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PackFace } from '@/components/illustrations/pack-face';
import { GREEN, RED, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

/** A leafy plant in a terracotta pot. */
export function GreenThingsShapes(): ReactElement {
  return (
    <>
      <Stroke d="M48 56V28M47 56q-3-12-14-18M49 56q3-12 14-17" color={GREEN.shade} width={3} />
      <Path
        d="M39 44C22 49 10 38 10 22c17-2 31 6 29 22zM57 45c-2-16 12-24 29-22c0 16-12 27-29 22z"
        fill={TEAL.base}
      />
      <Path d="M48 36C33 28 36 13 48 4c12 9 15 24 0 32z" fill={GREEN.light} />
      <Stroke d="M48 16v14M20 29l13 10M76 30 63 40" color={GREEN.highlight} width={2.2} />
      <Path d="M28 60h40l-4 24q-1 5-6 5H38q-5 0-6-5z" fill={RED.light} />
      <Path d="M28 52h40a4.5 4.5 0 0 1 0 10H28a4.5 4.5 0 0 1 0-10z" fill={RED.shade} />
      <Stroke d="M30 57h9" color={RED.highlight} width={2.5} />
      <PackFace x={48} y={72} expression="happy" cheekColor={RED.highlight} />
    </>
  );
}
