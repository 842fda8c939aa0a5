import { Circle } from 'react-native-svg';
import { Cheeks } from '../../components/art/faceParts';
import { Halo, LinearPaint, RadialPaint } from '../../components/art/gradients';
import { Stroke, Transform } from '../../components/art/primitives';
import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';
import { ORB_ART_RADIUS } from './orbs.worklet';

export const ORB_HALO_RADIUS = 104;
export const WASH_COLORS = ['#4FA3FF', '#CC7DFF'];

/** Each is `[top left, centre, bottom right]`. */
const ORB_TINTS = [
  ['#C4FFC9', '#52E6BC', '#22B8D8'],
  ['#FFD6C9', '#FF8FC0', '#EE5FC4'],
  ['#FFF8AE', '#FFD24D', '#FF9A45'],
  ['#F9D0FF', '#BC9BFF', '#8278FA'],
  ['#FFE5A8', '#FFA270', '#FF6B78'],
  ['#C4FAFF', '#6CCBFF', '#5590FA'],
];
const MOTE_COLORS = ['#FFF3B8', '#FFD9F0', '#C9FFF0'];
const HIGH_CONTRAST_COLORS = ['aqua', 'pink', 'yellow', 'white'].map(
  name => HIGH_CONTRAST_PLAY_COLORS[name],
);

function getHighContrastColor(tintIndex) {
  return HIGH_CONTRAST_COLORS[tintIndex % HIGH_CONTRAST_COLORS.length];
}

function getOrbTint(tintIndex) {
  return ORB_TINTS[tintIndex % ORB_TINTS.length];
}

/** A luminous ball of radius 50, or a disc in a ring in high contrast. The tints repeat. */
export function Orb({ tintIndex, highContrast }) {
  if (highContrast) {
    const color = getHighContrastColor(tintIndex);
    return (
      <>
        <Circle r={47} fill="#000000" stroke={color} strokeWidth={6} />
        <Circle r={37} fill={color} />
      </>
    );
  }
  const stops = getOrbTint(tintIndex).map((color, index) => [0.1 + 0.4 * index, color]);
  return (
    <>
      <LinearPaint stops={stops} x1="0.15" x2="0.85">
        {paint => <Circle r={ORB_ART_RADIUS} fill={paint} />}
      </LinearPaint>
      <Transform x={-3} y={-4}>
        <Halo radius={45} color="#FFFFFF" opacity={0.6} />
      </Transform>
    </>
  );
}

/** The glow around an `Orb`. Its centre is clear, so it can be drawn in front. */
export function OrbHalo({ tintIndex }) {
  const [, color] = getOrbTint(tintIndex);
  const stops = [
    [0.26, color, 0],
    [0.47, color, 0.5],
    [0.62, color, 0.24],
    [0.8, color, 0.07],
    [1, color, 0],
  ];
  return (
    <RadialPaint stops={stops}>{paint => <Circle r={ORB_HALO_RADIUS} fill={paint} />}</RadialPaint>
  );
}

/** A smile, 52 wide. */
export function OrbSmile() {
  return (
    <>
      <Cheeks x={20} y={7} radius={5.2} />
      <Stroke d="M-6 7Q0 14 6 7" width={2.5} />
    </>
  );
}

/** The light under a finger, 120 across. */
export function Light({ highContrast }) {
  if (highContrast) {
    return <Circle r={34} fill="none" stroke="#FFFFFF" strokeWidth={7} />;
  }
  const stops = [
    [0.25, '#FFFFFF', 1],
    [0.42, '#FFE9F6', 0.7],
    [0.66, '#FFD0F4', 0.28],
    [1, '#FFD0F4', 0],
  ];
  return (
    <>
      <RadialPaint stops={stops}>{paint => <Circle r={60} fill={paint} />}</RadialPaint>
      <Circle r={40} fill="none" stroke="#FFFFFF" strokeOpacity={0.6} strokeWidth={3} />
    </>
  );
}

/** A speck of light, 32 across. */
export function Mote({ tintIndex, highContrast }) {
  if (highContrast) {
    return <Circle r={7} fill={getHighContrastColor(tintIndex)} />;
  }
  const color = MOTE_COLORS[tintIndex % MOTE_COLORS.length];
  return (
    <>
      <Halo radius={16} color={color} opacity={0.75} />
      <Circle r={5.5} fill={color} />
    </>
  );
}
