import { Circle } from 'react-native-svg';
import { Fish } from '../../components/art/Fish';
import { Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import { FISH_COLORS, getRingColor, LilyPad, WATER_COLORS, WaterLily } from './art';

const RINGS = [
  { r: 11, strokeWidth: 4.5, strokeOpacity: 1 },
  { r: 25, strokeWidth: 3.6, strokeOpacity: 0.8 },
  { r: 40, strokeWidth: 2.8, strokeOpacity: 0.55 },
  { r: 56, strokeWidth: 2, strokeOpacity: 0.3 },
];

function Rings({ highContrast }) {
  return RINGS.map(({ strokeOpacity, ...ring }) => (
    <Circle
      key={ring.r}
      fill="none"
      stroke={getRingColor(highContrast)}
      strokeOpacity={highContrast ? 1 : strokeOpacity}
      {...ring}
    />
  ));
}

export function RippleTileArt({ highContrast }) {
  return (
    <TileCanvas colors={WATER_COLORS} highContrast={highContrast}>
      <Transform x={44} y={-6}>
        <Rings highContrast={highContrast} />
      </Transform>
      <Transform x={-38} y={14} rotationDeg={-12} scale={0.84}>
        <Fish {...FISH_COLORS[0]} />
      </Transform>
      <Transform x={-134} y={-32} rotationDeg={8} scale={0.46}>
        <Fish {...FISH_COLORS[1]} />
      </Transform>
      <Transform x={-152} y={52} scale={0.56}>
        <LilyPad notchDeg={-50} highContrast={highContrast} />
      </Transform>
      <Transform x={150} y={30} scale={0.78}>
        <LilyPad notchDeg={230} highContrast={highContrast} />
        <WaterLily />
      </Transform>
    </TileCanvas>
  );
}
