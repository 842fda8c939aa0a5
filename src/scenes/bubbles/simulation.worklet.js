'worklet';

import { selectParticles } from '../engine/motion.worklet';
import { createParts, createPool, createSprite, stepPool } from '../engine/sprites.worklet';
import { createClouds, stepCloud } from '../shared/clouds.worklet';
import { getScenePoint } from '../shared/layout.worklet';
import { spawnBubble, stepBubble } from './bubbles.worklet';
import { stepDroplets, stepRing, stepSplash } from './bursts.worklet';
import { resolveCollisions } from './collisions.worklet';
import { CLOUDS, createWaves, stepWave } from './scenery.worklet';
import { handleTouchDown, handleTouchMove, handleTouchUp } from './touches.worklet';
import { insertToy, stepToy, TOY_KINDS, tryInsertToy } from './toys.worklet';
import { blowAmbientBubbles, createWhale, stepWhale } from './whale.worklet';

const SETTLED_AGE_S = 2;
const INITIAL_BUBBLES = [
  { relativeX: 0.33, relativeY: 0.33, radius: 84, toyKind: 'star' },
  { relativeX: 0.72, relativeY: 0.55, radius: 70, toyKind: 'fish' },
  { relativeX: 0.77, relativeY: 0.17, radius: 54 },
  { relativeX: 0.42, relativeY: 0.68, radius: 38 },
  { relativeX: 0.38, relativeY: 0.11, radius: 35 },
];

function createState(state) {
  return {
    lastBubbleId: 0,
    sprites: {
      clouds: createClouds(state, CLOUDS),
      waves: createWaves(),
      whale: [createWhale(state)],
      whaleTail: createParts(1),
      whaleFin: createParts(1),
      whaleEye: createParts(1),
      whaleMouth: createParts(1),
      toys: TOY_KINDS.map(kind => createSprite({ kind, isActive: false })),
      splashes: createPool(2),
      smallBubbles: createPool(24),
      largeBubbles: createPool(16),
      rings: createPool(10),
      droplets: createPool(10),
    },
  };
}

function populateState(state) {
  for (const { radius, toyKind, ...position } of selectParticles(state.motion, INITIAL_BUBBLES)) {
    const bubble = spawnBubble(state, {
      ...getScenePoint(state, position),
      radius,
      ageS: SETTLED_AGE_S,
      wobbleStartS: -SETTLED_AGE_S,
      hasTriedToy: true,
    });
    if (toyKind) {
      const toy = state.sprites.toys[TOY_KINDS.indexOf(toyKind)];
      insertToy(state, toy, bubble);
      toy.ageS = SETTLED_AGE_S;
    }
  }
}

function stepState(state, deltaS) {
  const { sprites } = state;
  resolveCollisions(state, deltaS);
  stepPool(state, sprites.clouds, stepCloud, deltaS);
  stepPool(state, sprites.waves, stepWave, deltaS);
  stepPool(state, sprites.whale, stepWhale, deltaS);
  stepPool(state, sprites.smallBubbles, stepBubble, deltaS);
  stepPool(state, sprites.largeBubbles, stepBubble, deltaS);
  stepPool(state, sprites.largeBubbles, tryInsertToy, deltaS);
  stepPool(state, sprites.toys, stepToy, deltaS);
  stepPool(state, sprites.splashes, stepSplash, deltaS);
  stepPool(state, sprites.rings, stepRing, deltaS);
  stepPool(state, sprites.droplets, stepDroplets, deltaS);
}

export const simulation = {
  createState,
  populateState,
  stepState,
  spawnAmbient: blowAmbientBubbles,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
};
