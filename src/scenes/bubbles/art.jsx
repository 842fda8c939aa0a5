import { Circle, Ellipse, Path } from 'react-native-svg';
import { Cheek, Eye } from '../../components/art/faceParts';
import { Fish } from '../../components/art/Fish';
import { Mirrored, RoundedShape, Stroke, Transform } from '../../components/art/primitives';
import { SmilingStar } from '../../components/art/Star';
import { Wave } from '../../components/art/Wave';
import { PLAY_COLORS } from '../../constants/playColors';
import { FULL_TURN } from '../engine/math.worklet';

const DROPLET_COLORS = ['#FFFFFF', '#FFC9EE', '#B8FFF0'];
const WAVE_COLORS = ['#56B5EA', '#3092DA', '#2271BF'];

/** One of the sea's three layers. High contrast outlines the two in front of the whale. */
export function SeaWave({ layerIndex, highContrast, ...waveProps }) {
  if (highContrast && layerIndex === 0) {
    return null;
  }
  return <Wave color={WAVE_COLORS[layerIndex]} highContrast={highContrast} {...waveProps} />;
}

export function WhaleMouth() {
  return (
    <>
      <RoundedShape
        d="M-15 -6Q0 2 15 -2Q12 16 -2 15Q-14 12 -15 -6Z"
        color={PLAY_COLORS.face}
        cornerRadius={2}
      />
      <Ellipse cx={-1} cy={10} rx={7} ry={4.5} fill={PLAY_COLORS.tongue} />
    </>
  );
}

function BathDuck() {
  return (
    <>
      <RoundedShape
        d="M-52 -8Q-34 8 -6 0H26Q50 8 46 26Q40 46 0 46Q-54 46 -52 -8Z"
        color={PLAY_COLORS.lemon}
        cornerRadius={3}
      />
      <RoundedShape d="M40 -26Q52 -22 61 -24Q59 -9 40 -11Z" color="#FF9440" cornerRadius={2} />
      <Stroke d="M16 -48Q14 -57 7 -58M19 -48Q21 -57 27 -58" width={5} color="#FFCB2E" />
      <Circle cx={18} cy={-22} r={28} fill={PLAY_COLORS.lemon} />
      <Path d="M-30 14Q-8 8 12 16Q12 35 -6 34Q-26 33 -30 14Z" fill="#FFC52E" />
      <Cheek x={17} y={-12} radius={7} />
      <Eye x={28} y={-27} radius={5} />
    </>
  );
}

export function Toy({ kind }) {
  if (kind === 'fish') {
    return (
      <Transform x={12} scale={1.15}>
        <Fish />
      </Transform>
    );
  }
  return kind === 'star' ? <SmilingStar /> : <BathDuck />;
}

export function Ring({ highContrast }) {
  return <Circle r={47} fill="none" stroke="#FFFFFF" strokeWidth={highContrast ? 5 : 2.2} />;
}

function formatPolarPoint(distance, angle) {
  return `${(distance * Math.cos(angle)).toFixed(1)} ${(distance * Math.sin(angle)).toFixed(1)}`;
}

/** Returns the outline of a teardrop whose tip points at the origin. */
function getDropletPath(index, count) {
  const angle = (FULL_TURN * index) / count;
  const [distance, radius] = index % 2 ? [44, 2.2] : [50, 3.3];
  const halfAngle = (0.9 * radius) / distance;
  const tip = formatPolarPoint(distance - 1.9 * radius, angle);
  const arcStart = formatPolarPoint(distance, angle - halfAngle);
  const arcEnd = formatPolarPoint(distance, angle + halfAngle);
  return `M${tip}L${arcStart}A${radius} ${radius} 0 1 1 ${arcEnd}Z`;
}

// One path per colour, because every SVG element is a native view, and each burst has its own.
export function Droplets({ count }) {
  const paths = Array.from({ length: count }, (_, index) => getDropletPath(index, count));
  return DROPLET_COLORS.map((color, colorIndex) => (
    <Path
      key={color}
      d={paths.filter((_, index) => index % DROPLET_COLORS.length === colorIndex).join('')}
      fill={color}
    />
  ));
}

export function Splash() {
  return (
    <Mirrored>
      <Path d="M14 0Q22 -30 40 -34Q50 -32 44 -22Q32 -16 30 0Z" fill="#DDF6FF" />
      <Circle cx={16} cy={-46} r={5.5} fill="#FFFFFF" />
      <Circle cx={52} cy={-46} r={4} fill="#DDF6FF" />
      <Circle cx={33} cy={-60} r={3} fill="#FFFFFF" />
    </Mirrored>
  );
}
