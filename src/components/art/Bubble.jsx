import { Circle } from 'react-native-svg';
import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';
import { LinearPaint, RadialPaint } from './gradients';
import { Stroke } from './primitives';

const TINTS = [
  ['#FFB3E0', '#FFF2A8', '#8FF5E6'],
  ['#8FF5E6', '#C5B3FF', '#FFB3E0'],
  ['#FFF2A8', '#8FF5E6', '#FFC2A8'],
  ['#D2BFFF', '#FFB3E0', '#A8E4FF'],
];
const OUTLINE_COLORS = Object.values(HIGH_CONTRAST_PLAY_COLORS);

function OutlinedBubble({ color, outlineWidth }) {
  return (
    <>
      <Circle r={50 - outlineWidth / 2} fill="none" stroke={color} strokeWidth={outlineWidth} />
      <Stroke d="M-31 -12A33 33 0 0 1 -14 -30" width={outlineWidth} color={color} />
    </>
  );
}

/** A soap bubble of radius 50. Any `tintIndex` is valid: the tints repeat. */
export function Bubble({ tintIndex = 0, rimWidth = 2, highContrast = false }) {
  if (highContrast) {
    return (
      <OutlinedBubble
        color={OUTLINE_COLORS[tintIndex % OUTLINE_COLORS.length]}
        outlineWidth={rimWidth * 2.6}
      />
    );
  }
  const [filmColor, rimColor, reflectionColor] = TINTS[tintIndex % TINTS.length];
  const filmStops = [
    [0.45, '#FFFFFF', 0.05],
    [0.78, filmColor, 0.17],
    [0.93, filmColor, 0.45],
    [1, '#FFFFFF', 0.7],
  ];
  const rimStops = [
    [0, '#FFFFFF'],
    [0.25, filmColor],
    [0.5, rimColor],
    [0.75, reflectionColor],
    [1, filmColor],
  ];
  return (
    <>
      <RadialPaint stops={filmStops}>{paint => <Circle r={50} fill={paint} />}</RadialPaint>
      <LinearPaint stops={rimStops} x2="1">
        {paint => (
          <Circle r={50 - rimWidth / 2} fill="none" stroke={paint} strokeWidth={rimWidth} />
        )}
      </LinearPaint>
      <Stroke d="M-37 -14A40 40 0 0 1 -17 -36" width={5.5} color="#FFFFFF" opacity={0.9} />
      <Circle cx={-6} cy={-39.5} r={2.8} fill="#FFFFFF" fillOpacity={0.9} />
      <Stroke d="M39 14A42 42 0 0 1 12 40" width={3} color={reflectionColor} opacity={0.65} />
    </>
  );
}
