import { Cloud } from '../../components/art/Cloud';
import { Face } from '../../components/art/Face';
import { Instances, Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import { TileHills } from '../shared/Hills';
import {
  BalloonBody,
  BalloonString,
  ConfettiRow,
  FACE_SCALE,
  HILL_COLORS,
  SKY_COLORS,
} from './art';
import { KNOT_OFFSET } from './strings.worklet';

const BALLOONS = [
  { x: -56, y: -12, scale: 0.74, rotationDeg: -7 },
  { x: 12, y: 8, scale: 0.56, rotationDeg: 7 },
  { x: 143, y: 2, scale: 0.5, rotationDeg: 8 },
  { x: -141, y: 14, scale: 0.42, rotationDeg: -6 },
];
const CONFETTI_ROWS = [
  { x: 62, y: -50, scale: 0.46, rotationDeg: 4 },
  { x: 68, y: -33, scale: 0.52, rotationDeg: 10 },
  { x: 72, y: -15, scale: 0.46, rotationDeg: 14 },
  { x: 72, y: 4, scale: 0.38, rotationDeg: 26 },
];

export function BalloonsTileArt({ highContrast }) {
  return (
    <TileCanvas colors={SKY_COLORS} highContrast={highContrast}>
      <Transform x={-140} y={-40} scale={0.3}>
        <Cloud highContrast={highContrast} />
      </Transform>
      <TileHills colors={HILL_COLORS} highContrast={highContrast} />
      {BALLOONS.map((transform, index) => (
        <Transform key={index} {...transform}>
          <Transform y={KNOT_OFFSET}>
            <BalloonString highContrast={highContrast} />
          </Transform>
          <BalloonBody index={index} highContrast={highContrast} />
          <Face scale={FACE_SCALE} />
        </Transform>
      ))}
      <Instances transforms={CONFETTI_ROWS}>
        {index => <ConfettiRow index={index} highContrast={highContrast} />}
      </Instances>
    </TileCanvas>
  );
}
