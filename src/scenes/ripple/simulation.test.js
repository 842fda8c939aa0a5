import { createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { getDistance } from '../engine/math.worklet';
import { simulation } from './simulation.worklet';

const OPEN_WATER = { x: 200, y: 400 };
/** Behind the first fish, which starts at (195, 219) and faces right. */
const BEHIND_FISH = { x: 30, y: 219 };

/** Returns a driver without the initial ripple. */
function createAmbientOnlyDriver(options) {
  return createSceneDriver({ ...simulation, populateState: null }, options);
}

function getRings(driver) {
  return ['largeRings', 'mediumRings', 'smallRings'].flatMap(driver.getActiveSprites);
}

describe('rings', () => {
  test('a tap starts three rings under the finger', () => {
    const driver = createAmbientOnlyDriver();

    driver.tap(OPEN_WATER);

    expect(getRings(driver)).toMatchObject([OPEN_WATER, OPEN_WATER, OPEN_WATER]);
  });

  test('a tap starts one ring under reduce motion', () => {
    const driver = createAmbientOnlyDriver({ reduceMotion: true });

    driver.tap(OPEN_WATER);

    expect(getRings(driver)).toHaveLength(1);
  });

  test('a ring has faded out when it reaches its full size', () => {
    const driver = createAmbientOnlyDriver();
    driver.tap(OPEN_WATER);

    driver.advance(2380);

    expect(getRings(driver)[0]).toMatchObject({
      scaleX: expect.closeTo(1),
      opacity: expect.closeTo(0),
    });
  });

  test.each([
    [250, [1, 0.15]],
    [1000, [1, 1]],
  ])(
    'two taps %i ms apart start wide rings of peak opacities %j',
    (intervalMs, expectedOpacities) => {
      const driver = createAmbientOnlyDriver();

      driver.tap(OPEN_WATER);
      driver.advance(intervalMs);
      driver.tap(OPEN_WATER);

      expect(driver.getActiveSprites('largeRings').map(ring => ring.peakOpacity)).toEqual(
        expectedOpacities,
      );
    },
  );

  test('a drag leaves rings along its path', () => {
    const driver = createAmbientOnlyDriver();
    driver.press(OPEN_WATER);

    driver.move({ x: 350, y: 400 });

    expect(driver.getActiveSprites('smallRings').map(ring => Math.round(ring.x))).toEqual([
      200, 246, 292, 338,
    ]);
  });

  test('rings keep spreading from a finger that stays down', () => {
    const driver = createAmbientOnlyDriver();
    driver.press(OPEN_WATER);

    driver.advance(5000);

    expect(getRings(driver)).toMatchObject([OPEN_WATER, OPEN_WATER]);
  });

  test('a raindrop makes a ripple where it lands', () => {
    const driver = createAmbientOnlyDriver();
    driver.advance(6500);
    const [{ x, landingY }] = driver.getActiveSprites('raindrops');

    driver.advance(1000);

    expect(driver.getActiveSprites('largeRings')).toMatchObject([{ x, y: landingY }]);
  });
});

describe('fish', () => {
  test('a tail sways to both sides', () => {
    const driver = createAmbientOnlyDriver();

    const rotations = driver.sample(90, ({ fishTails }) => fishTails[0].rotation);

    expect([Math.min(...rotations), Math.max(...rotations)]).toEqual([
      expect.closeTo(-0.32),
      expect.closeTo(0.32),
    ]);
  });

  test('a fish turns back at the edge', () => {
    const driver = createAmbientOnlyDriver();

    driver.advance(10_000);

    expect(driver.state.sprites.fishSides[0].scaleX).toBe(-1);
  });

  test('a fish turns toward a tap behind it', () => {
    const driver = createAmbientOnlyDriver();

    driver.tap(BEHIND_FISH);
    driver.advance(700);

    expect(driver.state.sprites.fishSides[0].scaleX).toBe(-1);
  });

  test('a fish swims up to a finger that stays down', () => {
    const driver = createAmbientOnlyDriver();

    driver.press(BEHIND_FISH);
    driver.advance(2500);

    expect(getDistance(driver.state.sprites.fish[0], BEHIND_FISH)).toBeLessThan(100);
  });

  test('each fish swims to its nearest finger', () => {
    const driver = createAmbientOnlyDriver();

    driver.press({ id: 0, x: 300, y: 100 });
    driver.press({ id: 1, x: 100, y: 750 });

    expect(driver.state.sprites.fish.map(fish => fish.target.y)).toEqual([100, 750, 750, 100]);
  });

  test('a tapped fish faces the viewer', () => {
    const driver = createAmbientOnlyDriver();

    driver.tap(driver.state.sprites.fish[0]);
    driver.advance(1000);

    expect(driver.state.sprites.fishFaces[0]).toMatchObject({ x: 0, opacity: 1 });
  });

  test('a tablet, which has more fish, stays under 100 animated views', () => {
    expect(createAmbientOnlyDriver({ width: 874, height: 607 }).getPoses().length).toBeLessThan(
      100,
    );
  });
});

describe('lily pads', () => {
  test('a tap pushes a nearby pad away', () => {
    const driver = createAmbientOnlyDriver();
    const untouchedDriver = driver.clone();

    driver.tap({ x: 150, y: 92 });
    driver.advance(400);
    untouchedDriver.advance(400);

    expect(driver.state.sprites.pads[0].x - untouchedDriver.state.sprites.pads[0].x).toBeLessThan(
      -8,
    );
  });

  test('a tapped flower opens', () => {
    const driver = createAmbientOnlyDriver();

    driver.tap(driver.state.sprites.pads[0]);
    driver.advance(400);

    expect(driver.state.sprites.flowers[0].scaleX).toBeGreaterThan(1.5);
  });
});

describe('sounds', () => {
  test.each([
    ['water at the top', { x: 300, y: 0 }, 'dropC6'],
    ['water at the bottom', { x: 60, y: 844 }, 'dropD5'],
    ['a fish', { x: 195, y: 219 }, 'fish'],
    ['a pad', { x: 52, y: 92 }, 'pad'],
  ])('a tap on %s has its own sound', (_target, point, soundName) => {
    const driver = createAmbientOnlyDriver();

    driver.tap(point);

    expect(driver.takeSounds()).toEqual([soundName]);
  });

  test('a fast drag drips five times a second', () => {
    const driver = createAmbientOnlyDriver();
    driver.press(OPEN_WATER);
    driver.takeSounds();

    const soundNames = Array.from({ length: 60 }, (_, frame) => {
      driver.move({ x: frame % 2 ? 50 : 350, y: 400 });
      driver.advance(FRAME_MS);
      return driver.takeSounds();
    }).flat();

    expect(soundNames).toEqual(Array(5).fill('dripE6'));
  });
});
