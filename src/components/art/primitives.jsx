import { G, Path } from 'react-native-svg';
import { PLAY_COLORS } from '../../constants/playColors';

/** Moves, rotates (in degrees) and scales art that is drawn around the origin. */
export function Transform({ x = 0, y = 0, rotationDeg = 0, scale = 1, children }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})`}>{children}</G>
  );
}

/** Draws `children` and their reflection in the vertical axis. */
export function Mirrored({ children }) {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

/** An unfilled path with round ends. */
export function Stroke({ d, width, color = PLAY_COLORS.face, opacity = 1 }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A filled path, grown by `cornerRadius` so that its corners are round. */
export function RoundedShape({ d, color, cornerRadius }) {
  return (
    <Path d={d} fill={color} stroke={color} strokeWidth={2 * cornerRadius} strokeLinejoin="round" />
  );
}

/** Draws `children(index)` under each of `transforms`, which are props of `Transform`. */
export function Instances({ transforms, children }) {
  return transforms.map((transform, index) => (
    <Transform key={index} {...transform}>
      {children(index)}
    </Transform>
  ));
}

/** Draws `children(index)` at `count` even rotations around the origin. */
export function RadialInstances({ count, children }) {
  const transforms = Array.from({ length: count }, (_, index) => ({
    rotationDeg: (360 * index) / count,
  }));
  return <Instances transforms={transforms}>{children}</Instances>;
}
