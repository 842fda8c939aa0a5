'worklet';

import { clamp, lerp } from '../engine/math.worklet';
import { setSquashedScale } from '../engine/sprites.worklet';
import { stepExpressiveEyes } from '../shared/expressiveEyes.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';
import { BOUNCE_DURATION_S, isLaughing } from './turns.worklet';

export const FRIEND_SCALE = 1.35;

const SHOWING_Y = -48;
const HIDDEN_Y = 44;
/** Small enough for the bunny's ears to fit behind the centre cloud. */
const HIDDEN_SCALE = 0.38;
const PEEK = { startS: 0.4, endS: 2.1, rise: 0.59 };
const COVER_EYES_DURATION_S = 0.55;
const CHEER_DURATION_S = 0.6;
const BOUNCE_HEIGHT = 26;
/** In radians, outward from straight up. */
const ARM_ANGLES = { covering: -0.24, waving: 0.88, cheering: 0.76, resting: 2.72 };
const ARM_SPRING = { frequencyHz: 1.8, dampingRatio: 0.8 };

export function createRig() {
  return {
    rise: createSpring(1, { frequencyHz: 0.95, dampingRatio: 0.64 }),
    squash: createSpring(0, { frequencyHz: 3, dampingRatio: 0.4 }),
    earDroop: createSpring(0, { frequencyHz: 2.2, dampingRatio: 0.35 }),
    leftArm: createSpring(ARM_ANGLES.resting, ARM_SPRING),
    rightArm: createSpring(ARM_ANGLES.waving, ARM_SPRING),
  };
}

/** Returns whether the clouds are apart, with the friend between them. */
export function isRevealed({ phase, phaseAgeS }) {
  return phase === 'hiding' ? phaseAgeS < COVER_EYES_DURATION_S : phase !== 'hidden';
}

function isPeeking({ phase, phaseAgeS }) {
  return phase === 'hidden' && phaseAgeS > PEEK.startS && phaseAgeS < PEEK.endS;
}

function getTargetRise(turn) {
  if (isRevealed(turn)) {
    return 1;
  }
  return isPeeking(turn) ? PEEK.rise : 0;
}

/** Returns the height of the current bounce, from 0 to 1. */
function getBounceLift(turn) {
  const progress = Math.min(turn.bounceAgeS / BOUNCE_DURATION_S, 1);
  return 4 * progress * (1 - progress);
}

function poseBody({ turn, rig, sprites, timeS }, deltaS) {
  const friend = sprites.friends[turn.friendIndex];
  const rise = stepSpring(rig.rise, getTargetRise(turn), deltaS);
  const lift = getBounceLift(turn);
  const isLanding = Math.abs(turn.bounceAgeS - BOUNCE_DURATION_S) < 0.1;
  const squash = stepSpring(rig.squash, isLanding ? 0.07 : -0.06 * lift, deltaS);
  friend.y = lerp(HIDDEN_Y, SHOWING_Y, rise) - BOUNCE_HEIGHT * lift + 2.5 * Math.sin(1.6 * timeS);
  setSquashedScale(friend, lerp(HIDDEN_SCALE, FRIEND_SCALE, rise), squash);
}

function poseHead({ turn, rig, sprites, timeS }, deltaS) {
  const index = turn.friendIndex;
  const wiggle = isPeeking(turn) ? 0.14 * Math.sin(9 * timeS) : 0.04 * Math.sin(2.1 * timeS);
  const earDroop = stepSpring(rig.earDroop, wiggle + 0.22 * getBounceLift(turn), deltaS);
  // The head straightens as the paws reach it, so that they cover its eyes.
  sprites.heads[index].rotation = 0.06 * Math.sin(1.5 * timeS) * clamp(rig.leftArm.value, 0, 1);
  sprites.leftEars[index].rotation = -earDroop;
  sprites.rightEars[index].rotation = earDroop;
}

function poseFace(state, deltaS) {
  const { turn, sprites } = state;
  const smileProgress = stepExpressiveEyes(state, turn.friendIndex, isLaughing(turn), deltaS);
  const mouth = sprites.mouths[turn.friendIndex];
  mouth.scaleX = lerp(0.8, 1, smileProgress);
  mouth.scaleY = lerp(0.65, 1, smileProgress);
}

function getTargetArmAngle(turn, showingAngle) {
  if (turn.phase !== 'showing') {
    return ARM_ANGLES.covering;
  }
  const isCheering = isLaughing(turn) || turn.phaseAgeS < CHEER_DURATION_S;
  return isCheering ? ARM_ANGLES.cheering : showingAngle;
}

function poseArms({ turn, rig, sprites, timeS }, deltaS) {
  const wavingAngle = ARM_ANGLES.waving + 0.3 * Math.sin(6.5 * timeS);
  const leftAngle = getTargetArmAngle(turn, ARM_ANGLES.resting);
  const rightAngle = getTargetArmAngle(turn, wavingAngle);
  sprites.leftArms[turn.friendIndex].rotation = -stepSpring(rig.leftArm, leftAngle, deltaS);
  sprites.rightArms[turn.friendIndex].rotation = stepSpring(rig.rightArm, rightAngle, deltaS);
}

export function stepFriends(state, deltaS) {
  state.sprites.friends.forEach((friend, index) => {
    friend.isActive = index === state.turn.friendIndex;
  });
  poseBody(state, deltaS);
  poseArms(state, deltaS);
  poseHead(state, deltaS);
  poseFace(state, deltaS);
}
