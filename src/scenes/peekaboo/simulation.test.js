import { createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { simulation } from './simulation.worklet';
import { FRIEND_KINDS } from './turns.worklet';

const SKY_POINT = { x: 80, y: 720 };

/** Returns a driver after the bear's turn, with the bunny behind closed clouds. */
function createHiddenDriver() {
  const driver = createSceneDriver(simulation);
  driver.advance(6000);
  return driver;
}

function getFriendKind({ state }) {
  return FRIEND_KINDS[state.sprites.friends.findIndex(friend => friend.isActive)];
}

function getCloudDistance({ state }) {
  const [leftCloud, rightCloud] = state.sprites.sideClouds;
  return rightCloud.x - leftCloud.x;
}

function isBearInAir({ state }) {
  return state.sprites.friends[0].y < -68;
}

/** Returns the result of `getValue` in each frame of `durationMs`, without consecutive repeats. */
function recordChanges(driver, durationMs, getValue) {
  const values = driver.sample(Math.round(durationMs / FRAME_MS), () => getValue(driver));
  return values.filter((value, index) => value !== values[index - 1]);
}

function recordChangesUnderTaps(driver, durationMs, getValue) {
  return recordChanges(driver, durationMs, () => {
    driver.tap(SKY_POINT);
    return getValue(driver);
  });
}

describe('without a touch', () => {
  test('three friends take turns', () => {
    expect(recordChanges(createSceneDriver(simulation), 30_000, getFriendKind)).toEqual([
      'bear',
      'bunny',
      'panda',
      'bear',
    ]);
  });

  test('the clouds close and part again', () => {
    const areApart = driver => getCloudDistance(driver) > 250;

    expect(recordChanges(createSceneDriver(simulation), 10_000, areApart)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('a friend waves', () => {
    const isArmOut = ({ state }) => state.sprites.rightArms[0].rotation > 1;

    expect(recordChanges(createSceneDriver(simulation), 2000, isArmOut)).toEqual([
      false,
      true,
      false,
      true,
      false,
    ]);
  });

  test('a friend blinks', () => {
    const areEyesOpen = ({ state }) => state.sprites.openEyes[0].scaleY > 0.5;

    expect(recordChanges(createSceneDriver(simulation), 3200, areEyesOpen)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('the next friend takes over only when it is small enough to be out of sight', () => {
    const getBunnyScale = driver =>
      getFriendKind(driver) === 'bunny' && driver.state.sprites.friends[1].scaleY;

    const [, firstScale] = recordChanges(createSceneDriver(simulation), 6000, getBunnyScale);

    expect(firstScale).toBeLessThan(0.4);
  });
});

describe('a touch while the friend is hidden', () => {
  test('parts the clouds within 0.5 s', () => {
    const driver = createHiddenDriver();

    driver.tap(SKY_POINT);
    driver.advance(500);

    expect(getCloudDistance(driver)).toBeGreaterThan(300);
  });

  test("plays that friend's chime once", () => {
    const driver = createHiddenDriver();

    driver.tap(SKY_POINT);

    expect(recordChanges(driver, 1000, driver.takeSounds).flat()).toEqual(['bunnyChime']);
  });
});

describe('a touch while the friend is showing', () => {
  test('bounces the friend once', () => {
    const driver = createSceneDriver(simulation);

    driver.tap(SKY_POINT);

    expect(recordChanges(driver, 2000, isBearInAir)).toEqual([false, true, false]);
  });

  test("plays that friend's giggle", () => {
    const driver = createSceneDriver(simulation);

    driver.tap(SKY_POINT);

    expect(driver.takeSounds()).toEqual(['bearGiggle']);
  });
});

test('a touch while a friend is hiding reveals the next without a pause', () => {
  const driver = createSceneDriver(simulation);
  driver.advance(4300);

  driver.tap(SKY_POINT);
  driver.advance(1200);

  expect(driver.state.turn).toMatchObject({ friendIndex: 1, phase: 'showing' });
});

describe('a tap in every frame', () => {
  test('bounces the friend twice a second', () => {
    const changes = recordChangesUnderTaps(createSceneDriver(simulation), 3000, isBearInAir);

    expect(changes.filter(Boolean)).toHaveLength(6);
  });

  test('still gives each friend a turn', () => {
    expect(recordChangesUnderTaps(createSceneDriver(simulation), 25_000, getFriendKind)).toEqual([
      'bear',
      'bunny',
      'panda',
    ]);
  });
});

test('a touch on the friend makes a star under the finger', () => {
  const driver = createSceneDriver(simulation);

  driver.press({ x: 195, y: 380 });

  expect(driver.getActiveSprites('stars')).toMatchObject([{ startX: 195, startY: 380 }]);
});

test('a touch on open sky makes a puff under the finger', () => {
  const driver = createSceneDriver(simulation);

  driver.tap(SKY_POINT);

  expect(driver.getActiveSprites('puffs')).toMatchObject([{ startX: 80, startY: 720 }]);
});

test('a fifth simultaneous touch on open sky makes a star instead of a puff', () => {
  const driver = createSceneDriver(simulation);

  [0, 1, 2, 3, 4].forEach(id => driver.press({ id, ...SKY_POINT }));

  expect(['puffs', 'stars'].map(name => driver.getActiveSprites(name).length)).toEqual([4, 1]);
});

test('a drag leaves stars', () => {
  const driver = createSceneDriver(simulation);
  driver.press(SKY_POINT);

  driver.move({ x: 280, y: 720 });

  expect(driver.getActiveSprites('stars')).toHaveLength(4);
});

test('a touch on the sun swells it', () => {
  const driver = createSceneDriver(simulation);
  const [sun] = driver.state.sprites.sun;

  driver.press({ x: sun.x, y: sun.y });
  driver.advance(400);

  expect(sun.scaleX).toBeGreaterThan(1.1);
});
