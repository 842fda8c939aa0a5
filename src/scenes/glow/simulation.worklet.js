'worklet';

import { createParts, createPool, stepPool } from '../engine/sprites.worklet';
import {
  createBrushes,
  createBrushState,
  handleTouchMove,
  handleTouchUp,
} from '../trails/brushes.worklet';
import { createTrail, stepTrail } from '../trails/trail.worklet';
import { createFirefly, startFireflyStroke, stepFirefly, touchFirefly } from './firefly.worklet';
import { spawnLight, stepLight } from './lights.worklet';
import { stepBurst, stepSparkle } from './sparkles.worklet';
import { createStars, stepStar } from './stars.worklet';

export const TRAIL_WIDTH = 36;
export const FIREFLY_TRAIL_WIDTH = 18;

const TILE_COUNT = 48;
const FIREFLY_TILE_COUNT = 11;

function createState(state) {
  return {
    trail: createTrail(state, {
      poolName: 'tiles',
      tileCount: TILE_COUNT,
      strokeWidth: TRAIL_WIDTH,
    }),
    fireflyTrail: createTrail(state, {
      poolName: 'fireflyTiles',
      tileCount: FIREFLY_TILE_COUNT,
      strokeWidth: FIREFLY_TRAIL_WIDTH,
    }),
    ...createBrushState(),
    sprites: {
      stars: createStars(state),
      fireflyTiles: createPool(FIREFLY_TILE_COUNT),
      tiles: createPool(TILE_COUNT),
      brushes: createBrushes(),
      bursts: createPool(6),
      sparkles: createPool(12),
      firefly: [createFirefly()],
      fireflyHalo: createParts(1),
      fireflyWings: createParts(1),
      fireflyBody: createParts(1),
      fireflyEyes: createParts(1),
    },
  };
}

function stepState(state, deltaS) {
  const { sprites } = state;
  stepTrail(state, state.trail, deltaS);
  stepTrail(state, state.fireflyTrail, deltaS);
  stepPool(state, sprites.stars, stepStar, deltaS);
  stepPool(state, sprites.firefly, stepFirefly, deltaS);
  stepPool(state, sprites.brushes, stepLight, deltaS);
  stepPool(state, sprites.bursts, stepBurst, deltaS);
  stepPool(state, sprites.sparkles, stepSparkle, deltaS);
}

function handleTouchDown(state, pointer) {
  spawnLight(state, pointer);
  touchFirefly(state, pointer);
}

export const simulation = {
  createState,
  populateState: startFireflyStroke,
  stepState,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
};
