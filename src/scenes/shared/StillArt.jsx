import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useCoordinates } from '../engine/spriteContexts';

/** SVG content that has no pose: `width` by `height` units, centred on the parent's `x` and `y`. */
export function StillArt({ x = 0, y = 0, width, height, children }) {
  const { originX, originY, pointsPerUnit } = useCoordinates();
  const frame = {
    position: 'absolute',
    left: originX + (x - width / 2) * pointsPerUnit,
    top: originY + (y - height / 2) * pointsPerUnit,
    width: width * pointsPerUnit,
    height: height * pointsPerUnit,
  };
  return (
    <View style={frame}>
      <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}
