import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Artwork, getTintName, type ArtworkSubject } from './artwork';
import { Sparkles } from './sparkles';

/** A large illustration on its tint, with a curved lower edge. */
export function ArtworkHero({
  subject,
  size,
}: {
  subject: ArtworkSubject;
  size: number;
}): ReactElement {
  const { container } = useAppTheme().tints[getTintName(subject)];
  return (
    <View aria-hidden style={styles.hero}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M0 0h100v82a50 18 0 0 1-100 0z" fill={container} />
      </Svg>
      <View style={{ paddingBottom: size / 6 }}>
        <Sparkles layout="sides">
          <Artwork subject={subject} size={size} />
        </Sparkles>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', marginBottom: SPACING.md } });
