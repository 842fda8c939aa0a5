'worklet';

import { easeInOut, FULL_TURN, lerp } from '../engine/math.worklet';
import { getParticleCount } from '../engine/motion.worklet';
import { getRandom } from '../engine/random.worklet';
import { spawnSprite } from '../engine/sprites.worklet';

const MAX_ROW_COUNT = 7;
const LIFETIME_S = 2.2;
const FADE_DURATION_S = 0.5;
const SPREAD_RATE = 9;
const FALL_ACCELERATION_RATE = 2.5;
const LIFT = 30;

// A pop takes at most a third of the free sprites, so fast pops never recycle visible confetti.
function getRowCount(state) {
  const freeCount = state.sprites.confetti.filter(row => !row.isActive).length;
  return Math.min(Math.floor(freeCount / 3), getParticleCount(state.motion, MAX_ROW_COUNT));
}

/** Throws confetti out of a balloon. Each sprite is a row of pieces along its own x axis. */
export function spawnConfetti(state, { x, y, size }) {
  const rowCount = getRowCount(state);
  const firstAngle = getRandom(state, 0, FULL_TURN);
  for (let index = 0; index < rowCount; index++) {
    const angle = firstAngle + (FULL_TURN * index) / rowCount;
    const distance = size * getRandom(state, 36, 76);
    spawnSprite(state.sprites.confetti, {
      startX: x,
      startY: y,
      spreadX: distance * Math.cos(angle),
      spreadY: distance * Math.sin(angle) - LIFT,
      startRotation: angle + getRandom(state, 0.8, 2.3),
      spinRate: getRandom(state, -0.9, 0.9),
      flipRate: getRandom(state, 4, 8),
      fallSpeed: getRandom(state, 90, 150),
    });
  }
}

export function stepConfetti(_state, row) {
  const { ageS } = row;
  const spread = 1 - Math.exp(-SPREAD_RATE * ageS);
  const fallLagS = (1 - Math.exp(-FALL_ACCELERATION_RATE * ageS)) / FALL_ACCELERATION_RATE;
  const flipAngle = row.flipRate * ageS;
  const sway = Math.sin(flipAngle / 2 + row.startRotation);
  row.x = row.startX + spread * (row.spreadX + 12 * sway);
  row.y = row.startY + spread * row.spreadY + row.fallSpeed * (ageS - fallLagS);
  row.rotation = row.startRotation + row.spinRate * ageS + 0.14 * sway;
  row.scaleX = lerp(0.5, 1, spread);
  // Scaling across the row turns every piece over in place, without moving the pieces together.
  row.scaleY = row.scaleX * Math.cos(flipAngle);
  row.opacity = easeInOut((LIFETIME_S - ageS) / FADE_DURATION_S);
  row.isActive = ageS < LIFETIME_S;
}
