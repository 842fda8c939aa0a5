import { createEmptySceneDriver, createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { simulation } from './simulation.worklet';

const TOUCH = { x: 120, y: 300 };

function createAmbientOnlyDriver() {
  return createSceneDriver({ ...simulation, populateState: undefined }, { group: 'playful' });
}

function createPressedDriver(options) {
  const driver = createEmptySceneDriver(simulation, options);
  driver.press(TOUCH);
  return driver;
}

describe('a touch', () => {
  test('shows a spark under the finger in the next frame', () => {
    const driver = createPressedDriver();

    driver.advance(FRAME_MS);

    const [spark] = driver.getActiveSprites('sparks');
    expect(spark).toMatchObject({ x: 120, y: 300, opacity: 1 });
    expect(spark.scaleX).toBeGreaterThan(0.5);
  });

  test('plays a ring, a star and a heart in turn', () => {
    const driver = createPressedDriver();

    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      driver.advance(4000);
      driver.press(TOUCH);
    }

    expect(driver.takeSounds()).toEqual(['ring', 'star', 'heart']);
  });

  test('on an opening bloom adds none once ten are active', () => {
    const driver = createPressedDriver();

    for (let tapCount = 0; tapCount < 15; tapCount++) {
      driver.tap(TOUCH);
    }

    expect(driver.getActiveSprites('blooms')).toHaveLength(10);
  });

  test('makes the moon laugh', () => {
    const driver = createPressedDriver();

    driver.advance(200);

    expect(driver.state.sprites.mouths[0].opacity).toBe(1);
  });

  test.each([
    [180, 1],
    [200, 2],
  ])('that drags %s units has opened %s blooms', (distance, bloomCount) => {
    const driver = createPressedDriver();

    driver.move({ x: 120, y: 300 + distance });

    expect(driver.getActiveSprites('blooms')).toHaveLength(bloomCount);
  });

  test.each([
    [16, false],
    [4, true],
  ])(
    'that is held for 830 ms emits %s glitter sprites, with reduceMotion %s',
    (spriteCount, reduceMotion) => {
      const driver = createPressedDriver({ reduceMotion });

      driver.advance(830);

      expect(driver.getActiveSprites('glitter')).toHaveLength(spriteCount);
    },
  );
});

describe('a bloom', () => {
  test.each([
    { ageMs: 600, opacities: [1, 0] },
    { ageMs: 1800, opacities: [0, 1] },
  ])('shows its rays and its embers at $opacities after $ageMs ms', ({ ageMs, opacities }) => {
    const driver = createPressedDriver();

    driver.advance(ageMs);

    const { blooms, embers } = driver.state.sprites;
    expect([blooms[0].opacity, embers[0].opacity]).toEqual(opacities);
  });

  test('droops faster as it ages', () => {
    const driver = createPressedDriver();

    const positionsY = [1000, 1000, 1000].map(durationMs => {
      driver.advance(durationMs);
      return Math.round(driver.state.sprites.embers[0].y);
    });

    expect(positionsY).toEqual([312, 348, 408]);
  });

  test('is gone after 3.3 s', () => {
    const driver = createPressedDriver();

    driver.advance(3300);

    expect([...driver.getActiveSprites('blooms'), ...driver.getActiveSprites('embers')]).toEqual(
      [],
    );
  });

  test('fades out early when ten newer ones open', () => {
    const driver = createPressedDriver();
    driver.advance(300);

    for (let id = 0; id < 10; id++) {
      driver.press({ id, x: 300, y: 200 + 50 * id });
    }
    driver.advance(200);

    expect(driver.state.sprites.blooms[0].opacity).toBeCloseTo(0.43);
  });
});

describe('a rocket', () => {
  test('climbs for 2.6 s and blooms at its target', () => {
    const driver = createAmbientOnlyDriver();
    driver.advance(1550);
    const [{ targetX, targetY }] = driver.getActiveSprites('rockets');

    driver.advance(2600);

    expect(driver.getActiveSprites('blooms')).toMatchObject([
      { x: expect.closeTo(targetX), startY: expect.closeTo(targetY) },
    ]);
  });

  test('bursts when it is touched', () => {
    const driver = createAmbientOnlyDriver();
    driver.advance(2500);
    const [{ x, y }] = driver.getActiveSprites('rockets');

    driver.press({ x, y });

    expect(driver.getActiveSprites('rockets')).toEqual([]);
  });

  test('is not launched into a sky with four blooms', () => {
    const driver = createAmbientOnlyDriver();
    [0, 1, 2, 3].forEach(id => driver.press({ ...TOUCH, id }));

    driver.advance(2000);

    expect(driver.getActiveSprites('rockets')).toEqual([]);
  });
});
