'worklet';

import { createPool, stepPool } from '../engine/sprites.worklet';
import { getAreaScale } from '../shared/layout.worklet';
import { createReactiveFacePools, stepReactiveFace } from '../shared/reactiveFace.worklet';
import { createButterflyPools, stepButterfly } from './butterflies.worklet';
import { createFlowers, createStars, stepOrnament } from './ornaments.worklet';
import { createShapes, startNextHop, stepShape } from './shapes.worklet';
import { stepStarRing, stepTrailDot } from './sparkles.worklet';
import { handleTouchDown } from './touches.worklet';

function createState(state) {
  const shapes = createShapes(state);
  return {
    characterScale: getAreaScale(state),
    nextHopIndex: 0,
    sprites: {
      stars: createStars(state),
      flowers: createFlowers(state),
      trailDots: createPool(20),
      shapes,
      ...createReactiveFacePools(shapes.length),
      ...createButterflyPools(),
      starRings: createPool(10),
    },
  };
}

function stepState(state, deltaS) {
  const { sprites } = state;
  stepPool(state, sprites.stars, stepOrnament, deltaS);
  stepPool(state, sprites.flowers, stepOrnament, deltaS);
  stepPool(state, sprites.shapes, stepShape, deltaS);
  stepPool(state, sprites.shapes, stepReactiveFace, deltaS);
  stepPool(state, sprites.butterflies, stepButterfly, deltaS);
  stepPool(state, sprites.trailDots, stepTrailDot, deltaS);
  stepPool(state, sprites.starRings, stepStarRing, deltaS);
}

export const simulation = { createState, stepState, spawnAmbient: startNextHop, handleTouchDown };
