'worklet';

import { createPool, createSprite, stepPool } from '../engine/sprites.worklet';
import { createClouds, stepCloud } from '../shared/clouds.worklet';
import { spawnAlongDrag, startDrag } from '../shared/drags.worklet';
import { createFriendPool, createRig, stepFriends } from './friends.worklet';
import { spawnPuff, spawnStar, stepParticle } from './particles.worklet';
import { createSideClouds, createStage, stepStage } from './stage.worklet';
import { createSun, isOnSun, stepSun, touchSun } from './sun.worklet';
import { createTurn, stepTurn, touchFriend } from './turns.worklet';

const STAR_SPACING = 38;
const CLOUDS = [
  { relativeX: 0.16, relativeY: 0.17, scale: 0.6, opacity: 0.8, speed: 5 },
  { relativeX: 0.72, relativeY: 0.925, scale: 0.68, opacity: 0.6, speed: 7 },
  { relativeX: 0.14, relativeY: 0.87, scale: 0.42, opacity: 0.5, speed: 4 },
];

function createState(state) {
  return {
    turn: createTurn(),
    rig: createRig(),
    nextPuffIndex: 0,
    sprites: {
      clouds: createClouds(state, CLOUDS),
      sun: [createSun(state)],
      sunHalo: [createSprite()],
      sunRays: [createSprite()],
      sunDisc: [createSprite()],
      sunEyes: [createSprite()],
      stage: [createStage(state)],
      rainbow: [createSprite()],
      centerCloud: [createSprite()],
      sideClouds: createSideClouds(),
      friends: createFriendPool(),
      heads: createFriendPool(),
      leftEars: createFriendPool(),
      rightEars: createFriendPool(),
      faces: createFriendPool(),
      openEyes: createFriendPool(),
      laughingEyes: createFriendPool(),
      mouths: createFriendPool(),
      leftArms: createFriendPool(),
      rightArms: createFriendPool(),
      puffs: createPool(15),
      stars: createPool(20),
    },
  };
}

function stepState(state, deltaS) {
  const { sprites } = state;
  stepTurn(state, deltaS);
  stepFriends(state, deltaS);
  stepPool(state, sprites.stage, stepStage, deltaS);
  stepPool(state, sprites.clouds, stepCloud, deltaS);
  stepPool(state, sprites.sun, stepSun, deltaS);
  stepPool(state, sprites.puffs, stepParticle, deltaS);
  stepPool(state, sprites.stars, stepParticle, deltaS);
}

function handleTouchDown(state, pointer) {
  startDrag(pointer);
  touchFriend(state);
  if (isOnSun(state, pointer)) {
    touchSun(state);
    spawnStar(state, pointer);
  } else {
    spawnPuff(state, pointer);
  }
}

function handleTouchMove(state, pointer) {
  spawnAlongDrag(state, pointer, STAR_SPACING, spawnStar);
}

export const simulation = { createState, stepState, handleTouchDown, handleTouchMove };
