import { createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { simulation } from './simulation.worklet';

function dragAcross(driver, y) {
  driver.press({ x: 20, y });
  driver.takeSounds();
  for (let x = 30; x <= 370; x += 10) {
    driver.move({ x, y });
    driver.advance(FRAME_MS);
  }
}

/** Returns `getValue()` after each 100 ms of `durationS`. */
function sampleValues(driver, durationS, getValue) {
  return driver.sample(10 * durationS, getValue, { intervalMs: 100, frameMs: 50 });
}

describe('lights', () => {
  test('a touch puts a light and a ring of sparkles under the finger', () => {
    const driver = createSceneDriver(simulation);

    driver.press({ x: 80, y: 700 });

    expect(['brushes', 'bursts'].flatMap(driver.getActiveSprites)).toMatchObject([
      { x: 80, y: 700 },
      { x: 80, y: 700 },
    ]);
  });

  test('a light swells under a resting finger', () => {
    const driver = createSceneDriver(simulation);

    driver.press({ x: 80, y: 700 });
    driver.advance(3000);

    expect(driver.getActiveSprites('brushes')[0].scaleX).toBeGreaterThan(1.35);
  });

  test('three fingers shimmer as a major chord', () => {
    const driver = createSceneDriver(simulation);

    [0, 1, 2].forEach(id => driver.press({ id, x: 80 + 90 * id, y: 700 }));

    expect(driver.takeSounds()).toEqual(['shimmerC5', 'shimmerE5', 'shimmerG5']);
  });

  test.each([
    [40, 'twinkleG6'],
    [800, 'twinkleG5'],
  ])('a drag at y %d plays %s', (y, expectedSound) => {
    const driver = createSceneDriver(simulation);

    dragAcross(driver, y);

    expect(driver.takeSounds()).toEqual([expectedSound]);
  });

  test.each([
    [6, false],
    [2, true],
  ])(
    'a drag across the screen sheds %d sparkles with reduceMotion %s',
    (expectedCount, reduceMotion) => {
      const driver = createSceneDriver(simulation, { reduceMotion });

      dragAcross(driver, 700);

      expect(driver.getActiveSprites('sparkles')).toHaveLength(expectedCount);
    },
  );
});

describe('the firefly', () => {
  test.each([false, true])('always has a trail, with reduceMotion %s', reduceMotion => {
    const driver = createSceneDriver(simulation, { reduceMotion });

    const tileCounts = sampleValues(
      driver,
      60,
      () => driver.getActiveSprites('fireflyTiles').length,
    );

    expect(tileCounts).not.toContain(0);
  });

  test.each([
    { width: 390, height: 692 },
    { width: 874, height: 607 },
  ])('stays 45 units inside a $width by $height scene', ({ width, height }) => {
    const driver = createSceneDriver(simulation, { width, height });
    const [firefly] = driver.state.sprites.firefly;

    const margins = sampleValues(driver, 180, () =>
      Math.min(firefly.x, firefly.y, width - firefly.x, height - firefly.y),
    );

    expect(Math.min(...margins)).toBeGreaterThan(45);
  });

  test('is upside down halfway through the twirl that a touch starts', () => {
    const driver = createSceneDriver(simulation);
    const [firefly] = driver.state.sprites.firefly;

    driver.press({ x: firefly.x, y: firefly.y });
    driver.advance(550);

    expect(firefly.rotation).toBeCloseTo(3.14, 0);
  });

  test('chimes when touched', () => {
    const driver = createSceneDriver(simulation);
    const [{ x, y }] = driver.state.sprites.firefly;

    driver.press({ x, y });

    expect(driver.takeSounds()).toEqual(['shimmerC5', 'firefly']);
  });

  test('does not restart its twirl on a second touch', () => {
    const driver = createSceneDriver(simulation);
    const [firefly] = driver.state.sprites.firefly;
    driver.press({ x: firefly.x, y: firefly.y });
    driver.advance(500);

    driver.press({ x: firefly.x, y: firefly.y });
    driver.advance(50);

    expect(firefly.rotation).toBeCloseTo(3.14, 0);
  });
});
