import { Circle, Ellipse } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';
import { Transform } from './primitives';

const PETAL_COUNT = 7;

/** A flower seen from above, 60 across. */
export function Flower({ color = '#FFD3E6' }) {
  return (
    <>
      {Array.from({ length: PETAL_COUNT }, (_, index) => (
        <Transform key={index} rotationDeg={(360 * index) / PETAL_COUNT}>
          <Ellipse cx={15} rx={14} ry={8} fill={color} />
        </Transform>
      ))}
      <Circle r={8} fill={PLAY_COLORS.amber} />
    </>
  );
}
