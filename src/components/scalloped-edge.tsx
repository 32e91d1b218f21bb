import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { Row } from './box';

const SEGMENT_WIDTH = 30;

/** The striped lower edge of a brand-coloured header. */
export function ScallopedEdge(): ReactElement {
  const { colors } = useAppTheme();
  const { windowWidth } = useLayout();
  // An odd count gives both ends the brand colour.
  const segmentCount = 2 * Math.floor(windowWidth / SEGMENT_WIDTH / 2) + 1;
  return (
    <Row>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 21,
            borderBottomLeftRadius: SEGMENT_WIDTH / 2,
            borderBottomRightRadius: SEGMENT_WIDTH / 2,
            backgroundColor: index % 2 === 0 ? colors.brand : colors.accent,
          }}
        />
      ))}
    </Row>
  );
}
