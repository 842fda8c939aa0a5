import { getDominantFrequencyHz, SAMPLE_RATE, sliceSeconds } from '../../../test/audioAnalysis';
import { createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { CIRCLE_DIAMETER, HEAD_DIAMETER } from './butterflies.worklet';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

const FIRST_SHAPE = { x: 113, y: 574 };

function createDriver(options) {
  return createSceneDriver(simulation, { group: 'playful', ...options });
}

/** Returns a driver just after the last of `tapCount` taps on the first shape, 1 s apart. */
function tapFirstShape(tapCount) {
  const driver = createDriver();
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    driver.advance(1000);
    driver.tap(FIRST_SHAPE);
  }
  return driver;
}

function getPhases(driver) {
  return driver.state.sprites.shapes.map(shape => shape.phase);
}

describe('a touch', () => {
  test('advances only the nearest shape, however far it is', () => {
    const driver = createDriver();

    driver.press({ x: 5, y: 5 });

    expect(getPhases(driver)).toEqual(['square', 'square', 'circle']);
  });

  test('by several fingers at once advances a shape by one step', () => {
    const driver = createDriver();

    for (const id of [0, 1, 2]) {
      driver.press({ ...FIRST_SHAPE, id });
      driver.advance(2 * FRAME_MS);
    }

    expect(getPhases(driver)).toEqual(['circle', 'square', 'square']);
  });

  test('on a butterfly that is unfolding makes it swell', () => {
    const driver = tapFirstShape(2);
    driver.advance(500);

    driver.press(FIRST_SHAPE);
    driver.advance(100);

    expect(driver.state.sprites.butterflies[0].scaleX).toBeGreaterThan(1.1);
  });

  test('on a butterfly that is unfolding grows no square', () => {
    const driver = tapFirstShape(2);
    driver.advance(500);

    driver.press(FIRST_SHAPE);
    driver.advance(100);

    expect(getPhases(driver)).toEqual(['empty', 'square', 'square']);
  });

  test('where a butterfly has just left grows the next square at once', () => {
    expect(getPhases(tapFirstShape(3))).toEqual(['square', 'square', 'square']);
  });

  test('plays a higher note for each step from square to butterfly', () => {
    const soundNames = tapFirstShape(3).takeSounds();

    const [circleHz, butterflyHz, squareHz] = soundNames
      .filter(soundName => soundName !== 'flutter')
      .map(soundName =>
        getDominantFrequencyHz(sliceSeconds(sounds[soundName](SAMPLE_RATE), 0.1, 0.2)),
      );

    expect([squareHz, circleHz, butterflyHz]).toEqual([392, 523, 659]);
  });

  test('spins a flower beside it', () => {
    const driver = createDriver();

    driver.press({ x: 100, y: 780 });
    driver.advance(1000);

    expect(driver.state.sprites.flowers[0].rotation).toBeGreaterThan(3);
  });
});

describe('a square', () => {
  test('morphs into a circle over 0.5 s', () => {
    const roundnesses = tapFirstShape(1).sample(31, ({ shapes }) => shapes[0].detail.roundness);

    expect([roundnesses[0], roundnesses[5], roundnesses[30]]).toEqual([
      expect.closeTo(0.1),
      expect.closeTo(0.49),
      1,
    ]);
  });

  test('keeps one detail object while it is not morphing', () => {
    const details = createDriver().sample(120, ({ shapes }) => shapes[0].detail);

    expect(new Set(details).size).toBe(1);
  });

  test('regrows in a new colour 1.5 s after its butterfly left', () => {
    const driver = tapFirstShape(2);

    driver.advance(1550);

    expect(driver.state.sprites.shapes[0]).toMatchObject({
      opacity: 1,
      detail: { colorIndex: 3, roundness: 0 },
    });
  });

  test.each([
    { width: 390, height: 692 },
    { width: 607, height: 874 },
    { width: 874, height: 607 },
  ])('is wholly inside a scene of $width by $height', ({ width, height }) => {
    const { shapes } = createDriver({ width, height }).state.sprites;

    const margins = shapes.map(
      ({ x, y, scaleX }) => Math.min(x, y, width - x, height - y) - (CIRCLE_DIAMETER / 2) * scaleX,
    );

    expect(Math.min(...margins)).toBeGreaterThan(20);
  });
});

describe('a butterfly', () => {
  test('replaces the circle, with a head of the same size', () => {
    const driver = tapFirstShape(2);
    const { shapes, heads } = driver.state.sprites;
    const circleDiameter = CIRCLE_DIAMETER * shapes[0].scaleX;

    simulation.stepState(driver.state, 0);

    expect(shapes[0].opacity).toBe(0);
    expect((HEAD_DIAMETER * heads[0].scaleX) / circleDiameter).toBeCloseTo(1);
  });

  test('flaps its wings between half and full width', () => {
    const driver = tapFirstShape(2);
    driver.advance(1600);

    const wingScales = driver.sample(36, ({ foreWings }) => foreWings[0].scaleX);

    expect([Math.min(...wingScales), Math.max(...wingScales)]).toEqual([
      expect.closeTo(0.5, 1),
      expect.closeTo(1, 1),
    ]);
  });

  test('flies out of the top within 7 s', () => {
    const driver = tapFirstShape(2);

    driver.advance(7000);

    const [butterfly] = driver.state.sprites.butterflies;
    expect(butterfly.isActive).toBe(false);
    expect(butterfly.y).toBeLessThan(-100);
  });

  test('has shrunk away before the fastest taps reuse its sprite', () => {
    const driver = createDriver();
    const { shapes, butterflies } = driver.state.sprites;
    const reusedScales = [];

    for (let frame = 0; frame < 300; frame++) {
      const scales = butterflies.map(({ isActive, scaleX }) => (isActive ? scaleX : 0));
      shapes.forEach(({ x, y }) => driver.press({ x, y }));
      reusedScales.push(...scales.filter((_, index) => butterflies[index].ageS === 0));
      driver.advance(FRAME_MS);
    }

    expect(Math.max(...reusedScales)).toBe(0);
  });
});
