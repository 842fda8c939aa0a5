import { Circle, Path, Rect } from 'react-native-svg';
import { Halo, LinearPaint } from '../../components/art/gradients';
import { Mirrored, RoundedShape } from '../../components/art/primitives';
import { Sparkle } from '../../components/art/Sparkle';
import { HIGH_CONTRAST_PLAY_COLORS, PLAY_COLORS } from '../../constants/playColors';
import { getCharacterPaint, getSceneryPaint } from '../shared/paint';

export const SKY_COLORS = ['#121541', '#1F1C58', '#37256C', '#7A3E86'];
export const HILL_COLORS = ['#211C56', '#151340'];
export const MOON_FACE_SCALE = 0.78;

const SILHOUETTE_COLOR = '#1B184C';
const EXHAUST_STOPS = [
  [0, PLAY_COLORS.spark],
  [0.25, PLAY_COLORS.amber, 0.85],
  [1, PLAY_COLORS.coral, 0],
];

/** A sparkle that shows around a fingertip, 76 across. */
export function Spark({ highContrast }) {
  return (
    <>
      {!highContrast && <Halo radius={38} color={PLAY_COLORS.lemon} opacity={0.5} />}
      <Sparkle scale={2.76} />
    </>
  );
}

/** A rocket whose nose is 25 above the origin, and whose exhaust ends 90 below it. */
export function Rocket({ color }) {
  return (
    <>
      <LinearPaint stops={EXHAUST_STOPS}>
        {paint => <Path d="M-4 14Q-9 26 0 90Q9 26 4 14Z" fill={paint} />}
      </LinearPaint>
      <Mirrored>
        <RoundedShape d="M8 2Q16 8 15 19L6 13Z" color={color} cornerRadius={1.5} />
      </Mirrored>
      <Path d="M0 -24C12 -14 13 2 7 15H-7C-13 2 -12 -14 0 -24Z" fill={PLAY_COLORS.spark} />
      <RoundedShape d="M0 -24Q6 -19 8 -12H-8Q-6 -19 0 -24Z" color={color} cornerRadius={1} />
      <Circle cy={-1} r={4.4} fill={color} />
    </>
  );
}

/** The moon without its face, 76 across, in a halo of 128. */
export function MoonBody({ highContrast }) {
  if (highContrast) {
    return <Circle r={38} {...getCharacterPaint(HIGH_CONTRAST_PLAY_COLORS.yellow, true)} />;
  }
  return (
    <>
      <Halo radius={64} color="#FFEFB8" opacity={0.55} />
      <Circle r={38} fill="#FFEFB8" />
      <Circle cx={15} cy={-23} r={6.5} fill="#F7DD96" />
      <Circle cx={-19} cy={-20} r={3.5} fill="#F7DD96" />
      <Circle cx={-12} cy={26} r={4.5} fill="#F7DD96" />
    </>
  );
}

export function House({ highContrast }) {
  return (
    <>
      <Path
        d="M-16 8V-19H-21L0 -38L8 -31V-37H14V-25L21 -19H16V8Z"
        {...getSceneryPaint(SILHOUETTE_COLOR, highContrast)}
      />
      <Rect x={-5} y={-19} width={10} height={11} rx={2.5} fill={PLAY_COLORS.lemon} />
    </>
  );
}

export function Pine({ highContrast }) {
  return (
    <Path
      d="M0 -46L11 -26H6L16 -7H3V6H-3V-7H-16L-6 -26H-11Z"
      {...getSceneryPaint(SILHOUETTE_COLOR, highContrast)}
    />
  );
}
