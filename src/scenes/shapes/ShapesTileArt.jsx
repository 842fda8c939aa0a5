import { Circle, Rect } from 'react-native-svg';
import { Face } from '../../components/art/Face';
import { Flower } from '../../components/art/Flower';
import { Instances, Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import { TileHills } from '../shared/Hills';
import { getCharacterPaint } from '../shared/paint';
import {
  ButterflyBody,
  ButterflyHead,
  ForeWings,
  getShapeColor,
  HEAD_FACE_SCALE,
  HILL_COLORS,
  HindWings,
  SKY_COLORS,
  SmallStar,
} from './art';
import { HEAD_OFFSET_Y } from './butterflies.worklet';

const STARS = [
  { x: -58, y: -42, scale: 0.5, rotationDeg: -12 },
  { x: -132, y: 4, scale: 0.5, rotationDeg: 10 },
  { x: -152, y: -36, scale: 0.62, rotationDeg: -8 },
  { x: 150, y: -34, scale: 0.7, rotationDeg: 14 },
  { x: 130, y: 8, scale: 0.46, rotationDeg: -10 },
];
const FLOWERS = [
  { x: -142, y: 50, scale: 0.4 },
  { x: 78, y: 54, scale: 0.3 },
  { x: 148, y: 50, scale: 0.42 },
];

function Butterfly(artProps) {
  return (
    <>
      <HindWings {...artProps} />
      <ForeWings {...artProps} />
      <ButterflyBody {...artProps} />
      <Transform y={HEAD_OFFSET_Y}>
        <ButterflyHead {...artProps} />
        <Face scale={HEAD_FACE_SCALE} />
      </Transform>
    </>
  );
}

export function ShapesTileArt({ highContrast }) {
  const getPaint = colorIndex =>
    getCharacterPaint(getShapeColor(colorIndex, highContrast), highContrast);
  return (
    <TileCanvas colors={SKY_COLORS} highContrast={highContrast}>
      <TileHills colors={HILL_COLORS} highContrast={highContrast} />
      <Instances transforms={STARS}>
        {index => <SmallStar index={index} highContrast={highContrast} />}
      </Instances>
      <Instances transforms={FLOWERS}>{() => <Flower color="#FFFFFF" />}</Instances>
      <Transform x={-74} y={14} scale={0.56} rotationDeg={-9}>
        <Rect x={-43} y={-43} width={86} height={86} rx={14} {...getPaint(0)} />
        <Face />
      </Transform>
      <Transform x={-17} y={0} scale={0.56}>
        <Circle r={46} {...getPaint(1)} />
        <Face />
      </Transform>
      <Transform x={51} y={-14} scale={0.41} rotationDeg={14}>
        <Butterfly colorIndex={5} highContrast={highContrast} />
      </Transform>
    </TileCanvas>
  );
}
