'worklet';

import { approachTarget, easeInOut, getSpringProgress } from '../engine/math.worklet';
import { findReleasedSprite, setScale, spawnSprite } from '../engine/sprites.worklet';

const FADE_DURATION_S = 1.5;
const RECOVERY_DURATION_S = 0.3;
const REUSE_DISTANCE = 40;

export function moveLight(state, pointer) {
  const light = state.sprites.lights[pointer.lightIndex];
  light.targetX = pointer.x;
  light.targetY = pointer.y;
}

/**
 * Gives `pointer` a light, whose `strength`, from 0 to 1, attracts orbs. A nearby fading light is
 * reused, so that fast taps don't flash.
 */
export function assignLight(state, pointer) {
  const { lights } = state.sprites;
  const light =
    findReleasedSprite(lights, pointer, REUSE_DISTANCE) ??
    spawnSprite(lights, { x: pointer.x, y: pointer.y, fade: 0 });
  light.isHeld = true;
  // A tap can end before the light has recovered.
  light.recoveryEndS = state.timeS + RECOVERY_DURATION_S;
  pointer.lightIndex = lights.indexOf(light);
  moveLight(state, pointer);
}

export function releaseLight(state, pointer) {
  state.sprites.lights[pointer.lightIndex].isHeld = false;
}

export function stepLight(state, light, deltaS) {
  if (light.isHeld || state.timeS < light.recoveryEndS) {
    light.fade = Math.max(light.fade - deltaS / RECOVERY_DURATION_S, 0);
  } else {
    light.fade += deltaS / FADE_DURATION_S;
  }
  light.strength = 1 - easeInOut(light.fade);
  light.x = approachTarget(light.x, light.targetX, 22, deltaS);
  light.y = approachTarget(light.y, light.targetY, 22, deltaS);
  const breath = 1 + 0.06 * Math.sin(3 * light.ageS);
  setScale(light, getSpringProgress(light.ageS) * breath * light.strength);
  light.isActive = light.fade < 1;
}
