'worklet';

import { spawnAlongDrag, startDrag } from '../shared/drags.worklet';
import { spawnFloater } from '../shared/floaters.worklet';
import { isOnFriend } from './stage.worklet';
import { isOnSun, touchSun } from './sun.worklet';
import { touchFriend } from './turns.worklet';

/** The colours of the pool `puffs` repeat with this period. */
export const PUFF_COLOR_COUNT = 5;

/** Further taps get the smaller stars, so that ten fast fingers flash no large area. */
const MAX_PUFF_COUNT = 4;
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
  const isOnCharacter = isOnSun(state, pointer) || isOnFriend(state, pointer);
  const puffCount = state.sprites.puffs.filter(puff => puff.isActive).length;
  if (isOnCharacter || puffCount >= MAX_PUFF_COUNT) {
    spawnStar(state, pointer);
  } else {
    spawnPuff(state, pointer);
  }
}

export function handleTouchMove(state, pointer) {
  spawnAlongDrag(state, pointer, STAR_SPACING, spawnStar);
}
