'worklet';

import { getBlinkScale, getDistance, moveValueToward } from '../engine/math.worklet';
import { createSprite } from '../engine/sprites.worklet';

const REACTION_DURATION_S = 0.7;
const GAZE_OFFSET = 3;
const FULL_GAZE_DISTANCE = 60;
const GAZE_SPEED = 30;
const MOUTH_OPEN_DURATION_S = 0.11;

/** Returns the pools `eyes` and `mouths` for `count` characters, each of which has an `index`. */
export function createReactiveFacePools(count) {
  return {
    eyes: Array.from({ length: count }, () => createSprite({ gazeX: 0, gazeY: 0 })),
    mouths: Array.from({ length: count }, () =>
      createSprite({ opacity: 0, scaleY: 0, closeAtS: 0 }),
    ),
  };
}

/** Makes `character` look toward `point` and open its mouth for REACTION_DURATION_S. */
export function startReaction(state, character, point) {
  const eyes = state.sprites.eyes[character.index];
  const gazeRatio = GAZE_OFFSET / Math.max(getDistance(character, point), FULL_GAZE_DISTANCE);
  eyes.gazeX = (point.x - character.x) * gazeRatio;
  eyes.gazeY = (point.y - character.y) * gazeRatio;
  state.sprites.mouths[character.index].closeAtS = state.timeS + REACTION_DURATION_S;
}

// Linear steps reach their targets exactly, so a face at rest costs no native update.
export function stepReactiveFace(state, { index }, deltaS) {
  const eyes = state.sprites.eyes[index];
  const mouth = state.sprites.mouths[index];
  const reaction = state.timeS < mouth.closeAtS ? 1 : 0;
  eyes.x = moveValueToward(eyes.x, reaction * eyes.gazeX, GAZE_SPEED * deltaS);
  eyes.y = moveValueToward(eyes.y, reaction * eyes.gazeY, GAZE_SPEED * deltaS);
  eyes.scaleY = getBlinkScale(state.timeS + 0.9 * index, 3.4 + 0.17 * index);
  mouth.scaleY = moveValueToward(mouth.scaleY, reaction, deltaS / MOUTH_OPEN_DURATION_S);
  mouth.opacity = Math.min(3 * mouth.scaleY, 1);
}
