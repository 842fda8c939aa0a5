import { Circle, Path, Rect } from 'react-native-svg';
import { Mirrored, RadialInstances, Stroke, Transform } from '../../components/art/primitives';
import { Star } from '../../components/art/Star';
import { HIGH_CONTRAST_PLAY_COLORS, PLAY_COLORS } from '../../constants/playColors';
import { getCharacterPaint, getFillColor } from '../shared/paint';
import { Rainbow } from '../shared/Rainbow';
import { CIRCLE_DIAMETER, HEAD_DIAMETER } from './butterflies.worklet';

export const SKY_COLORS = ['#FFF0BE', '#FFE4C8', '#FFD6D4'];
export const HILL_COLORS = ['#BCEBC0', '#96DDA9'];
export const SHAPE_FACE_SCALE = 1.6;
export const HEAD_FACE_SCALE = (SHAPE_FACE_SCALE * HEAD_DIAMETER) / CIRCLE_DIAMETER;
export const SQUARE_CORNER_RADIUS = 24;
/** A square's side as a fraction of the circle's diameter. Both have about the same area. */
export const SQUARE_SIZE_RATIO = 0.9;

const { coral, sky, violet, mint, amber, pink, lemon } = PLAY_COLORS;
/** By colour index. A butterfly's head and hind wings keep the colour of its shape. */
const SHAPE_COLORS = [coral, sky, violet, mint, amber, pink, '#35C6D6', '#7C9BFA'];
const FORE_WING_COLORS = [amber, violet, pink, sky, coral, violet, coral, mint];
const STAR_COLORS = [amber, '#FFFFFF', pink];
const RAINBOW_COLORS = ['#FFA79C', '#FFC777', '#FFEC9A', '#9FE3C5', '#A5D6FA'];
const BODY_COLOR = '#4A3F86';

export function getShapeColor(colorIndex, highContrast) {
  return getFillColor(SHAPE_COLORS, colorIndex, highContrast);
}

export function getShapeColors(highContrast) {
  return SHAPE_COLORS.map((_, colorIndex) => getShapeColor(colorIndex, highContrast));
}

/** Both fore wings, 232 wide, from 88 above the origin to 10 below it. */
export function ForeWings({ colorIndex, highContrast }) {
  // High contrast has one palette, so the offset keeps the wings distinct from the head.
  const color = getFillColor(FORE_WING_COLORS, colorIndex + (highContrast ? 1 : 0), highContrast);
  return (
    <Mirrored>
      <Path
        d="M4 6C16 -80 102 -106 112 -50C119 -3 58 17 4 6Z"
        {...getCharacterPaint(color, highContrast)}
      />
      <Circle
        cx={76}
        cy={-43}
        r={17}
        fill={highContrast ? '#000000' : '#FFFFFF'}
        fillOpacity={0.88}
      />
      <Circle cx={76} cy={-43} r={8.5} fill={lemon} />
      <Circle cx={52} cy={-13} r={5.5} fill="#FFFFFF" fillOpacity={0.55} />
      <Circle cx={70} cy={-12} r={3.5} fill="#FFFFFF" fillOpacity={0.55} />
    </Mirrored>
  );
}

/** Both hind wings, 164 wide, from the origin to 80 below it. */
export function HindWings({ colorIndex, highContrast }) {
  const paint = getCharacterPaint(getShapeColor(colorIndex, highContrast), highContrast);
  return (
    <Mirrored>
      <Path d="M4 6C48 -6 92 24 75 63C58 94 10 70 4 6Z" {...paint} />
      <Circle
        cx={49}
        cy={45}
        r={11}
        fill={highContrast ? '#000000' : '#FFFFFF'}
        fillOpacity={0.88}
      />
    </Mirrored>
  );
}

/** The body and antennae, 60 wide, from 94 above the origin to 58 below it. */
export function ButterflyBody({ highContrast }) {
  const color = highContrast ? HIGH_CONTRAST_PLAY_COLORS.white : BODY_COLOR;
  return (
    <>
      <Mirrored>
        <Stroke d="M6 -58Q9 -81 22 -87" width={3.5} color={color} />
        <Circle cx={23} cy={-87} r={5.5} fill={color} />
      </Mirrored>
      <Rect x={-11} y={-24} width={22} height={82} rx={11} fill={color} />
      <Stroke d="M-6 8Q0 12 6 8M-6 22Q0 26 6 22M-6 36Q0 40 6 36" width={3} color="#8377C4" />
    </>
  );
}

export function ButterflyHead({ colorIndex, highContrast }) {
  return <Circle r={HEAD_DIAMETER / 2} fill={getShapeColor(colorIndex, highContrast)} />;
}

/** A rainbow that rises 86 above the origin, with its ends hidden 32 below it. */
export function HillRainbow({ highContrast }) {
  return (
    <Transform y={32}>
      <Rainbow colors={RAINBOW_COLORS} radius={112} bandWidth={11} highContrast={highContrast} />
    </Transform>
  );
}

/** A star, 32 across. */
export function SmallStar({ index, highContrast }) {
  return (
    <Transform scale={0.26}>
      <Star color={getFillColor(STAR_COLORS, index, highContrast)} />
    </Transform>
  );
}

/** A ring of `count` stars, 116 across. */
export function StarRing({ count, highContrast }) {
  return (
    <RadialInstances count={count}>
      {index => (
        <Transform y={index % 2 ? -43 : -50} scale={index % 2 ? 0.32 : 0.48}>
          <SmallStar index={index} highContrast={highContrast} />
        </Transform>
      )}
    </RadialInstances>
  );
}
