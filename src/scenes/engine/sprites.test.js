import { createSprite, spawnSprite } from './sprites.worklet';

function getSpawnedIndex(fieldsBySprite) {
  const pool = fieldsBySprite.map(fields => createSprite(fields));
  return pool.indexOf(spawnSprite(pool));
}

test('spawns into an inactive sprite before it recycles one', () => {
  expect(getSpawnedIndex([{ ageS: 9 }, { isActive: false }])).toBe(1);
});

test('a full pool recycles its oldest sprite', () => {
  expect(getSpawnedIndex([{ ageS: 1 }, { ageS: 9 }, { ageS: 4 }])).toBe(1);
});

test('a full pool skips a held sprite', () => {
  expect(getSpawnedIndex([{ ageS: 9, isHeld: true }, { ageS: 1 }, { ageS: 4 }])).toBe(2);
});
