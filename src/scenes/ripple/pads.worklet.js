'worklet';

import { clamp, getDistance } from '../engine/math.worklet';
import { createSprite, setScale } from '../engine/sprites.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';

/** Each pad is at `offsetX` and `offsetY` units from a point that is relative to the scene's size. */
export const PADS = [
  { relativeX: 0, relativeY: 0, offsetX: 52, offsetY: 92, size: 1.36, notchDeg: 40 },
  { relativeX: 1, relativeY: 1, offsetX: -46, offsetY: -66, size: 1.44, notchDeg: 206 },
  { relativeX: 1, relativeY: 1, offsetX: -166, offsetY: -26, size: 0.76, notchDeg: 286 },
  { relativeX: 0, relativeY: 0, offsetX: 150, offsetY: 26, size: 0.6, notchDeg: 80 },
  { relativeX: 1, relativeY: 0.42, offsetX: -14, offsetY: 0, size: 0.78, notchDeg: 155 },
];
/** The first pads each carry a flower. */
export const FLOWER_COUNT = 2;

const PAD_ART_RADIUS = 52;
const PUSH_RANGE = 260;
const PUSH_SPEED = 110;
const BLOOM_DURATION_S = 0.9;
const FLOAT_SPRING = { frequencyHz: 0.55, dampingRatio: 0.4 };
const BLOOM_SPRING = { frequencyHz: 1.6, dampingRatio: 0.4 };

export function createPads({ width, height }) {
  return PADS.map(({ relativeX, relativeY, offsetX, offsetY, size }, index) =>
    createSprite({
      index,
      size,
      restX: relativeX * width + offsetX,
      restY: relativeY * height + offsetY,
      shiftX: createSpring(0, FLOAT_SPRING),
      shiftY: createSpring(0, FLOAT_SPRING),
      bloom: createSpring(0, BLOOM_SPRING),
      bloomEndS: 0,
    }),
  );
}

export function findPadAt(state, point) {
  return state.sprites.pads.find(pad => getDistance(pad, point) <= PAD_ART_RADIUS * pad.size);
}

export function touchPad(state, pad) {
  pad.bloomEndS = state.timeS + BLOOM_DURATION_S;
}

function pushSpring(spring, speed) {
  spring.velocity = clamp(spring.velocity + speed, -PUSH_SPEED, PUSH_SPEED);
}

/** Pushes the pads near `point` away from it. `strength` is from 0 to 1. */
export function pushPads(state, point, strength) {
  for (const pad of state.sprites.pads) {
    const distance = Math.max(getDistance(pad, point), PAD_ART_RADIUS);
    const speed = strength * PUSH_SPEED * Math.max(1 - distance / PUSH_RANGE, 0);
    pushSpring(pad.shiftX, (speed * (pad.x - point.x)) / distance);
    pushSpring(pad.shiftY, (speed * (pad.y - point.y)) / distance);
  }
}

export function stepPad(state, pad, deltaS) {
  const phase = 0.8 * state.timeS + 2 * pad.index;
  const bloom = stepSpring(pad.bloom, state.timeS < pad.bloomEndS ? 1 : 0, deltaS);
  pad.x = pad.restX + 3 * Math.cos(0.7 * phase) + stepSpring(pad.shiftX, 0, deltaS);
  pad.y = pad.restY + 4 * Math.sin(phase) + stepSpring(pad.shiftY, 0, deltaS);
  pad.rotation = 0.08 * Math.sin(0.6 * phase) + 0.006 * pad.shiftX.value + 0.25 * bloom;
  setScale(pad, pad.size * (1 + 0.015 * Math.cos(phase) - 0.08 * bloom));

  if (pad.index < FLOWER_COUNT) {
    const flower = state.sprites.flowers[pad.index];
    flower.rotation = 0.9 * bloom;
    setScale(flower, 1 + 0.55 * bloom);
  }
}
