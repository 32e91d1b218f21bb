import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { IllustrationCanvas } from '@/components/illustrations/illustration-canvas';

type SparkleProps = { size: number; color: string };

export function Sparkle({ size, color }: SparkleProps): ReactElement {
  return (
    <IllustrationCanvas width={size}>
      <Path d="M48 0Q56 40 96 48Q56 56 48 96Q40 56 0 48Q40 40 48 0z" fill={color} />
    </IllustrationCanvas>
  );
}
