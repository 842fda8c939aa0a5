import { useMemo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ArtCanvas } from './ArtCanvas';
import { getFrameStyle } from './frameStyle';
import { getPoseStyle } from './poseStyle.worklet';
import { CoordinatesContext, useCoordinates, useSharedPoses } from './spriteContexts';

const ORIGIN = { x: 0, y: 0 };

/**
 * The view of `state.sprites[name][index]`.
 *
 * - `art` is static SVG content, drawn around the origin within `width` by `height` units.
 * - `maxScale` is the largest scale at which it must look sharp: the art is rasterized once.
 * - `children` are nested sprites or views. They move with this sprite and use its units.
 * - `anchor` is the point, in the parent's units, from which the sprite's `x` and `y` count.
 */
export function Sprite({
  name,
  index = 0,
  width,
  height,
  maxScale = 1,
  anchor = ORIGIN,
  art,
  children,
}) {
  const parent = useCoordinates();
  const sharedPose = useSharedPoses(name)[index];
  const poseStyle = useAnimatedStyle(() =>
    getPoseStyle(sharedPose.value, parent.pointsPerUnit, maxScale),
  );
  const frame = getFrameStyle(parent, {
    ...anchor,
    width: width * maxScale,
    height: height * maxScale,
  });
  const pointsPerUnit = parent.pointsPerUnit * maxScale;
  const originX = frame.width / 2;
  const originY = frame.height / 2;
  const coordinates = useMemo(
    () => ({ originX, originY, pointsPerUnit }),
    [originX, originY, pointsPerUnit],
  );

  return (
    <Animated.View testID="sprite" style={[frame, poseStyle]}>
      {art && (
        <ArtCanvas width={width} height={height}>
          {art}
        </ArtCanvas>
      )}
      <CoordinatesContext value={coordinates}>{children}</CoordinatesContext>
    </Animated.View>
  );
}

/** A `Sprite` for each sprite of the pool `name`, with `renderArt(index)` and `renderChildren(index)`. */
export function SpritePool({ name, renderArt, renderChildren, ...spriteProps }) {
  return useSharedPoses(name).map((_, index) => (
    <Sprite key={index} name={name} index={index} art={renderArt?.(index)} {...spriteProps}>
      {renderChildren?.(index)}
    </Sprite>
  ));
}
