import { StillEyes } from '../../components/art/faceParts';
import { Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import { scaleLayers, TrailLayers } from '../trails/TrailLayers';
import { BLOB_EYES, BlobHead, getPaintColors, getPaintLayers, Splat } from './art';

const PAPER_COLORS = ['#FFF3DF', '#FFE6C9'];
const STROKE_SCALE = 0.42;
const STROKES = [
  { colorIndex: 0, path: 'M-82 40C-80 -68 56 -68 58 40' },
  { colorIndex: 1, path: 'M-61 40C-59 -40 35 -40 37 40' },
  { colorIndex: 3, path: 'M-40 40C-38 -12 14 -12 16 40' },
  { colorIndex: 5, path: 'M188 48C150 62 118 40 140 22S168 0 146 -22' },
];
const BLOBS = [
  { colorIndex: 2, x: 64, y: 23, scale: 0.57, rotationDeg: 10, hasSplat: true },
  { colorIndex: 4, x: -139, y: -16, scale: 0.47, rotationDeg: -12, hasSplat: true },
  { colorIndex: 5, x: 142, y: -28, scale: 0.52, rotationDeg: -16, hasSplat: false },
];

export function FingerPaintTileArt({ highContrast }) {
  const colors = getPaintColors(highContrast);
  const layers = scaleLayers(getPaintLayers(highContrast), STROKE_SCALE);
  return (
    <TileCanvas colors={PAPER_COLORS} highContrast={highContrast}>
      {STROKES.map(({ colorIndex, path }) => (
        <TrailLayers key={colorIndex} layers={layers} d={path} color={colors[colorIndex]} />
      ))}
      {BLOBS.map(({ colorIndex, hasSplat, ...transform }) => (
        <Transform key={colorIndex} {...transform}>
          {hasSplat && (
            <Splat color={colors[colorIndex]} shapeIndex={colorIndex} highContrast={highContrast} />
          )}
          <BlobHead color={colors[colorIndex]} />
          <StillEyes {...BLOB_EYES} />
        </Transform>
      ))}
    </TileCanvas>
  );
}
