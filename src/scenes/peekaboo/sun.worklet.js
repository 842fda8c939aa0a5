'worklet';

import { getBlinkScale, getDistance } from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { createSprite, setScale, setSquashedScale } from '../engine/sprites.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';

const TOUCH_RADIUS = 72;
const SPIN_DURATION_S = 0.8;

export function createSun({ width, height }) {
  return createSprite({
    x: 0.93 * width - 50,
    y: 0.135 * height,
    spinEndS: 0,
    spin: createSpring(0, { frequencyHz: 1.6, dampingRatio: 0.4 }),
  });
}

export function isOnSun(state, point) {
  return getDistance(state.sprites.sun[0], point) <= TOUCH_RADIUS;
}

export function touchSun(state) {
  state.sprites.sun[0].spinEndS = state.timeS + SPIN_DURATION_S;
  requestSound(state, 'sun');
}

export function stepSun({ sprites, timeS }, sun, deltaS) {
  const spin = stepSpring(sun.spin, timeS < sun.spinEndS ? 1 : 0, deltaS);
  sun.rotation = -0.2 * spin;
  setSquashedScale(sun, 1 + 0.14 * spin, 0.01 * sun.spin.velocity);
  sprites.sunRays[0].rotation += (0.12 + 1.2 * spin) * deltaS;
  setScale(sprites.sunRays[0], 1 + 0.1 * spin);
  sprites.sunEyes[0].scaleY = getBlinkScale(timeS, 4.3);
}
