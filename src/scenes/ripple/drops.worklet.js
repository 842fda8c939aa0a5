'worklet';

import { easeInOut, easeOut, lerp } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { setScale, setSquashedScale, spawnSprite } from '../engine/sprites.worklet';
import { pushPads } from './pads.worklet';
import { spawnRipple } from './rings.worklet';

const AMBIENT_TICKS_PER_RAINDROP = 2;
const FALL_DISTANCE = 170;
const FALL_DURATION_S = 0.9;
const SPLASH_DURATION_S = 0.5;

/** Starts all that a drop at `point` causes: a splash, a ripple and a push on nearby pads. */
export function spawnSplash(state, point) {
  spawnSprite(state.sprites.splashes, { x: point.x, y: point.y, rotation: getRandom(state, 0, 1) });
  spawnRipple(state, point);
  pushPads(state, point, 1);
}

export function stepSplash(_state, splash) {
  const progress = splash.ageS / SPLASH_DURATION_S;
  setScale(splash, lerp(0.6, 1.4, easeOut(progress)));
  splash.opacity = easeInOut(2 * (1 - progress));
  splash.isActive = progress < 1;
}

export function trySpawnRaindrop(state) {
  state.ambientTickCount += 1;
  if (state.ambientTickCount % AMBIENT_TICKS_PER_RAINDROP === 0) {
    spawnSprite(state.sprites.raindrops, {
      x: getRandom(state, 0.25, 0.75) * state.width,
      landingY: getRandom(state, 0.28, 0.72) * state.height,
    });
  }
}

export function stepRaindrop(state, raindrop) {
  const progress = Math.min(raindrop.ageS / FALL_DURATION_S, 1);
  raindrop.y = raindrop.landingY - FALL_DISTANCE * (1 - progress ** 2);
  setSquashedScale(raindrop, easeOut(3 * progress) * lerp(1, 0.6, progress), -0.2 * progress);
  if (progress === 1) {
    raindrop.isActive = false;
    spawnSplash(state, raindrop);
  }
}
