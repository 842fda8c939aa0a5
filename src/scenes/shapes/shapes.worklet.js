'worklet';

import { easeOut, getDistance, getSpringProgress } from '../engine/math.worklet';
import { createSprite, setSquashedScale } from '../engine/sprites.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';
import { releaseButterfly, reserveButterfly } from './butterflies.worklet';
import { getRestPoints } from './layout.worklet';

const SETTLED_AGE_S = 2;
const MORPH_DURATION_S = 0.5;
const REGROWTH_DELAY_S = 1.5;
const OFFSET_SPRING = { frequencyHz: 1.3, dampingRatio: 0.4 };
const SQUASH_SPRING = { frequencyHz: 2.2, dampingRatio: 0.25 };
const FULL_NUDGE_DISTANCE = 120;
const NUDGE_SPEED = 380;
const NUDGE_SQUASH_SPEED = 2.6;
const HOP_SPEED = 190;
const HOP_STRETCH_SPEED = 0.9;

/**
 * A shape's `phase` cycles through 'square', 'circle' and 'empty', and its `ageS` counts from the
 * start of the phase. Its `detail` is `{ colorIndex, roundness }`, with `roundness` from 0 to 1.
 */
export function createShapes(state) {
  return getRestPoints(state).map((restPoint, index) =>
    createSprite({
      index,
      restPoint,
      phase: 'square',
      ageS: SETTLED_AGE_S,
      cooldownEndS: 0,
      growthStartS: -SETTLED_AGE_S,
      offsetX: createSpring(0, OFFSET_SPRING),
      offsetY: createSpring(0, OFFSET_SPRING),
      squash: createSpring(0, SQUASH_SPRING),
      detail: { colorIndex: index, roundness: 0 },
    }),
  );
}

export function findNearestShape(state, point) {
  return state.sprites.shapes.reduce((nearest, shape) =>
    getDistance(shape, point) < getDistance(nearest, point) ? shape : nearest,
  );
}

/** Makes `shape` wobble and spring toward `point`. */
export function nudgeShape(shape, point) {
  const speedPerUnit = NUDGE_SPEED / Math.max(getDistance(shape, point), FULL_NUDGE_DISTANCE);
  shape.offsetX.velocity = (point.x - shape.x) * speedPerUnit;
  shape.offsetY.velocity = (point.y - shape.y) * speedPerUnit;
  shape.squash.velocity = NUDGE_SQUASH_SPEED;
}

/** Makes the shapes hop in turn, one per call. */
export function startNextHop(state) {
  const { shapes } = state.sprites;
  const shape = shapes[state.nextHopIndex];
  shape.offsetY.velocity -= HOP_SPEED;
  shape.squash.velocity -= HOP_STRETCH_SPEED;
  state.nextHopIndex = (state.nextHopIndex + 1) % shapes.length;
}

export function advanceShape(state, shape) {
  if (shape.phase === 'square') {
    shape.phase = 'circle';
  } else if (shape.phase === 'circle') {
    shape.phase = 'empty';
    releaseButterfly(state, shape);
  } else {
    shape.phase = 'square';
    shape.growthStartS = state.timeS;
    shape.detail = { colorIndex: reserveButterfly(state).index, roundness: 0 };
  }
  shape.ageS = 0;
}

// A new `detail` makes the view update its border radius, so an unchanged one keeps its identity.
function setRoundness(shape, roundness) {
  if (roundness !== shape.detail.roundness) {
    shape.detail = { colorIndex: shape.detail.colorIndex, roundness };
  }
}

export function stepShape(state, shape, deltaS) {
  if (shape.phase === 'empty' && shape.ageS >= REGROWTH_DELAY_S) {
    advanceShape(state, shape);
  }
  const idleTimeS = state.timeS + 2.4 * shape.index;
  const growth = getSpringProgress(0.7 * (state.timeS - shape.growthStartS));
  const breath = Math.sin(1.7 * idleTimeS);
  const offsetX = stepSpring(shape.offsetX, 0, deltaS);

  shape.x = shape.restPoint.x + 6 * Math.sin(0.6 * idleTimeS) + offsetX;
  shape.y =
    shape.restPoint.y + 8 * Math.sin(0.9 * idleTimeS) + stepSpring(shape.offsetY, 0, deltaS);
  shape.rotation = 0.008 * offsetX - 0.12 * Math.cos(0.8 * idleTimeS) - 0.9 * (1 - growth);
  shape.opacity = shape.phase === 'empty' ? 0 : 1;
  setSquashedScale(
    shape,
    state.characterScale * growth * (1 + 0.035 * breath),
    stepSpring(shape.squash, 0, deltaS) - 0.012 * breath,
  );
  setRoundness(shape, shape.phase === 'circle' ? easeOut(shape.ageS / MORPH_DURATION_S) : 0);
}
