import {
  createIndexedPool,
  findSurplusSprite,
  spawnLeastRecentSprite,
} from './indexedPool.worklet';

function createPoolWith(spriteFields) {
  return createIndexedPool(spriteFields.length).map((sprite, index) => ({
    ...sprite,
    ...spriteFields[index],
  }));
}

test('a spawn takes the inactive sprite that was used least recently', () => {
  const pool = createPoolWith([{ ageS: 1 }, { ageS: 9, isActive: true }, { ageS: 5 }]);

  expect(spawnLeastRecentSprite(pool).index).toBe(2);
});

test('the surplus sprite is the oldest that is not held', () => {
  const pool = createPoolWith([{ ageS: 1 }, { ageS: 9, isHeld: true }, { ageS: 5 }]);

  expect(findSurplusSprite(pool, 2).index).toBe(2);
});

test('there is no surplus sprite at maxCount', () => {
  expect(findSurplusSprite(createIndexedPool(3), 3)).toBeUndefined();
});
