'worklet';

import { getRandom } from '../engine/random.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { createParts, createPool, stepPool } from '../engine/sprites.worklet';
import { getScenePoint } from '../shared/layout.worklet';
import {
  assignBrush,
  COLOR_COUNT,
  createBrushes,
  createBrushState,
  handleTouchMove,
  handleTouchUp,
} from '../trails/brushes.worklet';
import {
  createTrail,
  endStroke,
  extendStroke,
  startStroke,
  stepTrail,
} from '../trails/trail.worklet';
import { initializeBlob, stepBlob } from './blobs.worklet';
import {
  createDrips,
  releaseAmbientDrop,
  stepDrip,
  stepDrop,
  touchDrips,
  trySpawnSplat,
} from './drips.worklet';

/** By colour index. */
export const DAB_NOTES = ['G4', 'A4', 'C5', 'D5', 'E5', 'G5'];
export const PAINT_WIDTH = 44;

const TILE_COUNT = 50;
const SETTLED_AGE_S = 2;
const RAINBOW_POINT_COUNT = 24;
const RAINBOW_ARCS = [
  { radius: 134, colorIndex: 0 },
  { radius: 86, colorIndex: 1 },
  { radius: 38, colorIndex: 3 },
];
const INITIAL_SPLATS = [
  { relativeX: 0.27, relativeY: 0.7, colorIndex: 2 },
  { relativeX: 0.72, relativeY: 0.8, colorIndex: 4 },
];

function createState(state) {
  const brushes = createBrushes();
  return {
    trail: createTrail(state, {
      poolName: 'tiles',
      tileCount: TILE_COUNT,
      strokeWidth: PAINT_WIDTH,
    }),
    ...createBrushState(),
    dripIndex: 0,
    sprites: {
      tiles: createPool(TILE_COUNT),
      splats: createPool(brushes.length),
      brushes,
      eyes: createParts(brushes.length),
      drops: createPool(COLOR_COUNT),
      drips: createDrips(state),
    },
  };
}

function paintRainbowArc(state, { radius, colorIndex }) {
  const points = Array.from({ length: RAINBOW_POINT_COUNT + 1 }, (_, index) => {
    // A stroke ends halfway between its last two points.
    const angle = (Math.PI * index) / (RAINBOW_POINT_COUNT - 0.5);
    return {
      x: state.width / 2 - radius * Math.cos(angle),
      y: state.height / 2 - radius * Math.sin(angle),
    };
  });
  const strokeId = startStroke(state, state.trail, points[0], colorIndex);
  points.forEach(point => extendStroke(state, state.trail, strokeId, point));
  endStroke(state, state.trail, strokeId);
}

function populateState(state) {
  RAINBOW_ARCS.forEach(arc => paintRainbowArc(state, arc));
  for (const { colorIndex, ...position } of INITIAL_SPLATS) {
    trySpawnSplat(state, getScenePoint(state, position), colorIndex).ageS = SETTLED_AGE_S;
  }
  releaseAmbientDrop(state);
}

function stepState(state, deltaS) {
  const { sprites } = state;
  stepTrail(state, state.trail, deltaS);
  stepPool(state, sprites.drips, stepDrip, deltaS);
  stepPool(state, sprites.drops, stepDrop, deltaS);
  stepPool(state, sprites.brushes, stepBlob, deltaS);
}

function handleTouchDown(state, pointer) {
  const brush = assignBrush(state, pointer);
  initializeBlob(state, brush, getRandom(state, 0.95, 1.1));
  touchDrips(state, pointer);
  requestSound(state, `dab${DAB_NOTES[brush.colorIndex]}`);
}

export const simulation = {
  createState,
  populateState,
  stepState,
  spawnAmbient: releaseAmbientDrop,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
};
