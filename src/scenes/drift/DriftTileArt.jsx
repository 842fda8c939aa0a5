import { Halo } from '../../components/art/gradients';
import { Instances, Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import { Mote, Orb, OrbHalo, WASH_COLORS } from './art';
import { PALETTES } from './background.worklet';

const WASHES = [
  { x: -130, y: -20 },
  { x: 140, y: 0 },
];
const ORBS = [
  { x: -42, y: 6, scale: 0.78 },
  { x: 42, y: -26, scale: 0.52 },
  { x: 62, y: 35, scale: 0.36 },
  { x: 140, y: -8, scale: 0.46 },
  { x: -136, y: -30, scale: 0.34 },
  { x: -146, y: 36, scale: 0.24 },
];
const MOTES = [
  { x: -88, y: -44, scale: 0.5 },
  { x: 14, y: 42, scale: 0.55 },
  { x: 90, y: -4, scale: 0.45 },
  { x: -98, y: 40, scale: 0.4 },
  { x: 124, y: 44, scale: 0.5 },
];

export function DriftTileArt({ highContrast }) {
  return (
    <TileCanvas colors={PALETTES[0]} highContrast={highContrast}>
      {!highContrast && (
        <Instances transforms={WASHES}>
          {index => <Halo radius={130} color={WASH_COLORS[index]} opacity={0.45} />}
        </Instances>
      )}
      {ORBS.map((transform, index) => (
        <Transform key={index} {...transform}>
          <Orb tintIndex={index} highContrast={highContrast} />
          {!highContrast && <OrbHalo tintIndex={index} />}
        </Transform>
      ))}
      <Instances transforms={MOTES}>
        {index => <Mote tintIndex={index} highContrast={highContrast} />}
      </Instances>
    </TileCanvas>
  );
}
