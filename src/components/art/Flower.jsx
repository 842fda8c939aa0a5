import { Circle, Ellipse } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';
import { RadialInstances } from './primitives';

const PETAL_COUNT = 7;

/** A flower seen from above, 60 across. */
export function Flower({ color = '#FFD3E6' }) {
  return (
    <>
      <RadialInstances count={PETAL_COUNT}>
        {() => <Ellipse cx={15} rx={14} ry={8} fill={color} />}
      </RadialInstances>
      <Circle r={8} fill={PLAY_COLORS.amber} />
    </>
  );
}
