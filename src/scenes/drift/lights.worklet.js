'worklet';

import { approachTarget, easeInOut, getSpringProgress } from '../engine/math.worklet';
import { setScale, spawnSprite } from '../engine/sprites.worklet';

const FADE_DURATION_S = 1.5;

/** Spawns the light that stays under `pointer`. Its `strength`, from 0 to 1, attracts orbs. */
export function spawnLight(state, pointer) {
  const { lights } = state.sprites;
  const { x, y } = pointer;
  const light = spawnSprite(lights, { x, y, targetX: x, targetY: y, isHeld: true, fade: 0 });
  pointer.lightIndex = lights.indexOf(light);
}

export function moveLight(state, pointer) {
  const light = state.sprites.lights[pointer.lightIndex];
  light.targetX = pointer.x;
  light.targetY = pointer.y;
}

export function releaseLight(state, pointer) {
  state.sprites.lights[pointer.lightIndex].isHeld = false;
}

export function stepLight(_state, light, deltaS) {
  if (!light.isHeld) {
    light.fade += deltaS / FADE_DURATION_S;
  }
  light.strength = 1 - easeInOut(light.fade);
  light.x = approachTarget(light.x, light.targetX, 22, deltaS);
  light.y = approachTarget(light.y, light.targetY, 22, deltaS);
  const breath = 1 + 0.06 * Math.sin(3 * light.ageS);
  setScale(light, getSpringProgress(light.ageS) * breath * light.strength);
  light.isActive = light.fade < 1;
}
