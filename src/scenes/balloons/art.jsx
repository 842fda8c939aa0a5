import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Mirrored, RoundedShape, Stroke, Transform } from '../../components/art/primitives';
import { Star } from '../../components/art/Star';
import { HIGH_CONTRAST_PLAY_COLORS, PLAY_COLORS } from '../../constants/playColors';
import { getCharacterPaint, getFillColor, getSceneryPaint } from '../shared/paint';

export const SKY_COLORS = ['#7FD0F8', '#B5E4FA', '#E6F5F8', '#FFF0D2'];
export const HILL_COLORS = ['#A8E6BA', '#7ED6A2'];
export const FACE_SCALE = 0.9;

const { coral, violet, amber, mint, pink, sky, lemon } = PLAY_COLORS;
const COLORS = [coral, violet, amber, mint, pink, sky, lemon];
const BODY_PATH =
  'M0 -60C30 -60 49 -38 49 -11C49 22 24 52 0 57C-24 52 -49 22 -49 -11C-49 -38 -30 -60 0 -60Z';
const SHADE_PATH = 'M49 -11C49 22 24 52 0 57C-12 54.5 -24.3 45.8 -33.4 33.4C-4 58 40 38 49 -11Z';
const KNOT_PATH = 'M0 55L-6 66Q0 64 6 66Z';
const EARS_INTERVAL = 4;

/** The positions of a row's pieces. They are uneven, so that a row doesn't read as a line. */
const CONFETTI_LAYOUTS = [
  [
    { x: -62, y: 3 },
    { x: -27, y: -9 },
    { x: 21, y: 9 },
    { x: 57, y: -4 },
  ],
  [
    { x: -55, y: -8 },
    { x: -6, y: 8 },
    { x: 24, y: -7 },
    { x: 63, y: 6 },
  ],
  [
    { x: -63, y: -5 },
    { x: -33, y: 9 },
    { x: 9, y: -8 },
    { x: 52, y: 7 },
  ],
];

/** A balloon without its face or string, 108 wide and 140 high. Every fourth has a bear's ears. */
export function BalloonBody({ index, highContrast }) {
  const color = getFillColor(COLORS, index, highContrast);
  const paint = getCharacterPaint(color, highContrast);
  return (
    <>
      {index % EARS_INTERVAL === 2 && (
        <Mirrored>
          <Circle cx={34} cy={-50} r={17} {...paint} />
          <Circle cx={35} cy={-51} r={9} fill="#FFFFFF" fillOpacity={0.45} />
        </Mirrored>
      )}
      <RoundedShape d={KNOT_PATH} color={color} cornerRadius={2.5} />
      <Path d={BODY_PATH} {...paint} />
      {!highContrast && <Path d={SHADE_PATH} fill="#7A2A5A" fillOpacity={0.09} />}
      <Transform x={-25} y={-34} rotationDeg={40}>
        <Ellipse rx={6.5} ry={14} fill="#FFFFFF" fillOpacity={0.55} />
      </Transform>
    </>
  );
}

/** A string that hangs 100 from the origin. */
export function BalloonString({ highContrast }) {
  return (
    <Stroke
      d="M0 0Q-11 20 0 38T0 72T2 97"
      width={highContrast ? 3.5 : 2.2}
      color={highContrast ? HIGH_CONTRAST_PLAY_COLORS.white : '#8D9DB8'}
    />
  );
}

function ConfettiPiece({ variant, color }) {
  switch (variant % 5) {
    case 0:
      return <Circle r={6} fill={color} />;
    case 2:
      return (
        <Transform scale={0.16}>
          <Star color={color} />
        </Transform>
      );
    case 4:
      return <Stroke d="M-9 0Q-4.5 -7 0 0T9 0" width={4.5} color={color} />;
    default:
      return <Rect x={-9} y={-4.5} width={18} height={9} rx={2.5} fill={color} />;
  }
}

/** Four pieces of confetti along the x axis, 150 wide and 42 high. */
export function ConfettiRow({ index, highContrast }) {
  const layout = CONFETTI_LAYOUTS[index % CONFETTI_LAYOUTS.length];
  return layout.map((position, pieceIndex) => {
    const variant = index * layout.length + pieceIndex;
    return (
      <Transform key={pieceIndex} {...position} rotationDeg={67 * variant}>
        <ConfettiPiece variant={variant} color={getFillColor(COLORS, variant, highContrast)} />
      </Transform>
    );
  });
}

export function Tree({ highContrast }) {
  return (
    <>
      <Ellipse cy={-31} rx={18} ry={21} {...getSceneryPaint('#5FC994', highContrast)} />
      <Stroke
        d="M0 4V-30M0 -17L7 -24"
        width={3.5}
        color={highContrast ? HIGH_CONTRAST_PLAY_COLORS.aqua : '#3C9F76'}
      />
    </>
  );
}
