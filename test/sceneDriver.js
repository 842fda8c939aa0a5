import { getPose } from '../src/scenes/engine/poses.worklet';
import { getRandom, getRandomIndex } from '../src/scenes/engine/random.worklet';
import {
  advanceScene,
  createSceneState,
  movePointer,
  pressPointer,
  releasePointer,
} from '../src/scenes/engine/runner.worklet';
import { takeSoundRequests } from '../src/scenes/engine/soundRequests.worklet';

export const FRAME_MS = 1000 / 60;

const FINGER_COUNT = 10;
const DEFAULT_OPTIONS = { width: 390, height: 844, group: 'calm', reduceMotion: false, seed: 1 };

function createDriver(simulation, state) {
  const driver = {
    state,
    press: touch => pressPointer(simulation, state, { id: 0, ...touch }),
    move: touch => movePointer(simulation, state, { id: 0, ...touch }),
    release: (id = 0) => releasePointer(simulation, state, { id }),
    tap({ x, y }) {
      driver.press({ x, y });
      driver.release();
    },
    advance(durationMs, frameMs = FRAME_MS) {
      const frameCount = Math.round(durationMs / frameMs);
      for (let frame = 0; frame < frameCount; frame++) {
        advanceScene(simulation, state, frameMs);
      }
    },
    /** Advances by `intervalMs`, `count` times, and returns `getValue(sprites)` after each. */
    sample(count, getValue, { intervalMs = FRAME_MS, frameMs } = {}) {
      return Array.from({ length: count }, () => {
        driver.advance(intervalMs, frameMs);
        return getValue(state.sprites);
      });
    },
    takeSounds: () => takeSoundRequests(state),
    getActiveSprites: poolName => state.sprites[poolName].filter(sprite => sprite.isActive),
    /** Returns what the view draws: a pose, or null, for every sprite. */
    getPoses: () => Object.values(state.sprites).flat().map(getPose),
    clone: () => createDriver(simulation, JSON.parse(JSON.stringify(state))),
  };
  return driver;
}

/** Runs `simulation` through the engine without a view. */
export function createSceneDriver(simulation, options) {
  return createDriver(simulation, createSceneState(simulation, { ...DEFAULT_OPTIONS, ...options }));
}

/** Like `createSceneDriver`, but the scene spawns nothing initially or ambiently. */
export function createEmptySceneDriver(simulation, options) {
  return createSceneDriver({ ...simulation, populateState: null, spawnAmbient: null }, options);
}

/** Presses, moves or releases one of ten fingers. `random` is `{ seed }`, and advances. */
export function sendRandomTouch(driver, random) {
  const { width, height, pointers } = driver.state;
  const id = getRandomIndex(random, FINGER_COUNT);
  const pointer = pointers.find(candidate => candidate.id === id);
  if (!pointer) {
    driver.press({ id, x: getRandom(random, 0, width), y: getRandom(random, 0, height) });
  } else if (getRandom(random, 0, 1) < 0.25) {
    driver.release(id);
  } else {
    driver.move({
      id,
      x: pointer.x + getRandom(random, -80, 80),
      y: pointer.y + getRandom(random, -80, 80),
    });
  }
}
