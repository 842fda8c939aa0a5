'worklet';

import { createSprite } from '../engine/sprites.worklet';

const CLOUD_HALF_WIDTH = 95;

/** Returns the pool `clouds`. In `layouts`, positions are fractions of the scene's size. */
export function createClouds({ width, height }, layouts) {
  return layouts.map(({ relativeX, relativeY, scale, opacity, speed }) =>
    createSprite({
      x: relativeX * width,
      y: relativeY * height,
      scaleX: scale,
      scaleY: scale,
      opacity,
      speed,
    }),
  );
}

export function stepCloud(state, cloud, deltaS) {
  const margin = CLOUD_HALF_WIDTH * cloud.scaleX;
  cloud.x += cloud.speed * deltaS;
  if (cloud.x > state.width + margin) {
    cloud.x = -margin;
  }
}
