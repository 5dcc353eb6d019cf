import type { ReactElement } from "react";
import { type MD3Theme, useTheme } from "react-native-paper";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

type DrawingProps = { colors: MD3Theme["colors"] };

/** A 56 × 100 phone whose left edge is at `x`. */
function Phone({ colors, x }: DrawingProps & { x: number }): ReactElement {
  return (
    <G stroke={colors.outline} strokeWidth={2}>
      <Rect
        x={x}
        y={10}
        width={56}
        height={100}
        rx={11}
        fill={colors.background}
      />
      <Path d={`M${x + 22} 18h12`} />
    </G>
  );
}

function PairingScene({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Phone colors={colors} x={36} />
      <Path d="M54 51l19 18-9 9V42l9 9-19 18" stroke={colors.primary} />
      <Path
        d="M108 60h42"
        stroke={colors.primary}
        strokeDasharray="0.1 10"
        strokeWidth={4}
      />
      <Path
        d="M176 50a15 15 0 0 0 0 20M168 42a27 27 0 0 0 0 36"
        stroke={colors.primary}
      />
      <G stroke={colors.outline} strokeWidth={2} fill={colors.background}>
        <Rect
          x={188}
          y={22}
          width={60}
          height={88}
          rx={14}
          fill={colors.elevation.level3}
        />
        <Circle cx={218} cy={44} r={7} />
        <Circle cx={218} cy={80} r={18} />
      </G>
      <Circle cx={218} cy={80} r={7} fill={colors.primary} />
    </>
  );
}

function OutputScene({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Phone colors={colors} x={36} />
      <Rect x={49} y={26} width={30} height={10} rx={5} fill={colors.primary} />
      <Rect
        x={49}
        y={43}
        width={30}
        height={30}
        rx={5}
        fill={colors.tertiaryContainer}
      />
      <Path d="M48 81h32" stroke={colors.elevation.level3} />
      <Path d="M61 90l9 5.5-9 5.5z" fill={colors.outline} />
      <Path
        d="M86 31q30 0 38 12"
        stroke={colors.primary}
        strokeDasharray="0.1 7"
      />
      <Rect
        x={122}
        y={44}
        width={130}
        height={44}
        rx={22}
        fill={colors.primaryContainer}
      />
      <G stroke={colors.primary}>
        <Rect x={140} y={55} width={15} height={22} rx={3} strokeWidth={2} />
        <Circle cx={147.5} cy={69} r={3} strokeWidth={2} />
        <Path d="M147.5 60.5v.1M220 66l5 5 10-11" />
      </G>
      <Path d="M168 66h38" stroke={colors.onPrimaryContainer} strokeWidth={5} />
    </>
  );
}

function ChargingScene({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M62 26a20 20 0 1 0 20 27 17 17 0 0 1-20-27z"
        fill={colors.tertiary}
      />
      <Path
        d="M84 26v.1M34 78v.1M72 88v.1"
        stroke={colors.tertiary}
        strokeWidth={4}
      />
      <Path d="M140 110q0 8 12 8h44q28 0 28-24V72" stroke={colors.outline} />
      <Phone colors={colors} x={112} />
      <Circle cx={140} cy={60} r={19} fill={colors.primaryContainer} />
      <Path d="M143 47l-11 15h7l-2 11 11-15h-7z" fill={colors.primary} />
      <Rect
        x={202}
        y={34}
        width={44}
        height={44}
        rx={10}
        fill={colors.elevation.level3}
      />
      <Path d="M224 60v20" stroke={colors.outline} />
      <Rect
        x={213}
        y={45}
        width={22}
        height={22}
        rx={6}
        fill={colors.outline}
      />
    </>
  );
}

const SCENES = {
  pair: PairingScene,
  select: OutputScene,
  charge: ChargingScene,
};

export function SpeakerIllustration({
  step,
}: {
  step: keyof typeof SCENES;
}): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES[step];
  return (
    <Svg aria-hidden width="100%" height={112} viewBox="0 4 280 118">
      <G
        fill="none"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Scene colors={colors} />
      </G>
    </Svg>
  );
}
