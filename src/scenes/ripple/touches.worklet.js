'worklet';

import { clamp } from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { spawnAlongDrag, startDrag } from '../shared/drags.worklet';
import { spawnSplash } from './drops.worklet';
import { attractFish, findFishAt, touchFish } from './fish.worklet';
import { findPadAt, pushPads, touchPad } from './pads.worklet';
import { spawnWakeRing } from './rings.worklet';

/** From the top of the screen to its bottom. */
export const DROP_NOTES = ['C6', 'A5', 'G5', 'E5', 'D5'];
export const DRIP_NOTES = ['G6', 'E6', 'D6', 'C6'];

const WAKE_SPACING = 46;
const WAKE_PUSH_STRENGTH = 0.25;
const PULSE_INTERVAL_S = 0.8;
const MIN_DRIP_INTERVAL_S = 0.18;

function requestNote(state, namePrefix, notes, point) {
  const index = clamp(Math.floor((notes.length * point.y) / state.height), 0, notes.length - 1);
  requestSound(state, namePrefix + notes[index]);
  state.nextDripS = state.timeS + MIN_DRIP_INTERVAL_S;
}

function spawnWake(state, point) {
  spawnWakeRing(state, point);
  pushPads(state, point, WAKE_PUSH_STRENGTH);
  if (state.timeS >= state.nextDripS) {
    requestNote(state, 'drip', DRIP_NOTES, point);
  }
}

export function handleTouchDown(state, pointer) {
  startDrag(pointer);
  pointer.nextPulseS = state.timeS + PULSE_INTERVAL_S;
  spawnSplash(state, pointer);
  // A tap can end before the next step.
  attractFish(state);

  const pad = findPadAt(state, pointer);
  const fish = findFishAt(state, pointer);
  if (pad) {
    touchPad(state, pad);
    requestSound(state, 'pad');
  } else if (fish) {
    touchFish(state, fish);
    requestSound(state, 'fish');
  } else {
    requestNote(state, 'drop', DROP_NOTES, pointer);
  }
}

/** Keeps rings spreading from fingers that stay down. */
export function pulseHeldTouches(state) {
  for (const pointer of state.pointers) {
    if (state.timeS >= pointer.nextPulseS) {
      pointer.nextPulseS += PULSE_INTERVAL_S;
      spawnWakeRing(state, pointer);
    }
  }
}

export function handleTouchMove(state, pointer) {
  spawnAlongDrag(state, pointer, WAKE_SPACING, spawnWake);
}
