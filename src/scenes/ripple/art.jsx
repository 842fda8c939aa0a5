import { Ellipse, Path } from 'react-native-svg';
import { Flower } from '../../components/art/Flower';
import { RadialPaint } from '../../components/art/gradients';
import {
  Mirrored,
  RadialInstances,
  RoundedShape,
  Stroke,
  Transform,
} from '../../components/art/primitives';
import { HIGH_CONTRAST_PLAY_COLORS, PLAY_COLORS } from '../../constants/playColors';

export const WATER_COLORS = ['#2FB5B4', '#17859F', '#0E5684'];
export const FISH_COLORS = [
  { color: PLAY_COLORS.amber, finColor: PLAY_COLORS.coral },
  { color: PLAY_COLORS.pink, finColor: '#B39BFF' },
  { color: PLAY_COLORS.lemon, finColor: PLAY_COLORS.amber },
  { color: '#FF8C7A', finColor: PLAY_COLORS.lemon },
  { color: '#C4B0FF', finColor: PLAY_COLORS.pink },
  { color: '#9BE3FF', finColor: PLAY_COLORS.lemon },
];

const PAD_PATH = 'M4 0L47 -14A49 49 0 1 0 47 14Z';
const PAD_STOPS = [
  [0, '#9BE8A6'],
  [1, '#5FD08F'],
];
const VEIN_ANGLES_DEG = [52, 103, 154, 206, 257, 308];
const SHADOW_COLOR = '#06395C';
const FOAM_COLOR = '#E3FCFF';

export function getRingColor(highContrast) {
  return highContrast ? HIGH_CONTRAST_PLAY_COLORS.white : 'rgba(227, 252, 255, 0.8)';
}

/** A lily pad and its shadow, 120 across. Its notch points at `notchDeg`. */
export function LilyPad({ notchDeg, highContrast }) {
  const lineColor = highContrast ? HIGH_CONTRAST_PLAY_COLORS.aqua : '#45BA7F';
  return (
    <>
      {!highContrast && (
        <Transform x={3} y={7} rotationDeg={notchDeg} scale={1.05}>
          <Path d={PAD_PATH} fill={SHADOW_COLOR} fillOpacity={0.22} />
        </Transform>
      )}
      <Transform rotationDeg={notchDeg}>
        <RadialPaint stops={PAD_STOPS}>
          {paint => (
            <Path
              d={PAD_PATH}
              fill={highContrast ? '#000000' : paint}
              stroke={highContrast ? lineColor : '#86E3A2'}
              strokeWidth={highContrast ? 5 : 4}
              strokeLinejoin="round"
            />
          )}
        </RadialPaint>
        {VEIN_ANGLES_DEG.map(angleDeg => (
          <Transform key={angleDeg} rotationDeg={angleDeg}>
            <Stroke d="M12 0H37" width={2.4} color={lineColor} />
          </Transform>
        ))}
      </Transform>
    </>
  );
}

/** Two rows of petals, 58 across. */
export function WaterLily() {
  return (
    <Transform scale={0.95}>
      <Flower color="#FFA9CF" />
      <Transform rotationDeg={26} scale={0.72}>
        <Flower color="#FFF0F7" />
      </Transform>
    </Transform>
  );
}

/** A fish that faces the viewer, without its face: 92 wide and 84 high. */
export function FishFront({ color, finColor }) {
  return (
    <>
      <RoundedShape d="M-6 -26Q0 -50 6 -26Z" color={finColor} cornerRadius={1.5} />
      <Mirrored>
        <RoundedShape d="M26 4Q36 -6 44 -3Q43 14 26 14Z" color={finColor} cornerRadius={1.5} />
      </Mirrored>
      <Ellipse rx={31} ry={29.6} fill={color} />
    </>
  );
}

/** A drop of water with its point up, 24 wide and 40 high. */
export function Drop() {
  return (
    <Path d="M0 -19C4 -10 11 -2 11 7A11 11 0 0 1 -11 7C-11 -2 -4 -10 0 -19Z" fill={FOAM_COLOR} />
  );
}

/** A circle of `count` drops that fly outward, 92 across. */
export function Splash({ count }) {
  return (
    <RadialInstances count={count}>
      {index => (
        <Transform y={index % 2 ? 28 : 35} scale={index % 2 ? 0.42 : 0.56}>
          <Drop />
        </Transform>
      )}
    </RadialInstances>
  );
}

/** Three stones below the origin, 130 wide and 36 high. */
export function Pebbles() {
  return (
    <>
      <Ellipse cy={15} rx={27} ry={17} fill={SHADOW_COLOR} fillOpacity={0.26} />
      <Ellipse cx={46} cy={24} rx={16} ry={11} fill={FOAM_COLOR} fillOpacity={0.13} />
      <Ellipse cx={-40} cy={26} rx={11} ry={8} fill={FOAM_COLOR} fillOpacity={0.1} />
    </>
  );
}

/** Three fronds that grow 120 upward from the origin, 90 wide. */
export function Weed() {
  return (
    <Path
      d="M-2 0C-22 -40 8 -66 -6 -118C30 -78 2 -44 3 0ZM-6 0C-34 -16 -26 -46 -44 -74C-8 -58 -20 -28 -6 0ZM7 0C10 -34 30 -48 38 -88C52 -46 28 -26 7 0Z"
      fill="#7BE8BC"
      fillOpacity={0.26}
    />
  );
}
