import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

type ProgressBarProps = {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  /** The fraction that the bar fills from when it mounts. */
  initialFraction?: number;
  trackColor?: ColorName;
};

export function ProgressBar({
  accessibilityLabel,
  fraction,
  initialFraction,
  trackColor = 'surfaceVariant',
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const progress = useSharedValue(initialFraction ?? fraction);
  useEffect(() => {
    progress.set(withTiming(fraction, { duration: 700 }));
  }, [progress, fraction]);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: RADII.full, overflow: 'hidden' },
});
