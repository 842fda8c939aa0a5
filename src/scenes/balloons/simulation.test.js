import { createEmptySceneDriver, createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { getIntactBalloons, spawnBalloon } from './balloons.worklet';
import { simulation } from './simulation.worklet';

const CENTER = { x: 195, y: 420 };

function addBalloon(driver, fields) {
  return spawnBalloon(driver.state, { ...CENTER, size: 1, ageS: 2, ...fields });
}

describe('a touch on open sky', () => {
  test('inflates a balloon under the finger', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press(CENTER);

    expect(driver.getActiveSprites('balloons')).toMatchObject([{ x: 195, y: 420 }]);
  });

  test('plays the inflation sound', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press(CENTER);

    expect(driver.takeSounds()).toEqual(['inflate']);
  });

  test('inflates it to the largest size while held', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press(CENTER);
    driver.advance(8000);

    expect(driver.getActiveSprites('balloons')[0].scaleX).toBeCloseTo(1.8);
  });

  test('drags it', () => {
    const driver = createEmptySceneDriver(simulation);
    driver.press(CENTER);

    driver.move({ x: 195, y: 600 });
    driver.advance(1000);

    expect(driver.getActiveSprites('balloons')[0].y).toBeCloseTo(600);
  });

  test('lets it rise out of the scene after the finger lifts', () => {
    const driver = createEmptySceneDriver(simulation);
    driver.press(CENTER);

    driver.release();
    driver.advance(12_000);

    expect(driver.getActiveSprites('balloons')).toEqual([]);
  });

  test('deflates the oldest of ten balloons', () => {
    const driver = createEmptySceneDriver(simulation);
    const balloons = Array.from({ length: 10 }, (_, index) =>
      addBalloon(driver, { y: 100, ageS: 20 - index }),
    );

    driver.press(CENTER);

    expect(balloons.filter(({ phase }) => phase === 'deflating')).toMatchObject([{ index: 0 }]);
  });
});

describe('a touch on a balloon', () => {
  test('pops it within 150 ms', () => {
    const driver = createEmptySceneDriver(simulation);
    addBalloon(driver);

    driver.press({ x: 260, y: 420 });
    driver.advance(150);

    expect(driver.getActiveSprites('balloons')).toEqual([]);
  });

  test.each([
    [1, 'popSmall'],
    [1.8, 'popHuge'],
  ])('of size %s plays %s', (size, soundName) => {
    const driver = createEmptySceneDriver(simulation);
    addBalloon(driver, { size });

    driver.press(CENTER);

    expect(driver.takeSounds()).toEqual([soundName]);
  });

  test('drops its string', () => {
    const driver = createEmptySceneDriver(simulation);
    addBalloon(driver);
    driver.advance(FRAME_MS);

    driver.press(CENTER);
    driver.advance(600);

    expect(driver.getActiveSprites('strings')[0].y).toBeGreaterThan(560);
  });

  test('blows its neighbour away', () => {
    const driver = createEmptySceneDriver(simulation);
    addBalloon(driver, { x: 100 });
    const neighbor = addBalloon(driver, { x: 220 });

    driver.press({ x: 100, y: 420 });
    driver.advance(500);

    expect(neighbor.x).toBeGreaterThan(240);
  });

  test('also pops the balloons that the finger sweeps across', () => {
    const driver = createEmptySceneDriver(simulation);
    addBalloon(driver);
    addBalloon(driver, { y: 700 });

    driver.press(CENTER);
    driver.move({ x: 195, y: 700 });

    expect(getIntactBalloons(driver.state)).toEqual([]);
  });

  test.each([
    { ageMs: 300, reduceMotion: false, phase: 'intact' },
    { ageMs: 400, reduceMotion: false, phase: 'popping' },
    { ageMs: 400, reduceMotion: true, phase: 'popping' },
  ])(
    'that is $ageMs ms old leaves it $phase, with reduceMotion $reduceMotion',
    ({ ageMs, reduceMotion, phase }) => {
      const driver = createEmptySceneDriver(simulation, { reduceMotion });
      driver.press(CENTER);
      driver.advance(ageMs);

      driver.press({ ...CENTER, id: 1 });

      expect(driver.state.sprites.balloons[0].phase).toBe(phase);
    },
  );
});

describe('confetti', () => {
  function popBalloon(options) {
    const driver = createEmptySceneDriver(simulation, options);
    addBalloon(driver);
    driver.press(CENTER);
    return driver;
  }

  test.each([
    [7, false],
    [3, true],
  ])('takes %s sprites with reduceMotion %s', (spriteCount, reduceMotion) => {
    expect(popBalloon({ reduceMotion }).getActiveSprites('confetti')).toHaveLength(spriteCount);
  });

  test('tumbles out of phase, so that both sides show at once', () => {
    const driver = popBalloon();

    driver.advance(900);

    const sides = driver.getActiveSprites('confetti').map(row => Math.sign(row.scaleY));
    expect(new Set(sides)).toEqual(new Set([-1, 1]));
  });

  test('falls below the balloon', () => {
    const driver = popBalloon();

    driver.advance(2000);

    expect(driver.getActiveSprites('confetti').filter(row => row.y > 440)).toHaveLength(7);
  });

  test('is gone after 2.3 s', () => {
    const driver = popBalloon();

    driver.advance(2300);

    expect(driver.getActiveSprites('confetti')).toEqual([]);
  });
});

test.each([false, true])(
  'an untouched sky always shows a balloon, with reduceMotion %s',
  reduceMotion => {
    const driver = createSceneDriver(simulation, { group: 'playful', reduceMotion });

    const visibleCounts = driver.sample(
      90,
      () => getIntactBalloons(driver.state).filter(({ y }) => y > 0 && y < 844).length,
      { intervalMs: 1000 },
    );

    expect(visibleCounts).not.toContain(0);
  },
);
