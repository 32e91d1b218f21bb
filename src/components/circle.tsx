import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { flex } from './box';

type CircleProps = { size: number; color: string; children?: ReactNode };

export function Circle({ size, color, children }: CircleProps): ReactElement {
  return (
    <View
      style={[
        flex.center,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}
