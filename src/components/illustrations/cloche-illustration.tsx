import type { ComponentType, ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  IllustrationCanvas,
  type ViewBoxSize,
} from '@/components/illustrations/illustration-canvas';
import { BROWN, CREAM, GOLD, INDIGO, ORANGE, RED, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/stroke';

export type ClocheExpression = 'happy' | 'asleep' | 'delighted' | 'apologetic' | 'curious';

type ClocheProps = { width: number; expression?: ClocheExpression };

const LID_VIEW_BOX_SIZE: ViewBoxSize = { width: 240, height: 150 };
const PLATE_VIEW_BOX_SIZE: ViewBoxSize = { width: 280, height: 30 };
const CLOCHE_VIEW_BOX_SIZE: ViewBoxSize = { width: 280, height: 176 };

const FACE_BY_EXPRESSION: Record<ClocheExpression, ComponentType> = {
  happy: HappyFace,
  asleep: AsleepFace,
  delighted: DelightedFace,
  apologetic: ApologeticFace,
  curious: CuriousFace,
};

export function ClocheLid({ width, expression = 'happy' }: ClocheProps): ReactElement {
  return (
    <IllustrationCanvas width={width} viewBoxSize={LID_VIEW_BOX_SIZE}>
      <LidShapes expression={expression} />
    </IllustrationCanvas>
  );
}

export function ClochePlate({ width }: { width: number }): ReactElement {
  return (
    <IllustrationCanvas width={width} viewBoxSize={PLATE_VIEW_BOX_SIZE}>
      <PlateShapes />
    </IllustrationCanvas>
  );
}

/** The lid on the plate. `width` is the width of the plate. */
export function ClocheIllustration({ width, expression = 'happy' }: ClocheProps): ReactElement {
  return (
    <IllustrationCanvas width={width} viewBoxSize={CLOCHE_VIEW_BOX_SIZE}>
      <G transform="translate(20 0)">
        <LidShapes expression={expression} />
      </G>
      <G transform="translate(0 146)">
        <PlateShapes />
      </G>
    </IllustrationCanvas>
  );
}

function LidShapes({ expression }: { expression: ClocheExpression }): ReactElement {
  const Face = FACE_BY_EXPRESSION[expression];
  return (
    <>
      <Rect x={113} y={22} width={14} height={16} rx={4} fill={GOLD.dark} />
      <Circle cx={120} cy={16} r={13} fill={GOLD.base} />
      <Path d="M20 136C20 76 63 34 120 34s100 42 100 102z" fill={GOLD.base} />
      <Path d="M142 36.2C187 45 220 83 220 136h-26c0-44-18-81-52-99.8z" fill={GOLD.shade} />
      <Stroke
        d="M44 98c6-19 20-35 39-43M40 114h.01M115.5 11.5h.01"
        color={GOLD.highlight}
        width={8}
      />
      <Rect x={10} y={132} width={220} height={14} rx={7} fill={GOLD.dark} />
      <Rect x={24} y={136} width={54} height={4} rx={2} fill={GOLD.base} />
      <Path
        d="M73 110a10 6.5 0 0 0 20 0a10 6.5 0 0 0-20 0M147 110a10 6.5 0 0 0 20 0a10 6.5 0 0 0-20 0"
        fill={ORANGE.light}
      />
      <Face />
    </>
  );
}

function PlateShapes(): ReactElement {
  return (
    <>
      <Path d="M26 10h228c-6 12-20 19-38 19H64c-18 0-32-7-38-19z" fill={CREAM.shade} />
      <Rect width={280} height={13} rx={6.5} fill={CREAM.base} />
    </>
  );
}

function HappyFace(): ReactElement {
  return (
    <Stroke
      d="M87 97q8-10 16 0M137 97q8-10 16 0M110 107q10 11 20 0"
      color={BROWN.dark}
      width={4.5}
    />
  );
}

function AsleepFace(): ReactElement {
  return (
    <>
      <Stroke d="M87 94q8 9 16 0M137 94q8 9 16 0" color={BROWN.dark} width={4.5} />
      <Stroke d="M120 111v2" color={BROWN.dark} width={9} />
      <Stroke d="M186 34h12l-12 14h12M208 8h18l-18 21h18" color={INDIGO.light} width={4.5} />
    </>
  );
}

function DelightedFace(): ReactElement {
  return (
    <>
      <Stroke d="M96 89v3M144 89v3" color={BROWN.dark} width={17} />
      <Stroke d="M93.5 87h.01M141.5 87h.01" color={WHITE} width={7} />
      <Stroke d="M99.5 94.5h.01M147.5 94.5h.01" color={WHITE} width={3} />
      <Path d="M109 104h22q4 0 4 4c-1 10-7 16-15 16s-14-6-15-16q0-4 4-4z" fill={BROWN.dark} />
      <Path d="M112 118q8-8 16 0q-8 7-16 0z" fill={RED.light} />
    </>
  );
}

function ApologeticFace(): ReactElement {
  return (
    <>
      <Stroke d="M96 95v2M144 95v2" color={BROWN.dark} width={10} />
      <Stroke
        d="M87 83q9 0 15-6M153 83q-9 0-15-6M111 112q11 6 20-3"
        color={BROWN.dark}
        width={4.5}
      />
      <Path d="M169 70c5 7 8 11 8 15a8 8 0 0 1-16 0c0-4 3-8 8-15z" fill={WHITE} />
    </>
  );
}

function CuriousFace(): ReactElement {
  return (
    <>
      <Stroke d="M97 90v2M145 90v2" color={WHITE} width={21} />
      <Stroke d="M101 89v1M149 89v1" color={BROWN.dark} width={12} />
      <Stroke d="M89 73q7-3 14-1M138 68q8-6 16 0M116 112q7 4 13-2" color={BROWN.dark} width={4.5} />
    </>
  );
}
