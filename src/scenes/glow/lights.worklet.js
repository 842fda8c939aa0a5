'worklet';

import { approachTarget, getItemAtRatio, getSpringProgress, lerp } from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { setScale } from '../engine/sprites.worklet';
import {
  assignBrush,
  hasCrossedSpacing,
  requestDragSound,
  stepBrush,
} from '../trails/brushes.worklet';
import { spawnSparkle, spawnBurst } from './sparkles.worklet';

/** By colour index. */
export const SHIMMER_NOTES = ['C5', 'E5', 'G5', 'D5', 'A5', 'A4'];
/** From the top of the screen to the bottom. */
export const TWINKLE_NOTES = ['G6', 'E6', 'D6', 'C6', 'A5', 'G5'];
export const MAX_LIGHT_SIZE = 1.5;

const MOVING_LIGHT_SIZE = 1;
const SPARKLE_SPACING = 48;
const TWINKLE_SPACING = 110;

/** Gives `pointer` a light: the brush that draws its trail. */
export function spawnLight(state, pointer) {
  const light = assignBrush(state, pointer);
  const isReused = light.ageS > 0;
  light.size = isReused ? light.size : MOVING_LIGHT_SIZE;
  spawnBurst(state, pointer);
  requestSound(state, `shimmer${SHIMMER_NOTES[light.colorIndex]}`);
}

/** A light swells and breathes under a resting finger, and shrinks as its trail fades. */
export function stepLight(state, light, deltaS) {
  stepBrush(state, light, deltaS);
  if (hasCrossedSpacing(light, SPARKLE_SPACING / state.motion.particleScale)) {
    spawnSparkle(state, light);
  }
  if (hasCrossedSpacing(light, TWINKLE_SPACING)) {
    requestDragSound(state, `twinkle${getItemAtRatio(TWINKLE_NOTES, light.y / state.height)}`);
  }
  if (light.isHeld) {
    const restingSize = MAX_LIGHT_SIZE + 0.15 * Math.sin(2.4 * light.ageS);
    const targetSize = light.stepLength > 1 ? MOVING_LIGHT_SIZE : restingSize;
    light.size = approachTarget(light.size, targetSize, 2, deltaS);
  }
  const entryScale = lerp(0.3, 1, getSpringProgress(light.ageS));
  setScale(light, light.size * entryScale * lerp(1, 0.2, light.fadeProgress));
  light.opacity = 1 - light.fadeProgress ** 4;
}
