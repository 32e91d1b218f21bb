import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { Circle } from '@/components/circle';
import { ClocheLid, ClochePlate } from '@/components/illustrations/cloche-illustration';
import { useMountProgress } from '@/components/reveal';
import { Sparkles } from '@/components/sparkles';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

const DURATION_MS = 480;
const MAX_PLATE_WIDTH = 440;
const ESTIMATED_CARD_HEIGHT = 280;

// The lid wobbles through the first four keyframes, then lifts and tilts.
const KEYFRAMES = [0, 0.15, 0.33, 0.48, 1];
const LID_DEGREES = [0, -5, 5, -2, 11];
const LIFT_FRACTIONS = [0, 0, 0, 0, 1];

/** Lifts the lid off the plate while children, the card, grows from beneath it. */
export function PickAnimation({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const { contentWidth, isCompact } = useLayout();
  const plateWidth = Math.min(contentWidth, MAX_PLATE_WIDTH);
  const lidWidth = plateWidth * (isCompact ? 0.42 : 0.58);
  const lidGap = lidWidth * 0.14;

  const isMotionReduced = useReducedMotion();
  const progress = useMountProgress(DURATION_MS);
  const cardHeight = useSharedValue(ESTIMATED_CARD_HEIGHT);

  const lidStyle = useAnimatedStyle(() => {
    const motion = isMotionReduced ? 1 : progress.get();
    const lift = interpolate(motion, KEYFRAMES, LIFT_FRACTIONS);
    return {
      transform: [
        { translateY: (1 - lift) * (cardHeight.get() + lidGap) },
        { rotate: `${interpolate(motion, KEYFRAMES, LID_DEGREES)}deg` },
      ],
    };
  });
  const cardStyle = useAnimatedStyle(() => {
    const lift = isMotionReduced ? 1 : interpolate(progress.get(), KEYFRAMES, LIFT_FRACTIONS);
    return {
      opacity: isMotionReduced ? progress.get() : Math.min(lift * 4, 1),
      transform: [
        { translateY: ((1 - lift) * cardHeight.get()) / 2 },
        { scale: Math.max(lift, 0.01) },
      ],
    };
  });

  return (
    <View style={[styles.container, { width: plateWidth }]}>
      <View style={styles.backdrop}>
        <Circle size={plateWidth * (isCompact ? 1 : 1.24)} color={colors.brandVariant} />
      </View>
      <View style={[styles.lid, { marginBottom: lidGap }]}>
        <Sparkles layout="sides">
          <Animated.View style={lidStyle}>
            <ClocheLid width={lidWidth} />
          </Animated.View>
        </Sparkles>
      </View>
      <View
        style={{ marginHorizontal: isCompact ? SPACING.xs : SPACING.md }}
        onLayout={(event) => cardHeight.set(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[styles.card, cardStyle]}>{children}</Animated.View>
      </View>
      <View>
        <ClochePlate width={plateWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  lid: { alignItems: 'center', zIndex: 1 },
  card: { marginBottom: 2 },
});
