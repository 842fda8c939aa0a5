'worklet';

import { createSprite } from '../engine/sprites.worklet';
import { getScenePoint } from '../shared/layout.worklet';

const PEBBLE_CLUSTERS = [
  { relativeX: 0.2, relativeY: 0.93, scaleX: 1, scaleY: 1 },
  { relativeX: 0.82, relativeY: 0.17, scaleX: -0.72, scaleY: 0.72 },
  { relativeX: 0.08, relativeY: 0.6, scaleX: -0.6, scaleY: 0.6 },
];

export function createSunlight({ width, height }) {
  return createSprite({ x: 0.25 * width, y: 0.16 * height });
}

export function createPebbles(state) {
  return PEBBLE_CLUSTERS.map(({ scaleX, scaleY, ...position }) =>
    createSprite({ ...getScenePoint(state, position), scaleX, scaleY }),
  );
}

/** Returns a weed for each cluster of `pebbles`, rooted at its origin. */
export function createWeeds(pebbles) {
  return pebbles.map(cluster => createSprite(cluster));
}

export function stepWeed(state, weed) {
  weed.rotation = 0.1 * Math.sin(0.9 * state.timeS + weed.y);
}
