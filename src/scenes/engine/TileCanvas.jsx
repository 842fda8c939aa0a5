import Svg, { Rect } from 'react-native-svg';
import { LinearPaint } from '../../components/art/gradients';

/**
 * The canvas of a scene's `TileArt`: 360 by 132 units around the origin, over a gradient of
 * `colors`. It is cropped at the sides, and a small tile shows only x from -108 to 108.
 */
export function TileCanvas({ colors, highContrast, children }) {
  const stops = colors.map((color, index) => [index / (colors.length - 1), color]);
  return (
    <Svg width="100%" height="100%" viewBox="-180 -66 360 132" preserveAspectRatio="xMidYMid slice">
      <LinearPaint stops={stops}>
        {paint => (
          <Rect x={-180} y={-66} width={360} height={132} fill={highContrast ? '#000000' : paint} />
        )}
      </LinearPaint>
      {children}
    </Svg>
  );
}
