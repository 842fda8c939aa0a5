'worklet';

import { approachTarget, getDistance } from '../engine/math.worklet';
import { createSprite, setScale } from '../engine/sprites.worklet';
import { getScenePoint } from '../shared/layout.worklet';

const TOUCH_RADIUS = 130;
const TOUCH_SPIN_RATE = 9;
const SPIN_DECAY_RATE = 2;
const FLOWERS = [
  { relativeX: 0.3, elevation: 76, size: 0.62 },
  { relativeX: 0.8, elevation: 54, size: 0.85 },
  { relativeX: 0.55, elevation: 32, size: 0.52 },
];
const STARS = [
  { relativeX: 0.83, relativeY: 0.16, size: 1 },
  { relativeX: 0.1, relativeY: 0.08, size: 0.6 },
  { relativeX: 0.62, relativeY: 0.67, size: 0.75 },
];

function createOrnament({ x, y }, size) {
  return createSprite({ x, y, size, scaleX: size, scaleY: size, spinRate: 0 });
}

export function createFlowers({ width, height }) {
  return FLOWERS.map(({ relativeX, elevation, size }) =>
    createOrnament({ x: relativeX * width, y: height - elevation }, size),
  );
}

export function createStars(state) {
  return STARS.map(star => createOrnament(getScenePoint(state, star), star.size));
}

/** Spins the flowers and stars within TOUCH_RADIUS of `point`. */
export function spinOrnamentsNear(state, point) {
  for (const ornament of state.sprites.flowers.concat(state.sprites.stars)) {
    if (getDistance(ornament, point) <= TOUCH_RADIUS) {
      ornament.spinRate = TOUCH_SPIN_RATE;
    }
  }
}

export function stepOrnament(state, ornament, deltaS) {
  const swayRate = 0.3 * Math.cos(1.1 * state.timeS + ornament.x);
  const targetScale = ornament.size * (1 + (0.6 * ornament.spinRate) / TOUCH_SPIN_RATE);
  ornament.spinRate = approachTarget(ornament.spinRate, 0, SPIN_DECAY_RATE, deltaS);
  ornament.rotation += (ornament.spinRate + swayRate) * deltaS;
  setScale(ornament, approachTarget(ornament.scaleX, targetScale, 14, deltaS));
}
