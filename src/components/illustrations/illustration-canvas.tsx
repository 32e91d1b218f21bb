import type { ReactElement, ReactNode } from 'react';
import { Svg } from 'react-native-svg';

export type ViewBoxSize = { width: number; height: number };

type IllustrationCanvasProps = {
  /** Rendered width in dp. The height follows the aspect ratio of `viewBoxSize`. */
  width: number;
  viewBoxSize?: ViewBoxSize;
  children: ReactNode;
};

const DEFAULT_VIEW_BOX_SIZE: ViewBoxSize = { width: 96, height: 96 };

/** The SVG root of every illustration. It is decorative, so screen readers skip it. */
export function IllustrationCanvas({
  width,
  viewBoxSize = DEFAULT_VIEW_BOX_SIZE,
  children,
}: IllustrationCanvasProps): ReactElement {
  // Svg truncates its layout height to an integer on iOS and Android, which can clip the drawing.
  const height = Math.ceil((width * viewBoxSize.height) / viewBoxSize.width);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${viewBoxSize.width} ${viewBoxSize.height}`}
      aria-hidden
    >
      {children}
    </Svg>
  );
}
