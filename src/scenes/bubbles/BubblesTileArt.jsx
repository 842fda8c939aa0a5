import { Bubble } from '../../components/art/Bubble';
import { Instances, Transform } from '../../components/art/primitives';
import { SmilingStar } from '../../components/art/Star';
import { Whale } from '../../components/art/Whale';
import { TileCanvas } from '../engine/TileCanvas';
import { SeaWave } from './art';

const SKY_COLORS = ['#3573D3', '#62B8EC'];
const BUBBLES = [
  { x: 0, y: -14, scale: 0.76 },
  { x: -79, y: 0, scale: 0.5 },
  { x: -137, y: -30, scale: 0.37 },
  { x: 74, y: -34, scale: 0.38 },
  { x: 142, y: -32, scale: 0.29 },
  { x: 84, y: -3, scale: 0.17 },
];

export function BubblesTileArt({ highContrast }) {
  return (
    <TileCanvas colors={SKY_COLORS} highContrast={highContrast}>
      <Transform y={-14} rotationDeg={-8} scale={0.4}>
        <SmilingStar />
      </Transform>
      <Instances transforms={BUBBLES}>
        {index => <Bubble tintIndex={index} rimWidth={3} highContrast={highContrast} />}
      </Instances>
      <Transform y={44} scale={0.6}>
        <SeaWave layerIndex={0} width={720} depth={40} highContrast={highContrast} />
      </Transform>
      <Transform x={98} y={36} scale={0.44}>
        <Whale highContrast={highContrast} />
      </Transform>
      <Transform y={58} scale={0.6}>
        <SeaWave layerIndex={1} width={600} depth={20} highContrast={highContrast} />
      </Transform>
    </TileCanvas>
  );
}
