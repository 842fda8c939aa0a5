import { createEmptySceneDriver, createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { simulation } from './simulation.worklet';

test('the first frame shows a rainbow of three colours', () => {
  const driver = createSceneDriver(simulation, { group: 'playful' });

  const colorIndexes = driver.getActiveSprites('tiles').map(tile => tile.detail.colorIndex);

  expect(new Set(colorIndexes)).toEqual(new Set([0, 1, 3]));
});

describe('blobs', () => {
  test('a tap makes a splat under the finger', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.tap({ x: 120, y: 400 });
    driver.advance(FRAME_MS);

    expect(driver.getActiveSprites('splats')).toMatchObject([{ x: 120, y: 400 }]);
  });

  test('a tap that slips 15 units keeps its splat', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press({ x: 120, y: 400 });
    driver.move({ x: 135, y: 400 });
    driver.advance(1000);

    expect(driver.getActiveSprites('splats')).toHaveLength(1);
  });

  test('a resting finger that trembles keeps its splat', () => {
    const driver = createEmptySceneDriver(simulation);
    driver.press({ x: 120, y: 400 });

    for (let moveCount = 0; moveCount < 40; moveCount++) {
      driver.move({ x: moveCount % 2 ? 118 : 122, y: 400 });
      driver.advance(100);
    }

    expect(driver.getActiveSprites('splats')).toHaveLength(1);
  });

  test('holding spreads the splat to 1.5 times its size', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press({ x: 120, y: 400 });
    driver.advance(6000);

    expect(driver.getActiveSprites('splats')[0].scaleX).toBeCloseTo(1.5);
  });

  test('dragging retracts the splat', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press({ x: 120, y: 400 });
    driver.move({ x: 200, y: 400 });
    driver.advance(400);

    expect(driver.getActiveSprites('splats')).toEqual([]);
  });

  test.each([false, true])('a splat is gone within 4 s, with reduceMotion %s', reduceMotion => {
    const driver = createEmptySceneDriver(simulation, { reduceMotion });

    driver.tap({ x: 120, y: 400 });
    driver.advance(4000);

    expect(driver.getActiveSprites('splats')).toEqual([]);
  });

  test('each colour dabs on its own note', () => {
    const driver = createEmptySceneDriver(simulation);

    [60, 120, 180].forEach(x => driver.tap({ x, y: 400 }));

    expect(driver.takeSounds()).toEqual(['dabG4', 'dabA4', 'dabC5']);
  });

  test('a drag of 200 units adds one smear to its dab', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press({ x: 100, y: 400 });
    driver.move({ x: 300, y: 400 });
    driver.advance(400);

    expect(driver.takeSounds()).toEqual(['dabG4', 'smearA4']);
  });
});

describe('drips', () => {
  test('a touch on a drip releases its drop', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.tap({ x: 230, y: 40 });

    expect(driver.getActiveSprites('drops')).toMatchObject([{ colorIndex: 3 }]);
  });

  test('a drop lands below its drip as a blob of its colour', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.tap({ x: 230, y: 40 });
    driver.advance(3000);

    expect(driver.getActiveSprites('brushes')).toMatchObject([{ colorIndex: 3, x: 227.5 }]);
  });

  test('a drop replaces no blob when the pool is full', () => {
    const driver = createEmptySceneDriver(simulation);

    for (let tapCount = 0; tapCount < 12; tapCount++) {
      driver.tap({ x: 230, y: 40 });
    }
    driver.advance(2000);

    expect(driver.getActiveSprites('brushes').filter(brush => brush.y === 40)).toHaveLength(12);
  });

  test('a drop falls past the blobs that fingers hold', () => {
    const driver = createEmptySceneDriver(simulation);

    [40, 280, 430, 580, 730, 840].forEach((y, id) => driver.press({ id, x: 230, y }));
    driver.advance(2000);

    expect(driver.getActiveSprites('brushes')).toHaveLength(6);
  });

  test('drops land without a touch', () => {
    const driver = createSceneDriver(simulation, { group: 'playful' });

    driver.advance(20_000);

    expect(driver.getActiveSprites('splats').length).toBeGreaterThan(0);
  });
});
