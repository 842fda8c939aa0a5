'worklet';

import {
  approachTarget,
  clamp,
  easeInOut,
  getBlinkScale,
  getDampedOscillation,
  getDistance,
  getSpringProgress,
  lerp,
} from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { setSquashedScale } from '../engine/sprites.worklet';
import { hasCrossedSpacing, requestDragSound, stepBrush } from '../trails/brushes.worklet';

export const SMEAR_NOTES = ['G4', 'A4', 'C5'];
export const MAX_BLOB_SIZE = 1.5;

const DRAG_THRESHOLD = 26;
const DRAGGED_BLOB_SIZE = 0.95;
const RETRACTED_SPREAD = 0.4;
const SMEAR_SPACING = 170;

/**
 * Makes a new `brush` a blob of paint: a round head with a face, over a splat. The splat and the
 * eyes have the brush's index in their own pools.
 */
export function initializeBlob(state, brush, size) {
  const restRotation = getRandom(state, -0.25, 0.25);
  Object.assign(brush, {
    startPoint: { x: brush.x, y: brush.y },
    isDragged: false,
    size,
    spread: 1,
    rotation: restRotation,
    restRotation,
  });
  state.sprites.splats[brush.index].rotation = getRandom(state, -0.6, 0.6);
}

/** Holding spreads the splat. Dragging retracts it under the head, which leads the stroke. */
function stepShape(brush, deltaS) {
  brush.isDragged = brush.isDragged || getDistance(brush, brush.startPoint) > DRAG_THRESHOLD;
  if (brush.isDragged) {
    brush.size = Math.max(brush.size - 1.5 * deltaS, DRAGGED_BLOB_SIZE);
    brush.spread = Math.max(brush.spread - 4 * deltaS, 0);
  } else if (brush.isHeld) {
    brush.size = approachTarget(brush.size, MAX_BLOB_SIZE, 1, deltaS);
  }
  if (brush.isHeld || brush.stepLength > 0) {
    const lean = clamp((brush.target.x - brush.x) / 24, -0.5, 0.5);
    brush.rotation = approachTarget(brush.rotation, brush.restRotation + lean, 10, deltaS);
  }
}

export function stepBlob(state, brush, deltaS) {
  stepBrush(state, brush, deltaS);
  stepShape(brush, deltaS);
  if (brush.isDragged && hasCrossedSpacing(brush, SMEAR_SPACING)) {
    const noteIndex = Math.floor(brush.strokeLength / SMEAR_SPACING) % SMEAR_NOTES.length;
    requestDragSound(state, `smear${SMEAR_NOTES[noteIndex]}`);
  }

  const releasedS = brush.isHeld
    ? 0
    : (state.unscaledTimeS - brush.endTimeS) * state.motion.speedScale;
  const squash =
    0.16 * getDampedOscillation(brush.ageS) - 0.14 * getDampedOscillation(1.5 * releasedS);
  // A blob shrinks away, because a translucent one would show the stroke beneath it.
  const exitScale = 1 - easeInOut((brush.fadeProgress - 0.45) / 0.5);
  const scale = brush.size * lerp(0.3, 1, getSpringProgress(1.3 * brush.ageS)) * exitScale;
  setSquashedScale(brush, scale, squash);

  const splat = state.sprites.splats[brush.index];
  splat.isActive = brush.isActive && brush.spread > 0;
  splat.x = brush.x;
  splat.y = brush.y;
  setSquashedScale(splat, scale * lerp(RETRACTED_SPREAD, 1, brush.spread), squash);

  state.sprites.eyes[brush.index].scaleY = getBlinkScale(brush.ageS + 0.9, 2 + 0.06 * brush.index);
}
