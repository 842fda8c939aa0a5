import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Cloud } from '../../components/art/Cloud';
import { Instances, Stroke, Transform } from '../../components/art/primitives';
import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';
import { useCoordinates } from '../engine/spriteContexts';
import { getQuadrantLayout, getQuadrantOrigin } from './layout.worklet';

const { aqua, pink, yellow } = HIGH_CONTRAST_PLAY_COLORS;
const HORIZON_COLORS = [aqua, pink, yellow, aqua];
const BUSHES = [
  { x: -84, y: -44, scale: 0.7 },
  { x: 104, y: -34, scale: 0.55 },
  { x: -196, y: -26, scale: 0.5 },
  { x: 204, y: -42, scale: 0.85 },
];

function Landscape({ width, height, scale, groundY, colors }) {
  const horizonPath = `M0 ${groundY - 16 * scale}q${width / 2} ${-30 * scale} ${width} 0`;
  return (
    <>
      <Rect width={width} height={height} fill={colors.sky} />
      <Transform x={width / 2} y={groundY} scale={scale}>
        <Instances transforms={BUSHES}>{() => <Cloud color={colors.bush} />}</Instances>
      </Transform>
      <Path d={`${horizonPath}V${height}H0Z`} fill={colors.ground} />
      {colors.horizon && <Stroke d={horizonPath} width={6} color={colors.horizon} />}
    </>
  );
}

function getHighContrastColors(index) {
  return { sky: '#000000', bush: 'none', ground: 'none', horizon: HORIZON_COLORS[index] };
}

/** The still background of quadrant `index`, with the scenery of its animal's `parts`. */
export function Backdrop({ index, parts, sceneSize, highContrast }) {
  const { pointsPerUnit } = useCoordinates();
  const layout = getQuadrantLayout(sceneSize);
  const { width, height, scale, groundY } = layout;
  const { x, y } = getQuadrantOrigin(sceneSize, index);
  // Rounding outward leaves no hairline between neighbours, or at the screen's edge.
  const position = { left: Math.floor(x * pointsPerUnit), top: Math.floor(y * pointsPerUnit) };

  return (
    <View className="absolute" style={position}>
      <Svg
        width={Math.ceil((x + width) * pointsPerUnit) - position.left}
        height={Math.ceil((y + height) * pointsPerUnit) - position.top}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <Landscape
          {...layout}
          colors={highContrast ? getHighContrastColors(index) : parts.colors}
        />
        <Transform x={width / 2} y={groundY} scale={scale}>
          <parts.Scenery />
        </Transform>
      </Svg>
    </View>
  );
}
