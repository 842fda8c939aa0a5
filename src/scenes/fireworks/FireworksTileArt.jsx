import { Face } from '../../components/art/Face';
import { Instances, Transform } from '../../components/art/primitives';
import { Sparkle } from '../../components/art/Sparkle';
import { TileCanvas } from '../engine/TileCanvas';
import { TileHills } from '../shared/Hills';
import { HILL_COLORS, House, MOON_FACE_SCALE, MoonBody, Pine, SKY_COLORS } from './art';
import { Bloom } from './bloomArt';

const BLOOMS = [
  { x: -42, y: -12, scale: 0.6 },
  { x: 56, y: -16, scale: 0.52, rotationDeg: 10 },
  { x: -142, y: -22, scale: 0.38, rotationDeg: -10 },
];
const VILLAGE = [
  { Art: Pine, relativeX: -0.62, scale: 1 },
  { Art: House, relativeX: -0.5, scale: 1 },
  { Art: House, relativeX: 0.34, scale: 0.8 },
  { Art: Pine, relativeX: 0.52, scale: 1 },
  { Art: Pine, relativeX: 0.62, scale: 0.76 },
];
const STARS = [
  { x: 14, y: -50, scale: 0.34 },
  { x: -96, y: -50, scale: 0.24 },
  { x: 18, y: 28, scale: 0.26 },
  { x: 96, y: -52, scale: 0.22 },
  { x: 118, y: 0, scale: 0.3 },
];

export function FireworksTileArt({ highContrast }) {
  return (
    <TileCanvas colors={SKY_COLORS} highContrast={highContrast}>
      <Instances transforms={STARS}>{() => <Sparkle scale={1.2} />}</Instances>
      <Transform x={144} y={-30} scale={0.52} rotationDeg={8}>
        <MoonBody highContrast={highContrast} />
        <Face scale={MOON_FACE_SCALE} />
      </Transform>
      <TileHills colors={HILL_COLORS} landmarks={VILLAGE} highContrast={highContrast} />
      <Instances transforms={BLOOMS}>
        {index => <Bloom index={index} highContrast={highContrast} />}
      </Instances>
    </TileCanvas>
  );
}
