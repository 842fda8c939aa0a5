'worklet';

import { clamp, getItemAtRatio } from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { startReaction } from '../shared/reactiveFace.worklet';
import {
  endBalloon,
  findBalloonAt,
  MAX_BALLOON_SIZE,
  MIN_BALLOON_SIZE,
  spawnBalloon,
} from './balloons.worklet';
import { spawnConfetti } from './confetti.worklet';
import { applyGust } from './forces.worklet';

/** From the smallest balloon to the largest. */
const POP_SOUND_NAMES = ['popSmall', 'popMedium', 'popLarge', 'popHuge'];
const MAX_THROW_SPEED = 420;
const SQUEEZE_SPEED = 2.5;
// The fingers of one hand don't pop each other's new balloons, and fast taps on one point can't
// make a balloon appear and vanish more than three times a second.
const MIN_POP_AGE_S = 0.34;

function getPopSoundName({ size }) {
  const sizeRatio = (size - MIN_BALLOON_SIZE) / (MAX_BALLOON_SIZE - MIN_BALLOON_SIZE);
  return getItemAtRatio(POP_SOUND_NAMES, sizeRatio);
}

function canPopBalloon(state, balloon) {
  return balloon.ageS / state.motion.speedScale > MIN_POP_AGE_S;
}

function popBalloon(state, balloon, pointer) {
  pointer.isPopping = true;
  requestSound(state, getPopSoundName(balloon));
  spawnConfetti(state, balloon);
  startReaction(state, balloon, pointer);
  endBalloon(balloon, 'popping');
  applyGust(state, balloon);
}

function squeezeBalloon(state, balloon) {
  balloon.squash.velocity = SQUEEZE_SPEED;
  requestSound(state, 'inflate');
}

function inflateBalloon(state, { id, x, y }) {
  spawnBalloon(state, { x, y, size: MIN_BALLOON_SIZE, isHeld: true, pointerId: id });
  requestSound(state, 'inflate');
}

export function handleTouchDown(state, pointer) {
  const balloon = findBalloonAt(state, pointer);
  if (!balloon) {
    inflateBalloon(state, pointer);
  } else if (canPopBalloon(state, balloon)) {
    popBalloon(state, balloon, pointer);
  } else {
    squeezeBalloon(state, balloon);
  }
}

/** A finger that began by popping pops whatever it sweeps across. */
export function handleTouchMove(state, pointer) {
  const balloon = pointer.isPopping && findBalloonAt(state, pointer);
  if (balloon && canPopBalloon(state, balloon)) {
    popBalloon(state, balloon, pointer);
  }
}

export function handleTouchUp(state, pointer) {
  const balloon = state.sprites.balloons.find(
    ({ isHeld, pointerId }) => isHeld && pointerId === pointer.id,
  );
  if (balloon) {
    balloon.isHeld = false;
    balloon.velocityX = clamp(balloon.velocityX, -MAX_THROW_SPEED, MAX_THROW_SPEED);
    balloon.velocityY = clamp(balloon.velocityY, -MAX_THROW_SPEED, MAX_THROW_SPEED);
  }
}
