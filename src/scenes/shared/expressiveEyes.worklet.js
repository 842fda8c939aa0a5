'worklet';

import { getBlinkScale, moveValueToward } from '../engine/math.worklet';
import { createParts, createPool } from '../engine/sprites.worklet';

const SMILE_TRANSITION_S = 0.12;
const BLINK_INTERVALS_S = [3.1, 4.3, 3.7, 2.7, 4.7, 3.4];

/** Returns the pools for `count` pairs of eyes that blink, and close in a smile. */
export function createExpressiveEyePools(count) {
  return { openEyes: createParts(count), smilingEyes: createPool(count, { progress: 0 }) };
}

/** The eyes at `index` close, and then arch into a smile. Returns its progress, from 0 to 1. */
export function stepExpressiveEyes({ sprites, timeS }, index, isSmiling, deltaS) {
  const openEyes = sprites.openEyes[index];
  const smilingEyes = sprites.smilingEyes[index];
  const maxStep = deltaS / SMILE_TRANSITION_S;
  const progress = moveValueToward(smilingEyes.progress, isSmiling ? 1 : 0, maxStep);
  const blinkIntervalS = BLINK_INTERVALS_S[index % BLINK_INTERVALS_S.length];
  openEyes.isActive = progress < 0.5;
  openEyes.scaleY = Math.min(getBlinkScale(timeS, blinkIntervalS), 1 - 1.6 * progress);
  smilingEyes.isActive = progress >= 0.5;
  smilingEyes.scaleY = progress;
  smilingEyes.progress = progress;
  return progress;
}
