import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { ArtworkBadge } from '@/components/artwork';
import { ClocheIllustration } from '@/components/illustrations/cloche-illustration';
import { Stroke } from '@/components/illustrations/stroke';
import { PointsCoin } from '@/components/points-coin';
import type { Course } from '@/domain/course';
import { POINTS_PER_COMPLETION } from '@/domain/points';
import { LIGHT_COLORS } from '@/theme/colors';
import { VIVID_COLORS } from '@/theme/tints';

type ArtworkProps = { size: number };

const MENU_COURSES: Course[] = ['starter', 'main', 'dessert'];

/** left and top are fractions of the artwork's size. */
const PACK_POSITIONS = [
  { packId: 'fresh-air', left: 0.02, top: 0.52 },
  { packId: 'slow-mornings', left: 0.36, top: 0.72 },
  { packId: 'rainy-days', left: 0.7, top: 0.52 },
];

/** A printed menu card. It keeps its light colours in the dark theme, as the cloche does. */
export function MenuArtwork({ size }: ArtworkProps): ReactElement {
  const { surface, outline, outlineVariant, accent, primary } = LIGHT_COLORS;
  return (
    <View style={styles.tilted}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect
          x={21}
          y={12}
          width={60}
          height={78}
          rx={7}
          fill={outlineVariant}
          transform="rotate(9 50 50)"
        />
        <Rect x={20} y={11} width={60} height={78} rx={7} fill={surface} />
        <Path
          d="M27 11h5v10a6 6 0 0 1-12 0v-3a7 7 0 0 1 7-7zM44 11h12v10a6 6 0 0 1-12 0zM68 11h5a7 7 0 0 1 7 7v3a6 6 0 0 1-12 0z"
          fill={accent}
        />
        <Path
          d="M32 11h12v10a6 6 0 0 1-12 0zM56 11h12v10a6 6 0 0 1-12 0z"
          fill={VIVID_COLORS.teal}
        />
        <Stroke d="M46 37.5h24M46 55.5h17M46 73.5h21" color={primary} width={2.6} />
        <Path
          d="M45.5 43h28M45.5 61h28M45.5 79h28"
          stroke={outline}
          strokeWidth={1}
          strokeLinecap="round"
          strokeDasharray="0.01 2.5"
        />
      </Svg>
      {MENU_COURSES.map((course, index) => (
        <View
          key={course}
          style={{ position: 'absolute', left: size * 0.255, top: size * (0.32 + index * 0.18) }}
        >
          <ArtworkBadge isAlwaysLight subject={{ course }} size={size * 0.155} />
        </View>
      ))}
    </View>
  );
}

export function PickArtwork({ size }: ArtworkProps): ReactElement {
  return <ClocheIllustration width={size * 0.84} />;
}

export function PointsArtwork({ size }: ArtworkProps): ReactElement {
  return (
    <>
      <View style={{ marginBottom: size * 0.24 }}>
        <PointsCoin points={POINTS_PER_COMPLETION} size={size * 0.54} />
      </View>
      {PACK_POSITIONS.map(({ packId, left, top }) => (
        <View key={packId} style={{ position: 'absolute', left: size * left, top: size * top }}>
          <ArtworkBadge isAlwaysLight subject={{ packId }} size={size * 0.28} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ tilted: { transform: [{ rotate: '-5deg' }] } });
