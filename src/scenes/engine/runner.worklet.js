'worklet';

import { clamp } from './math.worklet';
import { getMotion } from './motion.worklet';

const MAX_FRAME_DELTA_S = 0.05;

/** Returns the state of a new scene: the engine's fields and those of `simulation.createState`. */
export function createSceneState(simulation, { width, height, group, reduceMotion, seed }) {
  const state = {
    width,
    height,
    seed,
    motion: getMotion({ group, reduceMotion }),
    timeS: 0,
    unscaledTimeS: 0,
    ambientElapsedS: 0,
    pointers: [],
    soundRequests: [],
  };
  Object.assign(state, simulation.createState(state));
  simulation.populateState?.(state);
  simulation.stepState(state, 0);
  return state;
}

function advanceSpriteAges(state, deltaS) {
  for (const poolName in state.sprites) {
    const pool = state.sprites[poolName];
    for (let index = 0; index < pool.length; index++) {
      pool[index].ageS += deltaS;
    }
  }
}

/** Advances the scene by a frame that took `elapsedMs`. `timeS` and `ageS` obey reduce motion. */
export function advanceScene(simulation, state, elapsedMs) {
  const elapsedS = elapsedMs / 1000;
  const deltaS = clamp(elapsedS, 0, MAX_FRAME_DELTA_S) * state.motion.speedScale;
  state.unscaledTimeS += elapsedS;
  state.timeS += deltaS;
  state.ambientElapsedS += deltaS;
  advanceSpriteAges(state, deltaS);
  if (state.ambientElapsedS >= state.motion.ambientIntervalS) {
    state.ambientElapsedS -= state.motion.ambientIntervalS;
    simulation.spawnAmbient?.(state);
  }
  simulation.stepState(state, deltaS);
}

export function releasePointer(simulation, state, touch) {
  const index = state.pointers.findIndex(pointer => pointer.id === touch.id);
  if (index !== -1) {
    const [pointer] = state.pointers.splice(index, 1);
    simulation.handleTouchUp?.(state, pointer);
  }
}

export function pressPointer(simulation, state, touch) {
  // The system reuses the id of a touch whose end it never reported.
  releasePointer(simulation, state, touch);
  const pointer = { id: touch.id, x: touch.x, y: touch.y };
  state.pointers.push(pointer);
  simulation.handleTouchDown(state, pointer);
}

export function movePointer(simulation, state, touch) {
  const pointer = state.pointers.find(({ id }) => id === touch.id);
  if (pointer) {
    pointer.x = clamp(touch.x, 0, state.width);
    pointer.y = clamp(touch.y, 0, state.height);
    simulation.handleTouchMove?.(state, pointer);
  }
}
