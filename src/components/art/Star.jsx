import { PLAY_COLORS } from '../../constants/playColors';
import { Face } from './Face';
import { RoundedShape } from './primitives';

const STAR_PATH = 'M0 -52L17 -22L51 -15L28 11L32 45L0 31L-32 45L-28 11L-51 -15L-17 -22Z';

/** A five-pointed star, 120 across. */
export function Star({ color = PLAY_COLORS.lemon }) {
  return <RoundedShape d={STAR_PATH} color={color} cornerRadius={7} />;
}

export function SmilingStar() {
  return (
    <>
      <Star />
      <Face scale={0.82} />
    </>
  );
}
