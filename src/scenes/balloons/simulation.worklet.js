'worklet';

import { lerp } from '../engine/math.worklet';
import { selectParticles } from '../engine/motion.worklet';
import { getRandom } from '../engine/random.worklet';
import { createPool, stepPool } from '../engine/sprites.worklet';
import { createClouds, stepCloud } from '../shared/clouds.worklet';
import { createIndexedPool } from '../shared/indexedPool.worklet';
import { getScenePoint } from '../shared/layout.worklet';
import { createReactiveFacePools, stepReactiveFace } from '../shared/reactiveFace.worklet';
import {
  BALLOON_ART_RADIUS,
  getIntactBalloons,
  spawnBalloon,
  stepBalloon,
} from './balloons.worklet';
import { stepConfetti } from './confetti.worklet';
import { separateBalloons } from './forces.worklet';
import { stepStrings } from './strings.worklet';
import { handleTouchDown, handleTouchMove, handleTouchUp } from './touches.worklet';

const BALLOON_POOL_SIZE = 13;
const MAX_AMBIENT_COUNT = 7;
const AMBIENT_ENTRY_SPEED = 330;
const INFLATED_AGE_S = 2;
const GOLDEN_RATIO = 1.618;
const INITIAL_BALLOONS = [
  { relativeX: 0.29, relativeY: 0.33, size: 1.45 },
  { relativeX: 0.74, relativeY: 0.56, size: 1.3 },
  { relativeX: 0.27, relativeY: 0.7, size: 1.15 },
  { relativeX: 0.76, relativeY: 0.22, size: 1.05 },
];
export const CLOUDS = [
  { relativeX: 0.78, relativeY: 0.1, scale: 0.72, opacity: 0.9, speed: 4 },
  { relativeX: 0.08, relativeY: 0.5, scale: 0.68, opacity: 0.85, speed: 6 },
  { relativeX: 0.6, relativeY: 0.74, scale: 0.42, opacity: 0.8, speed: 2.5 },
];

function createState(state) {
  return {
    ambientSpawnCount: 0,
    sprites: {
      clouds: createClouds(state, CLOUDS),
      strings: createPool(BALLOON_POOL_SIZE),
      balloons: createIndexedPool(BALLOON_POOL_SIZE),
      ...createReactiveFacePools(BALLOON_POOL_SIZE),
      confetti: createPool(22),
    },
  };
}

function populateState(state) {
  for (const layout of selectParticles(state.motion, INITIAL_BALLOONS)) {
    const { x, y } = getScenePoint(state, layout);
    spawnBalloon(state, { x, y, size: layout.size, ageS: INFLATED_AGE_S });
  }
}

/** Releases a balloon below the screen, unless the sky is crowded. */
function spawnAmbient(state) {
  if (getIntactBalloons(state).filter(balloon => balloon.y > 0).length >= MAX_AMBIENT_COUNT) {
    return;
  }
  state.ambientSpawnCount += 1;
  const size = getRandom(state, 1.05, 1.45);
  const margin = 1.3 * BALLOON_ART_RADIUS * size;
  // Multiples of the golden ratio put each balloon far from the previous few.
  const relativeX = (state.ambientSpawnCount * GOLDEN_RATIO) % 1;
  spawnBalloon(state, {
    x: lerp(margin, state.width - margin, relativeX),
    y: state.height + margin,
    velocityY: -AMBIENT_ENTRY_SPEED,
    size,
    ageS: INFLATED_AGE_S,
  });
}

function stepState(state, deltaS) {
  const { sprites } = state;
  separateBalloons(state, deltaS);
  stepPool(state, sprites.clouds, stepCloud, deltaS);
  stepPool(state, sprites.balloons, stepBalloon, deltaS);
  stepPool(state, sprites.balloons, stepReactiveFace, deltaS);
  stepStrings(state, deltaS);
  stepPool(state, sprites.confetti, stepConfetti, deltaS);
}

export const simulation = {
  createState,
  populateState,
  stepState,
  spawnAmbient,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
};
