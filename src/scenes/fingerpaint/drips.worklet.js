'worklet';

import {
  clamp,
  easeInOut,
  easeOut,
  getDampedOscillation,
  getDistance,
  lerp,
} from '../engine/math.worklet';
import { getRandom, getRandomIndex } from '../engine/random.worklet';
import { activateSprite, createSprite, setSquashedScale } from '../engine/sprites.worklet';
import { COLOR_COUNT, releaseBrush, spawnBrush } from '../trails/brushes.worklet';
import { initializeBlob } from './blobs.worklet';

/** How far each colour's drip hangs from the top edge. */
export const DRIP_LENGTHS = [80, 102, 72, 94, 76, 104];

const SETTLED_AGE_S = 3;
const DROP_START_INSET = 16;
const GRAVITY = 620;
const EDGE_MARGIN = 56;
const MIN_BLOB_DISTANCE = 96;
const OFFSCREEN_MARGIN = 60;

export function createDrips({ width }) {
  return DRIP_LENGTHS.map((_, index) =>
    createSprite({ index, x: ((index + 0.5) * width) / COLOR_COUNT, ageS: SETTLED_AGE_S }),
  );
}

/** `ageS` counts from the drip's last bounce. */
export function stepDrip(state, drip) {
  const sway = 0.07 * Math.sin(0.9 * state.timeS + 2.2 * drip.index);
  drip.scaleY = 1 + sway + 0.24 * getDampedOscillation(0.7 * drip.ageS);
}

/** Each drip has one drop, so this does nothing while that drop is falling. */
function releaseDrop(state, drip) {
  const drop = state.sprites.drops[drip.index];
  if (drop.isActive) {
    return;
  }
  drip.ageS = 0;
  activateSprite(drop, {
    colorIndex: drip.index,
    startX: drip.x,
    landingX: clamp(drip.x, EDGE_MARGIN, state.width - EDGE_MARGIN),
    startY: DRIP_LENGTHS[drip.index] * drip.scaleY - DROP_START_INSET,
    landingY: state.height * getRandom(state, 0.3, 0.85),
  });
}

/** Releases a drop from a drip that is neither the last one nor next to it. */
export function releaseAmbientDrop(state) {
  state.dripIndex = (state.dripIndex + 2 + getRandomIndex(state, COLOR_COUNT - 3)) % COLOR_COUNT;
  releaseDrop(state, state.sprites.drips[state.dripIndex]);
}

export function touchDrips(state, { x, y }) {
  const drip = state.sprites.drips[Math.floor((x / state.width) * COLOR_COUNT)];
  if (drip && y < DRIP_LENGTHS[drip.index] + DROP_START_INSET) {
    releaseDrop(state, drip);
  }
}

/** Makes a splat and returns its brush, or null if `colorIndex` has none free or a blob is near. */
export function trySpawnSplat(state, point, colorIndex) {
  const { brushes } = state.sprites;
  const freeBrushes = brushes.filter(brush => !brush.isActive && brush.colorIndex === colorIndex);
  const isNearBlob = brushes.some(
    brush => brush.isActive && getDistance(brush, point) < MIN_BLOB_DISTANCE,
  );
  if (freeBrushes.length === 0 || isNearBlob) {
    return null;
  }
  const brush = spawnBrush(state, freeBrushes, point);
  initializeBlob(state, brush, getRandom(state, 0.75, 0.9));
  releaseBrush(state, brush);
  return brush;
}

/** A drop falls on until it can land, so it never covers or replaces a finger's blob. */
export function stepDrop(state, drop) {
  drop.x = lerp(drop.startX, drop.landingX, easeInOut(drop.ageS - 0.15));
  drop.y = drop.startY + 40 * drop.ageS + 0.5 * GRAVITY * drop.ageS * drop.ageS;
  setSquashedScale(drop, lerp(0.55, 1, easeOut(drop.ageS / 0.8)), -0.12 * drop.ageS);
  const canLand = drop.y >= drop.landingY && drop.y < state.height - EDGE_MARGIN;
  const hasLanded = canLand && trySpawnSplat(state, drop, drop.colorIndex) !== null;
  drop.isActive = !hasLanded && drop.y < state.height + OFFSCREEN_MARGIN;
}
