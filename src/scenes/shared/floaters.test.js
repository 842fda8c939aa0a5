import { createSceneDriver } from '../../../test/sceneDriver';
import { createPool, stepPool } from '../engine/sprites.worklet';
import { spawnFloater, stepFloater } from './floaters.worklet';

const simulation = {
  createState: () => ({ sprites: { floaters: createPool(10) } }),
  stepState: (state, deltaS) => stepPool(state, state.sprites.floaters, stepFloater, deltaS),
  handleTouchDown: (state, pointer) => spawnFloater(state, state.sprites.floaters, pointer),
};

test('a floater is gone after 1.5 s', () => {
  const driver = createSceneDriver(simulation);

  driver.press({ x: 200, y: 400 });
  driver.advance(1500);

  expect(driver.getActiveSprites('floaters')).toEqual([]);
});

test('a floater at the edge drifts inward', () => {
  const driver = createSceneDriver(simulation);

  driver.press({ x: 0, y: 400 });
  driver.advance(500);

  expect(driver.getActiveSprites('floaters')[0].x).toBeGreaterThan(20);
});

test.each([
  [6, false],
  [2, true],
])(
  'a full pool of 10 thins to %i floaters, with reduceMotion %s',
  (expectedCount, reduceMotion) => {
    const driver = createSceneDriver(simulation, { reduceMotion });

    for (let id = 0; id < 10; id++) {
      driver.press({ id, x: 200, y: 200 + 50 * id });
    }
    driver.advance(700);

    expect(driver.getActiveSprites('floaters')).toHaveLength(expectedCount);
  },
);

test('taps on one point stop spawning once a quarter of the pool is active', () => {
  const driver = createSceneDriver(simulation);

  for (let tapCount = 0; tapCount < 10; tapCount++) {
    driver.tap({ x: 200, y: 400 });
  }

  expect(driver.getActiveSprites('floaters')).toHaveLength(3);
});
