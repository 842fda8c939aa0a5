import { PLAY_COLORS } from '../../constants/playColors';
import { RoundedShape, Transform } from './primitives';

const SPARKLE_PATH = 'M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z';

/** A four-pointed star, 22 across at a `scale` of 1. */
export function Sparkle({ color = PLAY_COLORS.spark, scale }) {
  return (
    <Transform scale={scale}>
      <RoundedShape d={SPARKLE_PATH} color={color} cornerRadius={0.8} />
    </Transform>
  );
}
