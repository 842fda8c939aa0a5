import { Ellipse, Rect } from 'react-native-svg';
import { Cheeks, OpenMouth } from '../../components/art/faceParts';
import { LinearPaint } from '../../components/art/gradients';
import { RoundedShape, Stroke, Transform } from '../../components/art/primitives';
import { HIGH_CONTRAST_PLAY_COLORS, PLAY_COLORS } from '../../constants/playColors';

export const BACKGROUND_COLORS = ['#2E2A5A', '#41357A'];
export const EYES = { anchor: { x: 0, y: -10 }, x: 24, radius: 8 };
export const MOUTH_ANCHOR = { x: 0, y: 15 };

const KEY_COLORS = [
  { top: '#FF9284', cap: PLAY_COLORS.coral, base: '#CF4F4B' },
  { top: '#FFC262', cap: PLAY_COLORS.amber, base: '#D4821F' },
  { top: '#FFE884', cap: PLAY_COLORS.lemon, base: '#D9A92B' },
  { top: '#68DDB4', cap: PLAY_COLORS.mint, base: '#259D7B' },
  { top: '#73C5FA', cap: PLAY_COLORS.sky, base: '#2E84CC' },
  { top: '#B09BF8', cap: PLAY_COLORS.violet, base: '#7058CC' },
];
const { pink, yellow, aqua } = HIGH_CONTRAST_PLAY_COLORS;
const HIGH_CONTRAST_KEY_COLORS = [pink, yellow, aqua, pink, yellow, aqua];

const SMILE_PATHS = [
  'M-15 -5Q0 11 15 -5',
  'M-13 -4Q-7 6 0 -3Q7 6 13 -4',
  'M-11 -5C-9 8 9 8 11 -5',
  'M-12 -4Q0 9 12 -4',
  'M-11 -1Q4 8 13 -6',
  'M-8 -4C-6 5 6 5 8 -4',
];
const NOTE_PATHS = [
  'M0 -26C3 -17 19 -17 16 -1C14 -9 7 -11 1 -12V16C1 26 -19 29 -19 19C-19 12 -8 8 0 12Z',
  'M-7 -19L21 -26V12C21 21 4 24 4 15C4 9 13 5 20 8V-18L-6 -11V18C-6 27 -23 30 -23 21C-23 15 -14 11 -7 14Z',
];

export function getCornerRadius({ width, height }) {
  return 0.3 * Math.min(width, height);
}

function KeyShape({ width, height, inset = 0, ...paintProps }) {
  return (
    <Rect
      x={inset - width / 2}
      y={inset - height / 2}
      width={width - 2 * inset}
      height={height - 2 * inset}
      rx={getCornerRadius({ width, height }) - inset}
      {...paintProps}
    />
  );
}

export function getBaseColor(keyIndex, highContrast) {
  return highContrast ? HIGH_CONTRAST_KEY_COLORS[keyIndex] : KEY_COLORS[keyIndex].base;
}

export function KeyBase({ keyIndex, highContrast, ...size }) {
  return <KeyShape {...size} fill={getBaseColor(keyIndex, highContrast)} />;
}

export function KeyCap({ keyIndex, highContrast, ...size }) {
  const cornerRadius = getCornerRadius(size);
  if (highContrast) {
    return (
      <>
        <KeyBase keyIndex={keyIndex} highContrast {...size} />
        <KeyShape {...size} inset={Math.max(0.18 * cornerRadius, 3)} fill="#000000" />
      </>
    );
  }
  const { top, cap } = KEY_COLORS[keyIndex];
  const stops = [
    [0, top],
    [0.6, cap],
  ];
  return (
    <>
      <LinearPaint stops={stops}>{paint => <KeyShape {...size} fill={paint} />}</LinearPaint>
      <Transform x={-size.width / 2} y={-size.height / 2} scale={cornerRadius / 36}>
        <Stroke d="M14 38Q14 14 38 14H54M68 14H70" width={6.5} color="#FFFFFF" opacity={0.5} />
      </Transform>
    </>
  );
}

/** What lies under a key's eyes and mouth: cheeks, and in high contrast a bright head. */
export function FaceBase({ keyIndex, highContrast }) {
  return (
    <>
      {highContrast && <Ellipse cy={2} rx={54} ry={38} fill={HIGH_CONTRAST_KEY_COLORS[keyIndex]} />}
      <Cheeks x={39} y={9} radius={10} />
    </>
  );
}

export function Smile({ keyIndex }) {
  return <Stroke d={SMILE_PATHS[keyIndex]} width={4.6} />;
}

export function SingingMouth() {
  return <OpenMouth y={2} radiusX={12.5} radiusY={15.5} />;
}

export function getRingColor(keyIndex, highContrast) {
  return highContrast ? HIGH_CONTRAST_KEY_COLORS[keyIndex] : '#FFFFFF99';
}

/** A quaver or a beamed pair, within 60 by 72. Its outline sets it off from any key. */
export function MusicNote({ shapeIndex, highContrast }) {
  const path = NOTE_PATHS[shapeIndex % NOTE_PATHS.length];
  return (
    <>
      <Transform y={highContrast ? 0 : 2}>
        <Stroke
          d={path}
          width={highContrast ? 11 : 7}
          color={highContrast ? '#000000' : BACKGROUND_COLORS[1]}
          opacity={highContrast ? 1 : 0.25}
        />
      </Transform>
      <RoundedShape d={path} color="#FFFFFF" cornerRadius={2.4} />
    </>
  );
}
