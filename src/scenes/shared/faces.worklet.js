'worklet';

import { clamp, getBlinkScale } from '../engine/math.worklet';
import { createParts, createSprite } from '../engine/sprites.worklet';
import { createSpring, stepSpring } from './springs.worklet';

const GAZE_DURATION_S = 1.6;
const GAZE_SPRING = { frequencyHz: 1.8, dampingRatio: 0.8 };
/** The distance at which a face turns fully toward the gaze target. */
const FULL_GAZE_DISTANCE = 120;
const JOY_TRANSITION_S = 0.12;
const BLINK_INTERVALS_S = [3.1, 4.3, 3.7, 2.7, 4.7, 3.4];

/** Returns the pools of `count` faces, whose eyes blink, follow touches and close in a smile. */
export function createFacePools(count) {
  return {
    faces: Array.from({ length: count }, () =>
      createSprite({
        joy: 0,
        gazeX: createSpring(0, GAZE_SPRING),
        gazeY: createSpring(0, GAZE_SPRING),
      }),
    ),
    openEyes: createParts(count),
    smilingEyes: createParts(count),
  };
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

/** Moves the `joy` of face `index` between 0 and 1: its eyes close, and then arch into a smile. */
export function stepEyes(state, index, isJoyful, deltaS) {
  const { faces, openEyes, smilingEyes } = state.sprites;
  const joy = clamp(faces[index].joy + (isJoyful ? deltaS : -deltaS) / JOY_TRANSITION_S, 0, 1);
  const blinkIntervalS = BLINK_INTERVALS_S[index % BLINK_INTERVALS_S.length];
  faces[index].joy = joy;
  openEyes[index].isActive = joy < 0.5;
  openEyes[index].scaleY = Math.min(getBlinkScale(state.timeS, blinkIntervalS), 1 - 1.6 * joy);
  smilingEyes[index].isActive = joy >= 0.5;
  smilingEyes[index].scaleY = joy;
}
