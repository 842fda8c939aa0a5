'worklet';

import { approachTarget, getDistance, movePointToward } from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import {
  createSprite,
  findReleasedSprite,
  hasInactiveSprite,
  spawnSprite,
} from '../engine/sprites.worklet';
import { endStroke, extendStroke, getFadeProgress, startStroke } from './trail.worklet';

export const COLOR_COUNT = 6;

const BRUSHES_PER_COLOR = 2;
const REUSE_DISTANCE = 40;
const FOLLOW_RATE = 48;
const REST_DISTANCE = 0.1;
const MIN_DRAG_SOUND_INTERVAL_S = 0.18;

/** Returns the fields that brushes need in a scene's state, besides `trail` and their pool. */
export function createBrushState() {
  return { nextBrushIndex: 0, nextDragSoundTimeS: 0 };
}

/**
 * Returns the pool for `state.sprites.brushes`. A brush is the sprite that follows a finger, and
 * draws its stroke on `state.trail`.
 */
export function createBrushes() {
  return Array.from({ length: COLOR_COUNT * BRUSHES_PER_COLOR }, (_, index) =>
    createSprite({ isActive: false, index, colorIndex: index % COLOR_COUNT }),
  );
}

/** Activates one of `candidates` at `point`, and starts its stroke. */
export function spawnBrush(state, candidates, { x, y }) {
  const brush = spawnSprite(candidates, {
    x,
    y,
    target: { x, y },
    smoothedTarget: { x, y },
    isHeld: true,
    strokeLength: 0,
    endTimeS: null,
    fadeProgress: 0,
  });
  brush.strokeId = startStroke(state, state.trail, brush, brush.colorIndex);
  return brush;
}

export function releaseBrush(state, brush) {
  brush.isHeld = false;
  brush.endTimeS = state.unscaledTimeS;
  endStroke(state, state.trail, brush.strokeId);
}

function findPointerBrush(state, pointer) {
  return pointer.brushIndex === null ? null : state.sprites.brushes[pointer.brushIndex];
}

export function handleTouchMove(state, pointer) {
  const brush = findPointerBrush(state, pointer);
  if (brush) {
    brush.target = { x: pointer.x, y: pointer.y };
  }
}

export function handleTouchUp(state, pointer) {
  const brush = findPointerBrush(state, pointer);
  if (brush) {
    releaseBrush(state, brush);
    pointer.brushIndex = null;
  }
}

function spawnNextBrush(state, point) {
  const { brushes } = state.sprites;
  const candidates = brushes.map(
    (_, index) => brushes[(state.nextBrushIndex + index) % brushes.length],
  );
  const brush = spawnBrush(state, candidates, point);
  state.nextBrushIndex = brush.index + 1;
  return brush;
}

/** A full pool reuses a brush near `point` at its current age, so fast taps don't flash. */
function reuseNearbyBrush(state, point) {
  const { brushes } = state.sprites;
  const brush = findReleasedSprite(brushes, point, REUSE_DISTANCE);
  if (!brush || hasInactiveSprite(brushes)) {
    return null;
  }
  const { ageS } = brush;
  return Object.assign(spawnBrush(state, [brush], point), { ageS });
}

/** Gives `pointer` a brush. If all are held, the oldest touch loses its own. */
export function assignBrush(state, pointer) {
  const { brushes } = state.sprites;
  if (brushes.every(brush => brush.isHeld)) {
    const oldestPointer = state.pointers.find(({ brushIndex }) => brushIndex !== null);
    handleTouchUp(state, oldestPointer);
  }
  const brush = reuseNearbyBrush(state, pointer) ?? spawnNextBrush(state, pointer);
  pointer.brushIndex = brush.index;
  return brush;
}

/**
 * Moves `brush` toward its finger, extends its stroke, and sets `stepLength` to the distance moved.
 * The brush is active until its stroke has faded.
 */
export function stepBrush(state, brush, deltaS) {
  const { target, smoothedTarget } = brush;
  brush.fadeProgress = getFadeProgress(state, brush.endTimeS);
  brush.isActive = brush.fadeProgress < 1;
  brush.stepLength = 0;
  if (brush.fadeProgress > 0 || getDistance(brush, target) < REST_DISTANCE) {
    return;
  }
  // Easing twice rounds the corners between touch samples that arrive less often than frames.
  const progress = approachTarget(0, 1, FOLLOW_RATE / state.motion.speedScale, deltaS);
  movePointToward(smoothedTarget, target, progress);
  brush.stepLength = getDistance(brush, smoothedTarget) * progress;
  brush.strokeLength += brush.stepLength;
  movePointToward(brush, smoothedTarget, progress);
  extendStroke(state, state.trail, brush.strokeId, brush);
}

/** Requests `soundName` at a limited rate, so that ten fast fingers are no busier than one. */
export function requestDragSound(state, soundName) {
  if (state.unscaledTimeS >= state.nextDragSoundTimeS) {
    state.nextDragSoundTimeS = state.unscaledTimeS + MIN_DRAG_SOUND_INTERVAL_S;
    requestSound(state, soundName);
  }
}

/** Returns whether the last step took the length of the stroke past a multiple of `spacing`. */
export function hasCrossedSpacing({ strokeLength, stepLength }, spacing) {
  return stepLength > 0 && strokeLength >= spacing && strokeLength % spacing < stepLength;
}
