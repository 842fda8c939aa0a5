import { getAttackMs, getLoudnessDb, getPeak, SAMPLE_RATE } from '../../test/audioAnalysis';
import { createSceneDriver, FRAME_MS, sendRandomTouch } from '../../test/sceneDriver';
import { getPlayScreen } from '../domain/playScreens';
import { SCENES } from './registry';

const TEN_FINGERS = Array.from({ length: 10 }, (_, id) => ({
  id,
  x: id % 2 ? 300 : 90,
  y: 60 + 78 * id,
}));
const OTHER_SCENE_SIZES = [
  { width: 390, height: 692 },
  { width: 874, height: 607 },
];

/** The engine's longest step: the hardest on an integrator, and the cheapest to simulate. */
const SLOW_FRAME_MS = 50;

/** Sends 60 random touch events a second, and returns the names of the requested sounds. */
function playRandomly(driver, durationMs, frameMs = FRAME_MS) {
  const random = { seed: 7 };
  const soundNames = new Set();
  const eventsPerFrame = Math.round(frameMs / FRAME_MS);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += frameMs) {
    for (let eventIndex = 0; eventIndex < eventsPerFrame; eventIndex++) {
      sendRandomTouch(driver, random);
    }
    driver.advance(frameMs, frameMs);
    driver.takeSounds().forEach(soundName => soundNames.add(soundName));
  }
  return [...soundNames];
}

function releaseAllFingers(driver) {
  TEN_FINGERS.forEach(({ id }) => driver.release(id));
}

/** Presses ten fingers in turn, and returns the ids of those that left the next frame unchanged. */
function findIgnoredFingers(driver) {
  return TEN_FINGERS.filter(touch => {
    const untouchedDriver = driver.clone();
    driver.press(touch);
    driver.advance(FRAME_MS);
    untouchedDriver.advance(FRAME_MS);
    return JSON.stringify(driver.getPoses()) === JSON.stringify(untouchedDriver.getPoses());
  }).map(touch => touch.id);
}

function collectLeafValues(value) {
  return value !== null && typeof value === 'object'
    ? Object.values(value).flatMap(collectLeafValues)
    : [value];
}

function isBoundedJsonValue(value) {
  if (typeof value === 'number') {
    return Math.abs(value) <= 2 ** 32;
  }
  return value === null || typeof value === 'string' || typeof value === 'boolean';
}

function findInvalidValues(state) {
  return collectLeafValues(state).filter(value => !isBoundedJsonValue(value));
}

function collectObjects(value) {
  return value !== null && typeof value === 'object'
    ? [value, ...Object.values(value).flatMap(collectObjects)]
    : [];
}

describe.each(Object.entries(SCENES))('%s', (screenKey, { simulation, sounds }) => {
  const { group, usesSound } = getPlayScreen(screenKey);
  const createDriver = options => createSceneDriver(simulation, { group, ...options });

  test('is populated in its first frame', () => {
    expect(createDriver().getPoses().filter(Boolean).length).toBeGreaterThan(0);
  });

  test('has fewer than 100 animated views', () => {
    expect(createDriver().getPoses().length).toBeLessThan(100);
  });

  test.each([false, true])(
    'moves in every second without a touch, with reduceMotion %s',
    reduceMotion => {
      const driver = createDriver({ reduceMotion });

      const frames = driver.sample(40, () => JSON.stringify(driver.getPoses()), {
        intervalMs: 1000,
      });

      expect(frames.findIndex((frame, index) => frame === frames[index + 1])).toBe(-1);
    },
  );

  test('is silent without a touch', () => {
    const driver = createDriver();

    driver.advance(30_000);

    expect(driver.takeSounds()).toEqual([]);
  });

  test('responds to each of ten fingers in the next frame', () => {
    expect(findIgnoredFingers(createDriver())).toEqual([]);
  });

  describe('after 210 s of random input', () => {
    let driver;
    let earlyValueCount;
    let requestedNames;

    beforeAll(() => {
      driver = createDriver();
      const earlyNames = playRandomly(driver, 30_000);
      earlyValueCount = collectLeafValues(driver.state).length;
      requestedNames = [...earlyNames, ...playRandomly(driver, 180_000, SLOW_FRAME_MS)];
    });

    test('has finite JSON state', () => {
      expect(findInvalidValues(driver.state)).toEqual([]);
    });

    test('has not grown its state since the first 30 s', () => {
      expect(collectLeafValues(driver.state).length / earlyValueCount).toBeLessThan(1.3);
    });

    test('has requested only sounds that it defines', () => {
      expect(Object.keys(sounds)).toEqual(expect.arrayContaining(requestedNames));
    });

    // An object that two states share is a module constant, which is frozen on the phone.
    test('shares no object with another state', () => {
      const otherDriver = createDriver();
      playRandomly(otherDriver, 2000);

      const otherObjects = new Set(collectObjects(otherDriver.state));

      expect(collectObjects(driver.state).filter(object => otherObjects.has(object))).toEqual([]);
    });

    test('responds to each of ten fingers, although its pools are full', () => {
      const releasedDriver = driver.clone();

      releaseAllFingers(releasedDriver);

      expect(findIgnoredFingers(releasedDriver)).toEqual([]);
    });

    test('holds no sprite once its touches end', () => {
      const releasedDriver = driver.clone();

      releaseAllFingers(releasedDriver);
      releasedDriver.advance(FRAME_MS);

      const sprites = Object.values(releasedDriver.state.sprites).flat();
      expect(sprites.filter(sprite => sprite.isActive && sprite.isHeld)).toEqual([]);
    });
  });

  test.each(OTHER_SCENE_SIZES)(
    'keeps finite JSON state under random input at $width by $height',
    size => {
      const driver = createDriver(size);

      playRandomly(driver, 60_000, SLOW_FRAME_MS);

      expect(findInvalidValues(driver.state)).toEqual([]);
    },
  );

  test('continues identically after a JSON round trip of its state', () => {
    const driver = createDriver();
    playRandomly(driver, 3000);
    const restoredDriver = driver.clone();

    playRandomly(driver, 3000);
    playRandomly(restoredDriver, 3000);

    expect(JSON.stringify(restoredDriver.getPoses())).toBe(JSON.stringify(driver.getPoses()));
  });

  test('moves the same at 60 and 120 Hz', () => {
    const [posesAt60Hz, posesAt120Hz] = [60, 120].map(rateHz => {
      const driver = createDriver();
      driver.press({ x: 120, y: 460 });
      driver.release();
      driver.advance(1150, 1000 / rateHz);
      return driver.getPoses();
    });

    const distances = posesAt60Hz.map((pose, index) => {
      const otherPose = posesAt120Hz[index];
      return pose && otherPose ? Math.hypot(pose.x - otherPose.x, pose.y - otherPose.y) : 0;
    });
    expect(Math.max(...distances)).toBeLessThan(4);
  });

  test('sounds on touch only if the catalogue says so', () => {
    expect(playRandomly(createDriver(), 5000).length > 0).toBe(usesSound);
  });
});

const SOUND_CASES = Object.entries(SCENES).flatMap(([screenKey, { sounds }]) =>
  Object.entries(sounds).map(([soundName, synthesize]) => [
    `${screenKey} sound ${soundName}`,
    synthesize(SAMPLE_RATE),
  ]),
);

describe.each(SOUND_CASES)('%s', (_title, samples) => {
  test('has an attack of at least 20 ms', () => {
    expect(getAttackMs(samples)).toBeGreaterThanOrEqual(20);
  });

  test('fades to zero in its last millisecond', () => {
    expect(getPeak(samples.subarray(-SAMPLE_RATE / 1000))).toBeLessThan(0.0005);
  });

  test('is within 3 dB of -23 dBFS', () => {
    expect(Math.abs(getLoudnessDb(samples) + 23)).toBeLessThanOrEqual(3);
  });

  test('leaves headroom for six voices', () => {
    expect(6 * getPeak(samples)).toBeLessThan(1);
  });
});
