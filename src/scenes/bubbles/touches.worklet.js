'worklet';

import { getDistance, getItemAtRatio } from '../engine/math.worklet';
import { getRandom, getRandomItem } from '../engine/random.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { spawnAlongDrag, startDrag, traverseDrag } from '../shared/drags.worklet';
import {
  findBubbleAt,
  findLargeBubbleById,
  MAX_BUBBLE_RADIUS,
  spawnBubble,
} from './bubbles.worklet';
import { spawnBurst } from './bursts.worklet';
import { findToyInBubble, releaseToy } from './toys.worklet';
import { isOnWhale, touchWhale } from './whale.worklet';

/** From the smallest bubble to the largest. */
export const POP_NOTES = ['E6', 'C6', 'A5', 'G5', 'E5', 'C5', 'G4'];
export const BLOW_NOTES = ['E5', 'G5'];
export const STREAM_NOTES = ['C6', 'D6', 'E6'];

const BLOWN_RADIUS = 35;
const DRAG_THRESHOLD = 30;
const STREAM_SPACING = 34;
const SWEEP_SPACING = 12;

/** Pops the topmost bubble at `point`, and returns whether there was one. */
function popBubbleAt(state, point) {
  const bubble = findBubbleAt(state, point);
  if (!bubble) {
    return false;
  }
  bubble.isActive = false;
  spawnBurst(state, bubble);
  requestSound(state, `pop${getItemAtRatio(POP_NOTES, bubble.radius / MAX_BUBBLE_RADIUS)}`);

  const toy = findToyInBubble(state, bubble);
  if (toy) {
    releaseToy(toy);
    requestSound(state, toy.kind);
  }
  return true;
}

function blowBubble(state, pointer) {
  const { x, y } = pointer;
  const bubble = spawnBubble(state, {
    x,
    y,
    isHeld: true,
    radius: BLOWN_RADIUS,
    targetRadius: MAX_BUBBLE_RADIUS,
  });
  pointer.bubbleId = bubble.id;
  requestSound(state, `blow${getRandomItem(state, BLOW_NOTES)}`);
}

function releaseBubble(state, pointer) {
  const bubble = findLargeBubbleById(state, pointer.bubbleId);
  if (bubble) {
    Object.assign(bubble, {
      isHeld: false,
      targetRadius: bubble.radius,
      velocityX: 0,
      velocityY: -40,
      wobbleStartS: state.timeS,
    });
  }
}

function blowStreamBubble(state, { x, y }) {
  spawnBubble(state, {
    x,
    y,
    radius: getRandom(state, 11, 23),
    velocityX: getRandom(state, -45, 45),
    velocityY: getRandom(state, -50, 30),
  });
  if (state.lastBubbleId % 2 === 0) {
    requestSound(state, `stream${getRandomItem(state, STREAM_NOTES)}`);
  }
}

export function handleTouchDown(state, pointer) {
  startDrag(pointer);
  if (popBubbleAt(state, pointer)) {
    pointer.mode = 'popping';
  } else if (isOnWhale(state, pointer)) {
    pointer.mode = 'streaming';
    touchWhale(state);
  } else {
    pointer.mode = 'inflating';
    blowBubble(state, pointer);
  }
}

export function handleTouchMove(state, pointer) {
  if (pointer.mode === 'inflating' && getDistance(pointer.dragPoint, pointer) > DRAG_THRESHOLD) {
    releaseBubble(state, pointer);
    pointer.mode = 'streaming';
  }
  if (pointer.mode === 'popping') {
    traverseDrag(state, pointer, SWEEP_SPACING, popBubbleAt);
  } else if (pointer.mode === 'streaming') {
    spawnAlongDrag(state, pointer, STREAM_SPACING, blowStreamBubble);
  }
}

export function handleTouchUp(state, pointer) {
  if (pointer.mode === 'inflating') {
    releaseBubble(state, pointer);
  }
}
