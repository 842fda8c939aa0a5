'worklet';

import {
  approachTarget,
  easeInOut,
  getDampedOscillation,
  getSpringProgress,
} from '../engine/math.worklet';
import { getRandom, getRandomItem } from '../engine/random.worklet';
import { activateSprite, spawnSprite } from '../engine/sprites.worklet';
import { findLargeBubbleById } from './bubbles.worklet';
import { getSeaSurfaceY } from './scenery.worklet';

/** The kind of toy that each sprite of the pool draws. */
export const TOY_KINDS = ['star', 'fish', 'duck', 'star', 'fish', 'duck'];

const MIN_BUBBLE_RADIUS = 46;
const TOY_PROBABILITY = 0.25;
const SCALE_IN_BUBBLE = 0.54;
const RELEASED_SCALE = 0.72;
const GRAVITY = 520;
const HOP_SPEED = 170;
const PADDLE_SPEED = 46;
const DIVE_DURATION_S = 0.3;
const OFFSCREEN_MARGIN = 70;

/** Puts the inactive sprite `toy` in `bubble`, facing the wider side of the screen. */
export function insertToy(state, toy, bubble) {
  bubble.hasTriedToy = true;
  activateSprite(toy, {
    phase: 'inBubble',
    bubbleId: bubble.id,
    direction: bubble.x < state.width / 2 ? 1 : -1,
    scale: 0,
    velocityY: 0,
  });
}

/** Gives `bubble` its one chance of a toy, once it is large enough to hold one. */
export function tryInsertToy(state, bubble) {
  if (bubble.hasTriedToy || bubble.radius < MIN_BUBBLE_RADIUS) {
    return;
  }
  bubble.hasTriedToy = true;
  const freeToys = state.sprites.toys.filter(toy => !toy.isActive);
  if (freeToys.length > 0 && getRandom(state, 0, 1) < TOY_PROBABILITY) {
    insertToy(state, getRandomItem(state, freeToys), bubble);
  }
}

function enterPhase(toy, phase) {
  toy.phase = phase;
  toy.ageS = 0;
}

export function findToyInBubble(state, bubble) {
  return state.sprites.toys.find(
    toy => toy.isActive && toy.phase === 'inBubble' && toy.bubbleId === bubble.id,
  );
}

export function releaseToy(toy) {
  enterPhase(toy, toy.kind === 'star' ? 'twirling' : 'falling');
  toy.velocityY = -HOP_SPEED;
}

function stepInBubble(state, toy) {
  const bubble = findLargeBubbleById(state, toy.bubbleId);
  if (!bubble || bubble.isDeflating) {
    toy.isActive = toy.y > 0;
    releaseToy(toy);
    return;
  }
  toy.x = bubble.x;
  toy.y = bubble.y + 3 * Math.sin(2 * toy.ageS);
  toy.rotation = 0.18 * Math.sin(1.3 * toy.ageS);
  toy.scale = ((bubble.scaleX + bubble.scaleY) / 2) * SCALE_IN_BUBBLE * getSpringProgress(toy.ageS);
}

function stepTwirling(_state, star, deltaS) {
  star.y -= (40 + 190 * star.ageS) * deltaS;
  star.x += star.direction * 70 * Math.sin(4 * star.ageS) * deltaS;
  star.rotation += star.direction * 6 * easeInOut(star.ageS / 0.4) * deltaS;
  star.isActive = star.y > -OFFSCREEN_MARGIN;
}

function stepFalling(state, toy, deltaS) {
  const isFish = toy.kind === 'fish';
  const speedX = isFish ? 70 : 24;
  const terminalSpeed = isFish ? 520 : 250;
  toy.velocityY = Math.min(toy.velocityY + GRAVITY * deltaS, terminalSpeed);
  toy.x += toy.direction * speedX * deltaS;
  toy.y += toy.velocityY * deltaS;
  toy.scale = approachTarget(toy.scale, RELEASED_SCALE, 3, deltaS);
  const pitch = isFish ? Math.atan2(toy.velocityY, 2 * speedX) : 0.3 * Math.sin(9 * toy.ageS);
  toy.rotation = approachTarget(toy.rotation, toy.direction * pitch, 10, deltaS);

  const surfaceY = getSeaSurfaceY(state);
  if (toy.velocityY > 0 && toy.y >= surfaceY) {
    enterPhase(toy, isFish ? 'diving' : 'paddling');
    spawnSprite(state.sprites.splashes, { x: toy.x, y: surfaceY + 16 });
  }
}

function stepDiving(_state, fish, deltaS) {
  fish.y += 300 * deltaS;
  fish.opacity = 1 - easeInOut(fish.ageS / DIVE_DURATION_S);
  fish.isActive = fish.ageS < DIVE_DURATION_S;
}

function stepPaddling(state, duck, deltaS) {
  const bobY = 3 * Math.sin(4 * duck.ageS) + 26 * getDampedOscillation(0.7 * duck.ageS);
  duck.x += duck.direction * PADDLE_SPEED * easeInOut(duck.ageS) * deltaS;
  duck.y = approachTarget(duck.y, getSeaSurfaceY(state) - 8 + bobY, 16, deltaS);
  duck.rotation = approachTarget(duck.rotation, 0.1 * Math.cos(4 * duck.ageS), 8, deltaS);
  duck.isActive = duck.x > -OFFSCREEN_MARGIN && duck.x < state.width + OFFSCREEN_MARGIN;
}

const STEP_BY_PHASE = {
  inBubble: stepInBubble,
  twirling: stepTwirling,
  falling: stepFalling,
  diving: stepDiving,
  paddling: stepPaddling,
};

export function stepToy(state, toy, deltaS) {
  STEP_BY_PHASE[toy.phase](state, toy, deltaS);
  const bounce = toy.phase === 'inBubble' ? 1 : 1 + 0.25 * getDampedOscillation(toy.ageS);
  toy.scaleX = toy.direction * toy.scale * bounce;
  toy.scaleY = toy.scale * bounce;
}
