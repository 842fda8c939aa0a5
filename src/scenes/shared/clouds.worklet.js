'worklet';

import { createSprite } from '../engine/sprites.worklet';
import { getScenePoint } from './layout.worklet';

const CLOUD_HALF_WIDTH = 95;

/** Returns the pool `clouds`. A layout is `{ relativeX, relativeY, scale, opacity, speed }`. */
export function createClouds(state, layouts) {
  return layouts.map(({ scale, speed, ...layout }) =>
    createSprite({ ...getScenePoint(state, layout), scaleX: scale, scaleY: scale, speed }),
  );
}

export function stepCloud(state, cloud, deltaS) {
  const margin = CLOUD_HALF_WIDTH * cloud.scaleX;
  cloud.x += cloud.speed * deltaS;
  if (cloud.x > state.width + margin) {
    cloud.x = -margin;
  }
}
