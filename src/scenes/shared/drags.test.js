import { getMotion } from '../engine/motion.worklet';
import { spawnAlongDrag, startDrag } from './drags.worklet';

/** Drags from x = 0 through `pathXs` with a spacing of 20, and returns the x of each spawn. */
function getSpawnXs(pathXs, { reduceMotion = false } = {}) {
  const state = { motion: getMotion({ group: 'calm', reduceMotion }) };
  const pointer = { x: 0, y: 0 };
  const spawnXs = [];
  startDrag(pointer);
  for (const x of pathXs) {
    pointer.x = x;
    spawnAlongDrag(state, pointer, 20, (_state, point) => spawnXs.push(Math.round(point.x)));
  }
  return spawnXs;
}

test('one long move spawns at even intervals', () => {
  expect(getSpawnXs([70])).toEqual([20, 40, 60]);
});

test('short moves add up', () => {
  expect(getSpawnXs([15, 30, 45])).toEqual([20, 40]);
});

test('reduce motion spawns 0.4 times as often', () => {
  expect(getSpawnXs([110], { reduceMotion: true })).toEqual([50, 100]);
});
