import { Circle, Ellipse } from 'react-native-svg';
import { Cheeks } from '../../components/art/faceParts';
import { Halo, RadialPaint } from '../../components/art/gradients';
import {
  Mirrored,
  RadialInstances,
  RoundedShape,
  Stroke,
  Transform,
} from '../../components/art/primitives';
import { Sparkle } from '../../components/art/Sparkle';
import { HIGH_CONTRAST_PLAY_COLORS, PLAY_COLORS } from '../../constants/playColors';
import { HIGH_CONTRAST_TRAIL_COLORS } from '../trails/colors';
import { TRAIL_WIDTH } from './simulation.worklet';

export const LIGHT_RADIUS = 56;
export const LANTERN_COLOR = '#FFE066';
export const FIREFLY_HALO_RADIUS = 58;
export const FIREFLY_WINGS_ANCHOR = { x: 0, y: -20 };
export const FIREFLY_EYES = { anchor: { x: 0, y: -38 }, x: 8, radius: 3.3 };

const LIGHT_COLORS = ['#3DF5B8', '#FF6FBC', '#4FC3FF', '#FFAE3D', '#A984FF', '#FF7565'];

// Nested translucent strokes stand in for a blur, which Android would compute in software.
const TRAIL_LAYERS = [
  { width: TRAIL_WIDTH, opacity: 0.07 },
  { width: 27, opacity: 0.15 },
  { width: 19, opacity: 0.32 },
  { width: 12.5 },
  { width: 5, color: '#FFFFFF', opacity: 0.84 },
];
const HIGH_CONTRAST_TRAIL_LAYERS = [
  { width: 36, opacity: 0.28 },
  { width: 22 },
  { width: 8, color: '#FFFFFF' },
];

export function getLightColors(highContrast) {
  return highContrast ? HIGH_CONTRAST_TRAIL_COLORS : LIGHT_COLORS;
}

export function getTrailLayers(highContrast) {
  return highContrast ? HIGH_CONTRAST_TRAIL_LAYERS : TRAIL_LAYERS;
}

export function Light({ color, highContrast }) {
  if (highContrast) {
    return (
      <>
        <Circle r={36} fill="none" stroke={color} strokeWidth={5} />
        <Circle r={18} fill="#FFFFFF" stroke={color} strokeWidth={9} />
      </>
    );
  }
  const stops = [
    [0.15, '#FFFFFF'],
    [0.3, color, 0.95],
    [0.46, color, 0.45],
    [0.7, color, 0.14],
    [1, color, 0],
  ];
  return (
    <RadialPaint stops={stops}>{paint => <Circle r={LIGHT_RADIUS} fill={paint} />}</RadialPaint>
  );
}

/** A ring of `count` sparkles, 132 across. */
export function Burst({ count }) {
  return (
    <RadialInstances count={count}>
      {index => (
        <Transform x={index % 2 ? 46 : 57} scale={index % 2 ? 0.4 : 0.7}>
          <Sparkle />
        </Transform>
      )}
    </RadialInstances>
  );
}

export function FireflyHalo() {
  return <Halo radius={FIREFLY_HALO_RADIUS} color={LANTERN_COLOR} opacity={0.6} />;
}

export function FireflyWings({ highContrast }) {
  const paint = highContrast
    ? { fill: '#000000', stroke: '#FFFFFF', strokeWidth: 3 }
    : { fill: '#C4E8FF', fillOpacity: 0.9 };
  return (
    <Mirrored>
      <Transform rotationDeg={22}>
        <Ellipse cx={20} rx={14} ry={7.5} {...paint} />
      </Transform>
      <Transform rotationDeg={-20}>
        <Ellipse cx={25} rx={20} ry={11} {...paint} />
      </Transform>
    </Mirrored>
  );
}

/** The firefly without its wings and eyes. The origin is the centre of its lantern. */
export function FireflyBody({ highContrast }) {
  const headColor = highContrast ? HIGH_CONTRAST_PLAY_COLORS.white : '#C3B2FF';
  const thoraxColor = highContrast ? HIGH_CONTRAST_PLAY_COLORS.pink : PLAY_COLORS.violet;
  const lanternStops = [
    [0.2, '#FFFFFF'],
    [1, LANTERN_COLOR],
  ];
  return (
    <>
      <RadialPaint stops={lanternStops}>
        {paint => <Ellipse rx={16} ry={17} fill={paint} />}
      </RadialPaint>
      <RoundedShape
        d="M-14 -8Q-14 -27 0 -27Q14 -27 14 -8Q0 -3 -14 -8Z"
        color={thoraxColor}
        cornerRadius={1.5}
      />
      <Mirrored>
        <Stroke d="M6 -52Q7 -63 15 -66" width={2.4} color={headColor} />
        <Circle cx={16} cy={-66} r={3.6} fill={LANTERN_COLOR} />
      </Mirrored>
      <Ellipse cy={-37} rx={20} ry={17} fill={headColor} />
      <Cheeks x={13} y={-31.5} radius={4} />
      <Stroke d="M-4 -31Q0 -26.5 4 -31" width={2} />
    </>
  );
}
