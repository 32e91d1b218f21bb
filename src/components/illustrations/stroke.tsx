import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

type StrokeProps = { d: string; color: string; width: number };

/**
 * An unfilled path with round caps and joins. A subpath such as `M10 20h.01` renders as a dot of
 * diameter `width`, so one node can hold several dots.
 */
export function Stroke({ d, color, width }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
