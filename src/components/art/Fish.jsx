import { Ellipse, Path } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';
import { Cheek, Eye } from './faceParts';
import { RoundedShape, Stroke, Transform } from './primitives';

/** A tail that extends 38 to the left of its joint at the origin. */
export function FishTail({ color }) {
  return (
    <RoundedShape
      d="M0 0Q-20 -28 -35 -23Q-26 0 -35 23Q-20 28 0 0Z"
      color={color}
      cornerRadius={2}
    />
  );
}

/** A body that faces right, 92 wide and 72 high. Its tail joins at x = -30. */
export function FishBody({ color, finColor }) {
  return (
    <>
      <Path d="M-14 -22Q0 -46 22 -24Z" fill={finColor} />
      <Ellipse cx={2} rx={44} ry={29} fill={color} />
      <Stroke d="M-6 -24Q-15 0 -6 24" width={6} color="#FFFFFF" opacity={0.75} />
      <Stroke d="M-24 -18Q-30 0 -24 18" width={4} color="#FFFFFF" opacity={0.6} />
      <Cheek x={15} y={8} radius={6} />
      <Eye x={24} y={-6} radius={5} />
      <Stroke d="M27 9Q33 13 38 7" width={2.6} />
    </>
  );
}

export function Fish({ color = PLAY_COLORS.amber, finColor = PLAY_COLORS.coral }) {
  return (
    <>
      <Transform x={-30}>
        <FishTail color={finColor} />
      </Transform>
      <FishBody color={color} finColor={finColor} />
    </>
  );
}
