'worklet';

import { requestSound } from '../engine/soundRequests.worklet';
import { spawnAlongDrag, startDrag } from '../shared/drags.worklet';
import { findRepeatedBloom, getBloomKind, spawnBloom } from './blooms.worklet';
import { startMoonReaction } from './moon.worklet';
import { burstRocketsNear } from './rockets.worklet';
import { spawnGlitter, spawnSpark } from './sparks.worklet';

const DRAG_BLOOM_SPACING = 190;
const GLITTER_INTERVAL_S = 0.04;

function spawnFirework(state, point) {
  const bloom =
    findRepeatedBloom(state, point) ?? spawnBloom(state, { x: point.x, startY: point.y });
  spawnSpark(state, point);
  startMoonReaction(state, point);
  requestSound(state, getBloomKind(bloom.index));
}

export function handleTouchDown(state, pointer) {
  pointer.lastGlitterS = state.timeS;
  startDrag(pointer);
  burstRocketsNear(state, pointer);
  spawnFirework(state, pointer);
}

export function handleTouchMove(state, pointer) {
  spawnAlongDrag(state, pointer, DRAG_BLOOM_SPACING, spawnFirework);
}

/** Emits glitter from each finger that is down. The fingers share one emission rate. */
export function emitPointerGlitter(state) {
  const intervalS = (GLITTER_INTERVAL_S * state.pointers.length) / state.motion.particleScale;
  for (const pointer of state.pointers) {
    if (state.timeS - pointer.lastGlitterS >= intervalS) {
      pointer.lastGlitterS = state.timeS;
      spawnGlitter(state, pointer);
    }
  }
}
