import { Circle, Path } from 'react-native-svg';
import { Cheeks } from '../../components/art/faceParts';
import { Stroke, Transform } from '../../components/art/primitives';
import { PLAY_COLORS } from '../../constants/playColors';
import { FULL_TURN } from '../engine/math.worklet';
import { HIGH_CONTRAST_TRAIL_COLORS } from '../trails/colors';
import { PAINT_WIDTH } from './simulation.worklet';

export const HEAD_RADIUS = 32;
export const BLOB_EYES = { anchor: { x: 0, y: -3 }, x: 11.5, radius: 4.2 };

const PAINT_LAYERS = [
  { width: PAINT_WIDTH },
  { width: 5, color: '#FFFFFF', opacity: 0.32, x: -6, y: -10 },
];
const OUTLINE_WIDTH = 3;
const HIGH_CONTRAST_PAINT_LAYERS = [
  { width: PAINT_WIDTH, color: '#000000' },
  { width: PAINT_WIDTH - 2 * OUTLINE_WIDTH },
];
const { coral, amber, mint, sky, violet, pink } = PLAY_COLORS;
const PAINT_COLORS = [coral, amber, mint, sky, violet, pink];
const SPLAT_CORE_RADIUS = 35;
const SPLAT_LOBE_LENGTHS = [
  [58, 46, 62, 48, 55, 45, 61, 50],
  [62, 48, 56, 46, 63, 52, 47],
  [47, 60, 50, 57, 45, 62, 48, 54, 59],
];

export function getPaintColors(highContrast) {
  return highContrast ? HIGH_CONTRAST_TRAIL_COLORS : PAINT_COLORS;
}

export function getPaintLayers(highContrast) {
  return highContrast ? HIGH_CONTRAST_PAINT_LAYERS : PAINT_LAYERS;
}

function Gloss({ d, width = 4 }) {
  return <Stroke d={d} width={width} color="#FFFFFF" opacity={0.45} />;
}

/** Formats the point at `radius` along `angle`, moved by `offset` at a right angle to it. */
function formatPolarPoint(angle, radius, offset = 0) {
  const x = radius * Math.cos(angle) - offset * Math.sin(angle);
  const y = radius * Math.sin(angle) + offset * Math.cos(angle);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getSplatPath(lobeLengths) {
  const halfAngle = FULL_TURN / lobeLengths.length / 2;
  const lobes = lobeLengths.map((length, index) => {
    const angle = 2 * index * halfAngle;
    const tipHandle = 3 + 0.47 * (length - SPLAT_CORE_RADIUS);
    const baseHandle = 3 + 0.36 * (length - SPLAT_CORE_RADIUS);
    return [
      formatPolarPoint(angle - halfAngle, SPLAT_CORE_RADIUS, baseHandle),
      formatPolarPoint(angle, length, -tipHandle),
      formatPolarPoint(angle, length),
      formatPolarPoint(angle, length, tipHandle),
      formatPolarPoint(angle + halfAngle, SPLAT_CORE_RADIUS, -baseHandle),
      formatPolarPoint(angle + halfAngle, SPLAT_CORE_RADIUS),
    ].join(' ');
  });
  return `M${formatPolarPoint(-halfAngle, SPLAT_CORE_RADIUS)}C${lobes.join('C')}Z`;
}

/** A splat, 144 across, with a droplet beyond each short lobe. */
export function Splat({ color, shapeIndex, highContrast }) {
  const lobeLengths = SPLAT_LOBE_LENGTHS[shapeIndex % SPLAT_LOBE_LENGTHS.length];
  return (
    <>
      <Path
        d={getSplatPath(lobeLengths)}
        fill={color}
        stroke={highContrast ? '#000000' : 'none'}
        strokeWidth={OUTLINE_WIDTH}
      />
      {lobeLengths.map(
        (length, index) =>
          length <= 50 && (
            <Transform key={index} rotationDeg={(360 * index) / lobeLengths.length}>
              <Circle cx={length + 15} r={3.5 + (index % 3)} fill={color} />
            </Transform>
          ),
      )}
    </>
  );
}

export function BlobHead({ color }) {
  return (
    <>
      <Circle r={HEAD_RADIUS} fill={color} />
      <Gloss d="M-21 -14Q-16 -22 -7 -24.5" />
      <Cheeks x={19} y={7} radius={5.5} />
      <Stroke d="M-6.5 7Q0 14.5 6.5 7" width={2.8} />
    </>
  );
}

/** A run of paint that hangs `length` below the origin, from a pool `width` across. */
export function Drip({ color, width, length }) {
  const edgeX = width / 2;
  const tipY = length - 12;
  const neckY = 0.55 * length;
  const handleY = (neckY + tipY) / 2;
  const path = [
    `M${-edgeX} -2C${-edgeX} 36 -10.5 14 -10.5 ${neckY}`,
    `C-10.5 ${handleY} -12 ${handleY} -12 ${tipY}A12 12 0 0 0 12 ${tipY}`,
    `C12 ${handleY} 10.5 ${handleY} 10.5 ${neckY}`,
    `C10.5 14 ${edgeX} 36 ${edgeX} -2Z`,
  ].join('');
  return (
    <>
      <Path d={path} fill={color} />
      <Gloss d={`M-6 ${tipY - 2}Q-6.5 ${tipY + 4} -2 ${tipY + 6}`} width={3} />
    </>
  );
}

export function Drop({ color }) {
  return (
    <>
      <Path
        d="M-2 -26Q0 -29 2 -26C7 -16 16 -9 16 2A16 16 0 0 1 -16 2C-16 -9 -7 -16 -2 -26Z"
        fill={color}
      />
      <Gloss d="M-9.5 0Q-10 8 -3 11" width={3.5} />
    </>
  );
}
