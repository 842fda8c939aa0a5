'worklet';

import { spawnAlongDrag, startDrag } from '../shared/drags.worklet';
import { spawnFloater } from '../shared/floaters.worklet';
import { isOnFriend } from './stage.worklet';
import { isOnSun, touchSun } from './sun.worklet';
import { touchFriend } from './turns.worklet';

/** The colours of the pool `puffs` repeat with this period. */
export const PUFF_COLOR_COUNT = 5;

const STAR_SPACING = 48;

function spawnPuff(state, point) {
  const puffsOfColor = state.sprites.puffs.filter(
    (_, index) => index % PUFF_COLOR_COUNT === state.puffColorIndex,
  );
  spawnFloater(state, puffsOfColor, point);
  state.puffColorIndex = (state.puffColorIndex + 1) % PUFF_COLOR_COUNT;
}

function spawnStar(state, point) {
  spawnFloater(state, state.sprites.stars, point);
}

export function handleTouchDown(state, pointer) {
  startDrag(pointer);
  touchFriend(state);
  if (isOnSun(state, pointer)) {
    touchSun(state);
  }
  // A puff would cover a character's face.
  if (isOnSun(state, pointer) || isOnFriend(state, pointer)) {
    spawnStar(state, pointer);
  } else {
    spawnPuff(state, pointer);
  }
}

export function handleTouchMove(state, pointer) {
  spawnAlongDrag(state, pointer, STAR_SPACING, spawnStar);
}
