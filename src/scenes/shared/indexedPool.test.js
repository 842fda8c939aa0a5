import { createIndexedPool, spawnLeastRecentSprite } from './indexedPool.worklet';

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
