import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SpritePool } from '../engine/Sprite';
import { CoordinatesContext, useCoordinates, useSharedPoses } from '../engine/spriteContexts';
import { PATH_UNITS_PER_UNIT } from './segments.worklet';
import { TILE_PATH_SIZE, TILE_SIZE } from './tiles.worklet';
import { scaleLayers, TrailLayers } from './TrailLayers';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const TILE_CENTER = { x: TILE_SIZE / 2, y: TILE_SIZE / 2 };

function TileContent({ sharedPose, colors, layers }) {
  const animatedProps = useAnimatedProps(() => {
    const { path, colorIndex } = sharedPose.value?.detail ?? { path: 'M0 0', colorIndex: 0 };
    return { d: path, color: colors[colorIndex] };
  });

  // Svg truncates a numeric size to whole points, which would leave gaps between tiles.
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${TILE_PATH_SIZE} ${TILE_PATH_SIZE}`}>
      <TrailLayers layers={layers} PathComponent={AnimatedPath} animatedProps={animatedProps} />
    </Svg>
  );
}

/** Draws the tile pool `name` as `layers`. A stroke's `colorIndex` selects one of `colors`. */
export function Trail({ name, colors, layers }) {
  const sharedPoses = useSharedPoses(name);
  const parent = useCoordinates();
  // Tiles meet without a seam only if their size is a whole number of pixels.
  const coordinates = useMemo(() => {
    const tileSizePoints = PixelRatio.roundToNearestPixel(TILE_SIZE * parent.pointsPerUnit);
    return { ...parent, pointsPerUnit: tileSizePoints / TILE_SIZE };
  }, [parent]);
  const pathLayers = scaleLayers(layers, PATH_UNITS_PER_UNIT);

  return (
    <CoordinatesContext value={coordinates}>
      <SpritePool
        name={name}
        width={TILE_SIZE}
        height={TILE_SIZE}
        anchor={TILE_CENTER}
        renderChildren={index => (
          <TileContent sharedPose={sharedPoses[index]} colors={colors} layers={pathLayers} />
        )}
      />
    </CoordinatesContext>
  );
}
