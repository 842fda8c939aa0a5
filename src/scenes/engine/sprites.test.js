import { createParts, createSprite, findSurplusSprite, spawnSprite } from './sprites.worklet';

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

test('the surplus sprite is the oldest that is not held', () => {
  const sprites = [{ ageS: 1 }, { ageS: 9, isHeld: true }, { ageS: 5 }].map(createSprite);

  expect(sprites.indexOf(findSurplusSprite(sprites, 2))).toBe(2);
});

test('there is no surplus sprite at maxCount', () => {
  expect(findSurplusSprite(createParts(3), 3)).toBeUndefined();
});

test('there is no surplus sprite if all are held', () => {
  expect(findSurplusSprite([createSprite({ isHeld: true })], 0)).toBeUndefined();
});
