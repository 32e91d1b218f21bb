import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { ArtworkBadge, getTintName } from '@/components/artwork';
import { flex } from '@/components/box';
import { Icon } from '@/components/icon';
import { ClocheLid } from '@/components/illustrations/cloche-illustration';
import { Reveal } from '@/components/reveal';
import { Sparkles } from '@/components/sparkles';
import type { Activity } from '@/domain/activity';
import { formatCountdown } from '@/domain/duration';
import { SECOND_MS } from '@/domain/local-time';
import type { Timer } from '@/domain/record-schemas';
import { useAppTheme } from '@/theme/theme';
import { VIVID_COLORS, type TintName } from '@/theme/tints';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function ProgressRing({
  fraction,
  tint,
  size,
}: {
  fraction: number;
  tint: TintName;
  size: number;
}): ReactElement {
  const { colors, tints } = useAppTheme();
  const strokeWidth = size * 0.072;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  const progress = useSharedValue(fraction);
  useEffect(() => {
    progress.set(withTiming(fraction, { duration: SECOND_MS, easing: Easing.linear }));
  }, [progress, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <Svg aria-hidden width={size} height={size}>
      <Circle {...circle} fill={colors.surface} stroke={tints[tint].container} />
      <G transform={`rotate(-90 ${center} ${center})`}>
        <AnimatedCircle
          {...circle}
          fill="none"
          stroke={VIVID_COLORS[tint]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}

type TimerRingProps = { activity: Activity; timer: Timer; remainingMs: number; size: number };

export function TimerRing({ activity, timer, remainingMs, size }: TimerRingProps): ReactElement {
  const tint = getTintName(activity);

  if (remainingMs === 0) {
    return (
      <Sparkles layout="corners">
        <ProgressRing fraction={1} tint={tint} size={size} />
        <Reveal effect="pop" style={[StyleSheet.absoluteFill, flex.center]}>
          <ClocheLid width={size * 0.5} expression="delighted" />
          <AppText variant="title" allowFontScaling={false}>
            Ding!
          </AppText>
        </Reveal>
      </Sparkles>
    );
  }

  const isPaused = timer.status === 'paused';
  const countdown = formatCountdown(remainingMs);
  const fontSize = size * (countdown.length > 5 ? 0.15 : 0.2);
  return (
    <View accessible role="timer" aria-label={`${countdown} left${isPaused ? ', paused' : ''}`}>
      <View style={{ opacity: isPaused ? 0.45 : 1 }}>
        <ProgressRing fraction={remainingMs / timer.durationMs} tint={tint} size={size} />
      </View>
      <View style={[StyleSheet.absoluteFill, flex.center]}>
        {isPaused ? (
          <Icon name="pause" weight="duotone" size={size * 0.3} tint={tint} />
        ) : (
          <ArtworkBadge subject={activity} size={size * 0.3} />
        )}
        <AppText
          variant="numeral"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {countdown}
        </AppText>
        <AppText variant="italicSmall" color="onSurfaceVariant" allowFontScaling={false}>
          {isPaused ? 'paused' : 'to go'}
        </AppText>
      </View>
    </View>
  );
}
