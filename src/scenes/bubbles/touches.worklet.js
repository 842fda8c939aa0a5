'worklet';

import { getDistance, lerp } from '../engine/math.worklet';
import { getRandom, getRandomIndex } from '../engine/random.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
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

function popBubble(state, bubble) {
  bubble.isActive = false;
  spawnBurst(state, bubble);
  const noteIndex = Math.round((bubble.radius / MAX_BUBBLE_RADIUS) * (POP_NOTES.length - 1));
  requestSound(state, `pop${POP_NOTES[noteIndex]}`);

  const toy = findToyInBubble(state, bubble);
  if (toy) {
    releaseToy(toy);
    requestSound(state, toy.kind);
  }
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
  pointer.lastBlowPoint = { x, y };
  requestSound(state, `blow${BLOW_NOTES[getRandomIndex(state, BLOW_NOTES.length)]}`);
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

function blowStream(state, pointer) {
  const spacing = STREAM_SPACING / state.motion.particleScale;
  const point = pointer.lastBlowPoint;
  for (let distance = getDistance(point, pointer); distance >= spacing; distance -= spacing) {
    point.x = lerp(point.x, pointer.x, spacing / distance);
    point.y = lerp(point.y, pointer.y, spacing / distance);
    spawnBubble(state, {
      x: point.x,
      y: point.y,
      radius: getRandom(state, 11, 23),
      velocityX: getRandom(state, -45, 45),
      velocityY: getRandom(state, -50, 30),
    });
    const noteIndex = state.lastBubbleId % (2 * STREAM_NOTES.length);
    if (noteIndex % 2 === 0) {
      requestSound(state, `stream${STREAM_NOTES[noteIndex / 2]}`);
    }
  }
}

export function handleTouchDown(state, pointer) {
  const bubble = findBubbleAt(state, pointer);
  if (bubble) {
    pointer.mode = 'popping';
    popBubble(state, bubble);
  } else if (isOnWhale(state, pointer)) {
    pointer.mode = 'streaming';
    pointer.lastBlowPoint = { x: pointer.x, y: pointer.y };
    touchWhale(state);
  } else {
    pointer.mode = 'inflating';
    blowBubble(state, pointer);
  }
}

export function handleTouchMove(state, pointer) {
  if (pointer.mode === 'popping') {
    const bubble = findBubbleAt(state, pointer);
    if (bubble) {
      popBubble(state, bubble);
    }
  } else if (pointer.mode === 'streaming') {
    blowStream(state, pointer);
  } else if (getDistance(pointer.lastBlowPoint, pointer) > DRAG_THRESHOLD) {
    releaseBubble(state, pointer);
    pointer.mode = 'streaming';
    blowStream(state, pointer);
  }
}

export function handleTouchUp(state, pointer) {
  if (pointer.mode === 'inflating') {
    releaseBubble(state, pointer);
  }
}
