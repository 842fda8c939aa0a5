'worklet';

import { clamp } from '../engine/math.worklet';
import { createSprite } from '../engine/sprites.worklet';
import { createSpring, stepSpring } from './springs.worklet';

const GAZE_DURATION_S = 1.6;
const GAZE_SPRING = { frequencyHz: 1.8, dampingRatio: 0.8 };
/** The distance at which a face turns fully toward the gaze target. */
const FULL_GAZE_DISTANCE = 120;

/** Returns `count` sprites of faces that turn toward the latest touch. */
export function createGazingFaces(count) {
  return Array.from({ length: count }, () =>
    createSprite({ gazeX: createSpring(0, GAZE_SPRING), gazeY: createSpring(0, GAZE_SPRING) }),
  );
}

/** Returns the initial value of `state.gazeTarget`. */
export function createGazeTarget() {
  return { x: 0, y: 0, endS: 0 };
}

export function setGazeTarget(state, { x, y }) {
  state.gazeTarget = { x, y, endS: state.timeS + GAZE_DURATION_S };
}

/** Turns `face`, which is at `position`. Its `gazeX` and `gazeY` springs range from -1 to 1. */
export function stepGaze(state, face, position, deltaS) {
  const { x, y, endS } = state.gazeTarget;
  const gain = state.timeS < endS ? 1 / FULL_GAZE_DISTANCE : 0;
  stepSpring(face.gazeX, clamp(gain * (x - position.x), -1, 1), deltaS);
  stepSpring(face.gazeY, clamp(gain * (y - position.y), -1, 1), deltaS);
}
