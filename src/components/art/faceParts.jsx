import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';
import { Mirrored, Stroke, Transform } from './primitives';

export function Eye({ x = 0, y = 0, radius }) {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={PLAY_COLORS.face} />
      <Circle cx={x + radius * 0.3} cy={y - radius * 0.35} r={radius * 0.33} fill="#FFFFFF" />
    </>
  );
}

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

/** A pair of `Eyes` around `anchor`. It takes the same layout as the scenes' `EyesSprite`. */
export function StillEyes({ Eyes = OpenEyes, anchor, x, radius }) {
  return (
    <Transform {...anchor}>
      <Eyes x={x} radius={radius} />
    </Transform>
  );
}

/** It is opaque, because translucent pink turns grey on green and blue, and vanishes on coral. */
export function Cheek({ x, y, radius }) {
  return <Ellipse cx={x} cy={y} rx={radius} ry={radius * 0.7} fill={PLAY_COLORS.cheek} />;
}

/** A cheek at `x` and another at `-x`. */
export function Cheeks({ x, y, radius }) {
  return (
    <>
      <Cheek x={-x} y={y} radius={radius} />
      <Cheek x={x} y={y} radius={radius} />
    </>
  );
}

/** A round mouth with a tongue, centred at `y`. */
export function OpenMouth({ y = 0, radiusX, radiusY }) {
  return (
    <G transform={`translate(0 ${y}) scale(${radiusX / 10} ${radiusY / 10})`}>
      <Ellipse rx={10} ry={10} fill={PLAY_COLORS.face} />
      <Path d="M-6.6 5.2Q0 -0.5 6.6 5.2A8.4 8.4 0 0 1 -6.6 5.2Z" fill={PLAY_COLORS.tongue} />
    </G>
  );
}
