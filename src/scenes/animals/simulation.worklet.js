'worklet';

import { createParts, createPool, createSprite, stepPool } from '../engine/sprites.worklet';
import { createClouds, stepCloud } from '../shared/clouds.worklet';
import { createExpressiveEyePools } from '../shared/expressiveEyes.worklet';
import { stepFloater } from '../shared/floaters.worklet';
import { createGazeTarget, createGazingFaces, setGazeTarget } from '../shared/gaze.worklet';
import { createAnimals, startNextWave, stepAnimal, touchAnimal } from './animals.worklet';
import { getQuadrantIndex, isNearBorder } from './layout.worklet';
import { SPECIES } from './species.worklet';

const TREAT_POOL_SIZE = 6;
export const CLOUDS = [
  { relativeX: 0.12, relativeY: 0.075, scale: 0.4, opacity: 0.6, speed: 3 },
  { relativeX: 0.8, relativeY: 0.09, scale: 0.32, opacity: 0.45, speed: 3 },
  { relativeX: 0.32, relativeY: 0.56, scale: 0.3, opacity: 0.55, speed: 4 },
  { relativeX: 0.87, relativeY: 0.575, scale: 0.38, opacity: 0.4, speed: 4 },
];

function createMirroredParts() {
  return SPECIES.map(() => createSprite({ scaleX: -1 }));
}

function createState(state) {
  const animalCount = SPECIES.length;
  const sprites = {
    clouds: createClouds(state, CLOUDS),
    shadows: createParts(animalCount),
    animals: createAnimals(state),
    tails: createParts(animalCount),
    torsos: createParts(animalCount),
    leftArms: createMirroredParts(),
    rightArms: createParts(animalCount),
    pendants: createParts(animalCount),
    callLines: createParts(animalCount),
    heads: createParts(animalCount),
    leftEars: createMirroredParts(),
    rightEars: createParts(animalCount),
    faces: createGazingFaces(animalCount),
    ...createExpressiveEyePools(animalCount),
    mouths: createParts(animalCount),
    snouts: createParts(animalCount),
  };
  for (const { treatPool } of SPECIES) {
    sprites[treatPool] = createPool(TREAT_POOL_SIZE);
  }
  return { gazeTarget: createGazeTarget(), nextWaveIndex: 0, sprites };
}

function stepState(state, deltaS) {
  const { sprites } = state;
  stepPool(state, sprites.clouds, stepCloud, deltaS);
  stepPool(state, sprites.animals, stepAnimal, deltaS);
  SPECIES.forEach(({ treatPool }) => stepPool(state, sprites[treatPool], stepFloater, deltaS));
}

function handleTouchDown(state, pointer) {
  const quadrantIndex = getQuadrantIndex(state, pointer);
  pointer.quadrantIndex = quadrantIndex;
  setGazeTarget(state, pointer);
  touchAnimal(state, state.sprites.animals[quadrantIndex], pointer);
}

function handleTouchMove(state, pointer) {
  if (getQuadrantIndex(state, pointer) === pointer.quadrantIndex || isNearBorder(state, pointer)) {
    setGazeTarget(state, pointer);
  } else {
    handleTouchDown(state, pointer);
  }
}

export const simulation = {
  createState,
  stepState,
  spawnAmbient: startNextWave,
  handleTouchDown,
  handleTouchMove,
};
