import { createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { getDistance } from '../engine/math.worklet';
import { simulation } from './simulation.worklet';

/** To the right of the largest orb, and out of range of the one in the top left corner. */
const TOUCH_POINT = { x: 300, y: 480 };

function getGradientOpacities(driver) {
  return driver.state.sprites.gradients.map(gradient => gradient.opacity);
}

/** Returns each gradient's share of the visible colour, after compositing from back to front. */
function getGradientWeights(driver) {
  return getGradientOpacities(driver).reduce(
    (weights, opacity) => [...weights.map(weight => weight * (1 - opacity)), opacity],
    [],
  );
}

/** Returns the orbs after a finger has rested on TOUCH_POINT for 1 s, and after 1 s without it. */
function getOrbsWithAndWithoutTouch() {
  const driver = createSceneDriver(simulation);
  const untouchedDriver = driver.clone();
  driver.press(TOUCH_POINT);
  driver.advance(1000);
  untouchedDriver.advance(1000);
  return { touched: driver.state.sprites.orbs, untouched: untouchedDriver.state.sprites.orbs };
}

describe('without a touch', () => {
  test.each([
    [15, 1],
    [30, 2],
    [45, 3],
    [60, 0],
  ])('after %i s the background is palette %i', (elapsedS, paletteIndex) => {
    const driver = createSceneDriver(simulation);

    driver.advance(1000 * elapsedS, 50);

    expect(getGradientWeights(driver)[paletteIndex]).toBe(1);
  });

  test('the background changes by less than 1% in any 50 ms of its cycle', () => {
    const driver = createSceneDriver(simulation);

    const changes = Array.from({ length: 1220 }, () => {
      const previousWeights = getGradientWeights(driver);
      driver.advance(50, 50);
      return getGradientWeights(driver).map((weight, index) =>
        Math.abs(weight - previousWeights[index]),
      );
    });

    expect(Math.max(...changes.flat())).toBeLessThan(0.01);
  });

  test('an orb breathes', () => {
    const driver = createSceneDriver(simulation);

    const radii = driver.sample(60, ({ orbs }) => Math.round(orbs[0].radius), { intervalMs: 100 });

    expect([Math.min(...radii), Math.max(...radii)]).toEqual([76, 84]);
  });

  test('every orb is still whole on screen after two minutes', () => {
    const driver = createSceneDriver(simulation);

    driver.advance(120_000, 50);

    const edgeGaps = driver.state.sprites.orbs.map(
      ({ x, y, radius }) => Math.min(x, y, 390 - x, 844 - y) - radius,
    );
    expect(Math.min(...edgeGaps)).toBeGreaterThan(0);
  });
});

describe('a touch', () => {
  test('swells a nearby orb', () => {
    const { touched, untouched } = getOrbsWithAndWithoutTouch();

    expect(touched[0].radius - untouched[0].radius).toBeGreaterThan(8);
  });

  test('draws a nearby orb toward the finger', () => {
    const { touched, untouched } = getOrbsWithAndWithoutTouch();

    expect(
      getDistance(untouched[0], TOUCH_POINT) - getDistance(touched[0], TOUCH_POINT),
    ).toBeGreaterThan(20);
  });

  test('leaves a distant orb as it is', () => {
    const { touched, untouched } = getOrbsWithAndWithoutTouch();

    expect(touched[4]).toEqual(untouched[4]);
  });

  test('makes an orb smile, even if it ends within a frame', () => {
    const driver = createSceneDriver(simulation);

    driver.tap({ x: 113, y: 397 });
    driver.advance(500);

    expect(driver.state.sprites.orbFaces[0].opacity).toBe(1);
  });

  test('repeated five times a second keeps an orb swollen, so that it does not flash', () => {
    const driver = createSceneDriver(simulation);
    const [orb] = driver.state.sprites.orbs;

    const swells = Array.from({ length: 240 }, (_, frame) => {
      if (frame % 12 === 0) {
        driver.tap({ x: orb.x, y: orb.y });
      }
      driver.advance(FRAME_MS);
      return orb.swell.value;
    });

    expect(Math.min(...swells.slice(60))).toBeGreaterThan(0.9);
  });

  test('keeps a light under a moving finger', () => {
    const driver = createSceneDriver(simulation);
    driver.press(TOUCH_POINT);

    driver.move({ x: 100, y: 200 });
    driver.advance(3000);

    expect(driver.getActiveSprites('lights')).toMatchObject([
      { x: expect.closeTo(100), y: expect.closeTo(200) },
    ]);
  });

  test('on a fading light reuses it', () => {
    const driver = createSceneDriver(simulation);
    driver.tap(TOUCH_POINT);
    driver.advance(250);

    driver.press(TOUCH_POINT);

    expect(driver.getActiveSprites('lights')).toMatchObject([{ isHeld: true }]);
  });

  test('leaves no light 2 s after the lift', () => {
    const driver = createSceneDriver(simulation);
    driver.press(TOUCH_POINT);

    driver.release();
    driver.advance(2000);

    expect(driver.getActiveSprites('lights')).toEqual([]);
  });
});

describe.each([
  { reduceMotion: false, crossFade: 0.4, orbSpeed: 15, orbCount: 10, moteCount: 5 },
  { reduceMotion: true, crossFade: 0.2, orbSpeed: 7.5, orbCount: 4, moteCount: 2 },
])('with reduceMotion $reduceMotion', ({ reduceMotion, ...expected }) => {
  test(`the colour is ${expected.crossFade} of the way to the next palette after 6 s`, () => {
    const driver = createSceneDriver(simulation, { reduceMotion });

    driver.advance(6000);

    expect(getGradientWeights(driver)[1]).toBeCloseTo(expected.crossFade);
  });

  test(`an orb drifts ${expected.orbSpeed} units a second`, () => {
    const driver = createSceneDriver(simulation, { reduceMotion, width: 607, height: 874 });
    const [orb] = driver.state.sprites.orbs;
    driver.advance(2500);
    const start = { x: orb.x, y: orb.y };

    driver.advance(FRAME_MS);

    expect((1000 * getDistance(orb, start)) / FRAME_MS).toBeCloseTo(expected.orbSpeed, 0);
  });

  test(`the scene has ${expected.orbCount} orbs`, () => {
    expect(createSceneDriver(simulation, { reduceMotion }).getActiveSprites('orbs')).toHaveLength(
      expected.orbCount,
    );
  });

  test(`the first frame has ${expected.moteCount} motes`, () => {
    expect(
      createSceneDriver(simulation, { reduceMotion }).getActiveSprites('ambientMotes'),
    ).toHaveLength(expected.moteCount);
  });

  test(`a touch scatters ${expected.moteCount} motes`, () => {
    const driver = createSceneDriver(simulation, { reduceMotion });

    driver.press(TOUCH_POINT);

    expect(driver.getActiveSprites('touchMotes')).toHaveLength(expected.moteCount);
  });
});
