'worklet';

import { spawnFloater } from '../shared/floaters.worklet';
import { setGazeTarget } from '../shared/gaze.worklet';
import { strikeKey } from './keys.worklet';
import { getKeyboardPosition } from './layout.worklet';

/** The distance from a key's middle, in keys, that leaves it. The excess over 0.5 is hysteresis. */
const EXIT_DISTANCE = 0.56;

function pressKey(state, pointer, keyIndex) {
  const key = state.sprites.keys[keyIndex];
  pointer.keyIndex = keyIndex;
  key.pointerCount += 1;
  strikeKey(state, key);
  spawnFloater(state, state.sprites.notes, pointer);
}

export function handleTouchDown(state, pointer) {
  setGazeTarget(state, pointer);
  pressKey(state, pointer, Math.round(getKeyboardPosition(state, pointer)));
}

export function handleTouchUp(state, pointer) {
  state.sprites.keys[pointer.keyIndex].pointerCount -= 1;
}

/** A fast slide can cross several keys between two touch events. */
function strikeKeysBetween(state, firstIndex, secondIndex) {
  state.sprites.keys
    .slice(Math.min(firstIndex, secondIndex) + 1, Math.max(firstIndex, secondIndex))
    .forEach(key => strikeKey(state, key));
}

export function handleTouchMove(state, pointer) {
  setGazeTarget(state, pointer);
  const position = getKeyboardPosition(state, pointer);
  if (Math.abs(position - pointer.keyIndex) > EXIT_DISTANCE) {
    const keyIndex = Math.round(position);
    handleTouchUp(state, pointer);
    strikeKeysBetween(state, pointer.keyIndex, keyIndex);
    pressKey(state, pointer, keyIndex);
  }
}
