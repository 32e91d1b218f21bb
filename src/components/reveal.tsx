import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Eases from 0 to 1 once, after mounting. It also runs under Reduce Motion, where the caller
 * applies it to opacity only.
 */
export function useMountProgress(durationMs: number, delayMs = 0): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = withTiming(1, {
      duration: durationMs,
      easing: Easing.out(Easing.quad),
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(withDelay(delayMs, timing, ReduceMotion.Never));
  }, [progress, durationMs, delayMs]);
  return progress;
}

type RevealProps = {
  effect: 'pop' | 'fade';
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Reveal({ effect, delayMs, style, children }: RevealProps): ReactElement {
  const progress = useMountProgress(effect === 'pop' ? 450 : 300, delayMs);
  const isScaled = !useReducedMotion() && effect === 'pop';
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 2, 1),
    transform: [{ scale: isScaled ? interpolate(progress.get(), [0, 0.7, 1], [0.3, 1.12, 1]) : 1 }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
