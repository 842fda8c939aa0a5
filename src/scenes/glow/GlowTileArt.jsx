import { StillEyes } from '../../components/art/faceParts';
import { Instances, Transform } from '../../components/art/primitives';
import { Sparkle } from '../../components/art/Sparkle';
import { TileCanvas } from '../engine/TileCanvas';
import { scaleLayers, TrailLayers } from '../trails/TrailLayers';
import {
  FIREFLY_EYES,
  FIREFLY_WINGS_ANCHOR,
  FireflyBody,
  FireflyHalo,
  FireflyWings,
  getLightColors,
  getTrailLayers,
  Light,
} from './art';

const SKY_COLORS = ['#0C0F30', '#241757'];
const TRAIL_SCALE = 0.55;
const TRAILS = [
  {
    colorIndex: 1,
    path: 'M-84 34C-50 44 -4 14 -12 -20C-18 -48 -58 -42 -54 -12C-48 34 24 58 54 20',
  },
  { colorIndex: 0, path: 'M-190 44C-140 50 -176 -10 -138 -26', light: { x: -138, y: -26 } },
  { colorIndex: 2, path: 'M190 -44C130 -50 178 14 142 30', light: { x: 142, y: 30 } },
];
const SPARKLES = [
  { x: -86, y: -36, scale: 0.6 },
  { x: -92, y: 2, scale: 0.28 },
  { x: 12, y: -46, scale: 0.42 },
  { x: 8, y: 12, scale: 0.25 },
  { x: 94, y: 46, scale: 0.45 },
  { x: 96, y: -46, scale: 0.28 },
  { x: -36, y: 53, scale: 0.28 },
  { x: -128, y: 36, scale: 0.45 },
  { x: 126, y: -22, scale: 0.55 },
];

export function GlowTileArt({ highContrast }) {
  const colors = getLightColors(highContrast);
  const layers = scaleLayers(getTrailLayers(highContrast), TRAIL_SCALE);
  return (
    <TileCanvas colors={SKY_COLORS} highContrast={highContrast}>
      <Instances transforms={SPARKLES}>{() => <Sparkle />}</Instances>
      {TRAILS.map(({ colorIndex, path }) => (
        <TrailLayers key={colorIndex} layers={layers} d={path} color={colors[colorIndex]} />
      ))}
      {TRAILS.filter(({ light }) => light).map(({ colorIndex, light }) => (
        <Transform key={colorIndex} {...light} scale={0.48}>
          <Light color={colors[colorIndex]} highContrast={highContrast} />
        </Transform>
      ))}
      <Transform x={54} y={20} rotationDeg={14} scale={0.86}>
        <FireflyHalo />
        <Transform {...FIREFLY_WINGS_ANCHOR}>
          <FireflyWings highContrast={highContrast} />
        </Transform>
        <FireflyBody highContrast={highContrast} />
        <StillEyes {...FIREFLY_EYES} />
      </Transform>
    </TileCanvas>
  );
}
