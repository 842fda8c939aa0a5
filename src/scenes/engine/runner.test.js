import { createSceneDriver } from '../../../test/sceneDriver';
import { getParticleCount } from './motion.worklet';

function createSpyDriver(options) {
  const simulation = {
    createState: () => ({ sprites: {} }),
    stepState() {},
    spawnAmbient: jest.fn(),
    handleTouchDown: jest.fn(),
    handleTouchMove: jest.fn(),
    handleTouchUp: jest.fn(),
  };
  return { simulation, driver: createSceneDriver(simulation, options) };
}

test.each([
  ['calm', 20],
  ['playful', 40],
])('a %s scene spawns %i ambient events a minute', (group, expectedCount) => {
  const { driver, simulation } = createSpyDriver({ group });

  driver.advance(60_100);

  expect(simulation.spawnAmbient).toHaveBeenCalledTimes(expectedCount);
});

test('reduce motion halves the speed', () => {
  const { driver } = createSpyDriver({ reduceMotion: true });

  driver.advance(10_000);

  expect(driver.state.timeS).toBeCloseTo(5);
});

test.each([
  [10, 4],
  [1, 1],
])('reduce motion turns %i particles into %i', (fullCount, expectedCount) => {
  const { driver } = createSpyDriver({ reduceMotion: true });

  expect(getParticleCount(driver.state.motion, fullCount)).toBe(expectedCount);
});

test('a frame of 5 seconds advances the scene by 50 ms', () => {
  const { driver } = createSpyDriver();

  driver.advance(5000, 5000);

  expect(driver.state.timeS).toBe(0.05);
});

test('a touch-down with an id that is still down releases the earlier pointer', () => {
  const { driver, simulation } = createSpyDriver();
  driver.press({ id: 3, x: 10, y: 10 });

  driver.press({ id: 3, x: 90, y: 90 });

  expect(simulation.handleTouchUp).toHaveBeenCalledWith(driver.state, { id: 3, x: 10, y: 10 });
});

test('ignores a move of a pointer that is not down', () => {
  const { driver, simulation } = createSpyDriver();

  driver.move({ id: 3, x: 10, y: 10 });

  expect(simulation.handleTouchMove).not.toHaveBeenCalled();
});
