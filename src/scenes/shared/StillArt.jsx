import { View } from 'react-native';
import { ArtCanvas } from '../engine/ArtCanvas';
import { getFrameStyle } from '../engine/frameStyle';
import { useCoordinates } from '../engine/spriteContexts';

/** SVG content that has no pose: `width` by `height` units, centred on the parent's `x` and `y`. */
export function StillArt({ x = 0, y = 0, width, height, children }) {
  const frame = getFrameStyle(useCoordinates(), { x, y, width, height });
  return (
    <View style={frame}>
      <ArtCanvas width={width} height={height}>
        {children}
      </ArtCanvas>
    </View>
  );
}
