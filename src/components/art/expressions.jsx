import { Ellipse, G, Path } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';
import { Eye } from './Face';
import { Mirrored, Stroke } from './primitives';

/** An eye at `x` and another at `-x`. */
export function OpenEyes({ x, radius }) {
  return (
    <>
      <Eye x={-x} radius={radius} />
      <Eye x={x} radius={radius} />
    </>
  );
}

/** The arches that replace `OpenEyes` of the same `x` and `radius`. */
export function SmilingEyes({ x, radius }) {
  return (
    <Mirrored>
      <Stroke
        d={`M${x - radius} ${0.4 * radius}q${radius} ${-1.8 * radius} ${2 * radius} 0`}
        width={0.56 * radius}
      />
    </Mirrored>
  );
}

/** A round mouth with a tongue, centred at `y`. */
export function OpenMouth({ y = 0, radiusX, radiusY }) {
  return (
    <G transform={`translate(0 ${y}) scale(${radiusX / 10} ${radiusY / 10})`}>
      <Ellipse rx={10} ry={10} fill={PLAY_COLORS.face} />
      <Path d="M-6.6 5.2Q0 -0.5 6.6 5.2A8.4 8.4 0 0 1 -6.6 5.2Z" fill={PLAY_COLORS.cheek} />
    </G>
  );
}
