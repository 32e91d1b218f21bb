import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VIVID_COLORS } from '@/theme/tints';

import { Sparkle } from './illustrations/sparkle';
import { Reveal } from './reveal';

/** x and y locate the centre, in percent of the decorated element's size. */
type SparklePosition = { x: number; y: number; size: number; color: keyof typeof VIVID_COLORS };

const LAYOUTS = {
  sides: [
    { x: -12, y: 52, size: 22, color: 'amber' },
    { x: 112, y: 26, size: 16, color: 'teal' },
  ],
  corners: [
    { x: 8, y: 8, size: 30, color: 'gold' },
    { x: 91, y: 14, size: 20, color: 'gold' },
    { x: 92, y: 84, size: 14, color: 'pink' },
  ],
  burst: [
    { x: -6, y: 18, size: 30, color: 'gold' },
    { x: 30, y: -5, size: 14, color: 'indigo' },
    { x: 101, y: 5, size: 22, color: 'pink' },
    { x: 116, y: 54, size: 28, color: 'teal' },
    { x: -11, y: 90, size: 16, color: 'red' },
  ],
} satisfies Record<string, SparklePosition[]>;

type SparklesProps = { layout: keyof typeof LAYOUTS; children: ReactNode };

export function Sparkles({ layout, children }: SparklesProps): ReactElement {
  return (
    <View>
      {children}
      {/* Yoga resolves percentage offsets correctly only in a parent of definite size. */}
      <Reveal effect="pop" delayMs={200} style={styles.overlay}>
        {LAYOUTS[layout].map(({ x, y, size, color }, index) => (
          <View
            key={index}
            style={{ position: 'absolute', left: `${x}%`, top: `${y}%`, margin: -size / 2 }}
          >
            <Sparkle size={size} color={VIVID_COLORS[color]} />
          </View>
        ))}
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
