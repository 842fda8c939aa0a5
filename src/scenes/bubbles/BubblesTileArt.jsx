import { Bubble } from '../../components/art/Bubble';
import { Instances, Transform } from '../../components/art/primitives';
import { SmilingStar } from '../../components/art/Star';
import { Whale } from '../../components/art/Whale';
import { TileCanvas } from '../engine/TileCanvas';
import { SeaWave } from './art';

const SKY_COLORS = ['#3573D3', '#62B8EC'];
const BUBBLES = [
  { x: -48, y: -12, scale: 0.78 },
  { x: -126, y: 6, scale: 0.46 },
  { x: -150, y: -40, scale: 0.3 },
  { x: 42, y: -38, scale: 0.38 },
  { x: 132, y: -22, scale: 0.52 },
  { x: 24, y: -7, scale: 0.17 },
];

export function BubblesTileArt({ highContrast }) {
  return (
    <TileCanvas colors={SKY_COLORS} highContrast={highContrast}>
      <Transform x={-48} y={-12} rotationDeg={-8} scale={0.4}>
        <SmilingStar />
      </Transform>
      <Instances transforms={BUBBLES}>
        {index => <Bubble tintIndex={index} rimWidth={3} highContrast={highContrast} />}
      </Instances>
      <Transform y={44} scale={0.6}>
        <SeaWave layerIndex={0} width={720} depth={40} highContrast={highContrast} />
      </Transform>
      <Transform x={34} y={36} scale={0.44}>
        <Whale highContrast={highContrast} />
      </Transform>
      <Transform y={58} scale={0.6}>
        <SeaWave layerIndex={1} width={600} depth={20} highContrast={highContrast} />
      </Transform>
    </TileCanvas>
  );
}
