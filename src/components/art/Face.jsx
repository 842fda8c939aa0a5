import { Circle, Ellipse } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';
import { Mirrored, Stroke } from './primitives';

export function Eye({ x = 0, y = 0, radius }) {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={PLAY_COLORS.face} />
      <Circle cx={x + radius * 0.3} cy={y - radius * 0.35} r={radius * 0.33} fill="#FFFFFF" />
    </>
  );
}

/** A cheek at `x` and another at `-x`. */
export function Cheeks({ x, y, radius }) {
  return (
    <Mirrored>
      <Ellipse
        cx={x}
        cy={y}
        rx={radius}
        ry={radius * 0.7}
        fill={PLAY_COLORS.cheek}
        fillOpacity={0.4}
      />
    </Mirrored>
  );
}

/** A smiling face, 68 wide and 24 high. */
export function Face() {
  return (
    <>
      <Eye x={-16} y={-4} radius={5} />
      <Eye x={16} y={-4} radius={5} />
      <Cheeks x={27} y={8} radius={7} />
      <Stroke d="M-8 8Q0 17 8 8" width={3.4} />
    </>
  );
}
