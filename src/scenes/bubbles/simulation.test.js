import { createFakeAudioContext } from '../../../test/fakeAudioContext';
import {
  createEmptySceneDriver,
  createSceneDriver,
  FRAME_MS,
  sendRandomTouch,
} from '../../../test/sceneDriver';
import { createMixer } from '../../audio/mixer';
import { spawnBubble } from './bubbles.worklet';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';
import { insertToy, TOY_KINDS } from './toys.worklet';

const WHALE_POINT = { x: 240, y: 740 };

function addBubble(driver, fields) {
  return spawnBubble(driver.state, {
    x: 200,
    y: 300,
    radius: 50,
    ageS: 2,
    hasTriedToy: true,
    ...fields,
  });
}

function popToy(driver, kind) {
  const toy = driver.state.sprites.toys[TOY_KINDS.indexOf(kind)];
  insertToy(driver.state, toy, addBubble(driver, { x: 120 }));
  driver.advance(FRAME_MS);
  driver.press({ x: 120, y: 300 });
  return toy;
}

describe('blowing', () => {
  test('a touch on open sky blows a bubble 70 across under the finger', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press({ x: 100, y: 300 });

    expect(driver.getActiveSprites('largeBubbles')).toMatchObject([{ x: 100, y: 300, radius: 35 }]);
  });

  test('holding inflates the bubble to 190 across', () => {
    const driver = createEmptySceneDriver(simulation);

    driver.press({ x: 200, y: 300 });
    driver.advance(10_000);

    expect(2 * driver.getActiveSprites('largeBubbles')[0].radius).toBeCloseTo(190, 1);
  });

  test('lifting the finger lets the bubble rise', () => {
    const driver = createEmptySceneDriver(simulation);
    driver.press({ x: 200, y: 300 });

    driver.release();
    driver.advance(2000);

    expect(driver.getActiveSprites('largeBubbles')[0].y).toBeLessThan(220);
  });

  test.each([
    [false, 10],
    [true, 4],
  ])(
    'with reduceMotion %s, a drag of 350 leaves %i small bubbles',
    (reduceMotion, expectedCount) => {
      const driver = createEmptySceneDriver(simulation, { reduceMotion });
      driver.press({ x: 20, y: 300 });

      driver.move({ x: 370, y: 300 });

      expect(driver.getActiveSprites('smallBubbles')).toHaveLength(expectedCount);
    },
  );

  test('a held bubble survives 50 more taps', () => {
    const driver = createEmptySceneDriver(simulation);
    driver.press({ id: 1, x: 60, y: 60 });

    for (let tap = 0; tap < 50; tap++) {
      driver.press({ x: 300, y: 500 });
    }

    expect(driver.getActiveSprites('largeBubbles').filter(bubble => bubble.x === 60)).toHaveLength(
      1,
    );
  });
});

describe('popping', () => {
  test.each([
    [66, 1],
    [67, 0],
  ])(
    'a touch %i from the centre of a bubble of radius 50 makes %i bursts',
    (distance, expectedCount) => {
      const driver = createEmptySceneDriver(simulation);
      addBubble(driver, { x: 200, radius: 50 });

      driver.press({ x: 200 + distance, y: 300 });

      expect(driver.getActiveSprites('droplets')).toHaveLength(expectedCount);
    },
  );

  test('pops only the topmost of two overlapping bubbles', () => {
    const driver = createEmptySceneDriver(simulation);
    const bubbles = [addBubble(driver), addBubble(driver)];

    driver.press({ x: 200, y: 300 });

    expect(bubbles.map(bubble => bubble.isActive)).toEqual([true, false]);
  });

  test.each([
    [15, 'popC6'],
    [50, 'popG5'],
    [95, 'popG4'],
  ])('a bubble of radius %i sounds %s', (radius, expectedSound) => {
    const driver = createEmptySceneDriver(simulation);
    addBubble(driver, { radius });

    driver.press({ x: 200, y: 300 });

    expect(driver.takeSounds()).toEqual([expectedSound]);
  });

  test('a finger that began by popping pops what it sweeps across', () => {
    const driver = createEmptySceneDriver(simulation);
    addBubble(driver, { y: 100 });
    addBubble(driver, { y: 300 });
    addBubble(driver, { y: 500 });
    driver.press({ x: 200, y: 100 });

    driver.move({ x: 200, y: 500 });

    expect(driver.getActiveSprites('largeBubbles')).toHaveLength(0);
  });

  test('a finger that began by blowing pops nothing', () => {
    const driver = createEmptySceneDriver(simulation);
    const bubble = addBubble(driver);
    driver.press({ x: 200, y: 100 });

    driver.move({ x: 200, y: 300 });

    expect(bubble.isActive).toBe(true);
  });
});

describe('floating', () => {
  test('a small bubble rises faster than a large one', () => {
    const driver = createEmptySceneDriver(simulation);
    const smallBubble = addBubble(driver, { x: 50, radius: 15 });
    const largeBubble = addBubble(driver, { x: 260, radius: 90 });

    driver.advance(3000);

    expect(smallBubble.y).toBeLessThan(largeBubble.y);
  });

  test('overlapping bubbles separate', () => {
    const driver = createEmptySceneDriver(simulation);
    const leftBubble = addBubble(driver, { x: 180 });
    const rightBubble = addBubble(driver, { x: 210 });

    driver.advance(2000);

    expect(rightBubble.x - leftBubble.x).toBeGreaterThan(95);
  });

  test('the side edge pushes a bubble inward', () => {
    const driver = createEmptySceneDriver(simulation);
    const bubble = addBubble(driver, { x: 0 });

    driver.advance(2000);

    expect(bubble.x).toBeGreaterThan(45);
  });
});

describe('toys', () => {
  test('about one large bubble in four holds a toy', () => {
    const driver = createEmptySceneDriver(simulation);
    let toyCount = 0;

    for (let trial = 0; trial < 1000; trial++) {
      const bubble = addBubble(driver, { hasTriedToy: false });
      driver.advance(FRAME_MS);
      const toys = driver.getActiveSprites('toys');
      toyCount += toys.length;
      [bubble, ...toys].forEach(sprite => Object.assign(sprite, { isActive: false }));
    }

    expect(toyCount / 1000).toBeCloseTo(0.25, 1);
  });

  test('a released star leaves at the top', () => {
    const driver = createEmptySceneDriver(simulation);
    const star = popToy(driver, 'star');

    driver.advance(4000);

    expect(star.y).toBeLessThan(0);
  });

  test('a released fish dives into the sea', () => {
    const driver = createEmptySceneDriver(simulation);
    const fish = popToy(driver, 'fish');

    driver.advance(4000);

    expect(fish).toMatchObject({ phase: 'diving', isActive: false });
  });

  test('a released duck paddles off the side', () => {
    const driver = createEmptySceneDriver(simulation);
    const duck = popToy(driver, 'duck');

    driver.advance(15_000);

    expect(duck.phase).toBe('paddling');
    expect(duck.x).toBeGreaterThan(390);
  });
});

describe('whale', () => {
  test.each([
    [false, 7],
    [true, 3],
  ])('with reduceMotion %s, a touch spouts %i bubbles', (reduceMotion, expectedCount) => {
    const driver = createEmptySceneDriver(simulation, { reduceMotion });

    driver.press(WHALE_POINT);

    expect(driver.getActiveSprites('smallBubbles')).toHaveLength(expectedCount);
  });

  test.each([false, true])(
    'with reduceMotion %s, an untouched sky always has a large bubble',
    reduceMotion => {
      const driver = createSceneDriver(simulation, { reduceMotion });

      const bubbleCounts = driver.sample(
        120,
        () => driver.getActiveSprites('largeBubbles').length,
        { intervalMs: 1000 },
      );

      expect(bubbleCounts).not.toContain(0);
    },
  );
});

describe('after 60 minutes of seeded random touches', () => {
  const STEP_MS = 50;
  const driver = createSceneDriver(simulation);
  let context;

  beforeAll(() => {
    context = createFakeAudioContext();
    const mixer = createMixer(context, { ceiling: 1, sounds });
    const random = { seed: 11 };
    for (let elapsedMs = 0; elapsedMs < 3_600_000; elapsedMs += STEP_MS) {
      sendRandomTouch(driver, random);
      driver.advance(STEP_MS, STEP_MS);
      jest.advanceTimersByTime(STEP_MS);
      driver.takeSounds().forEach(mixer.playSound);
    }
  });

  test('the pools have their initial size', () => {
    expect(driver.getPoses()).toHaveLength(createSceneDriver(simulation).getPoses().length);
  });

  test('at most ten voices, and ten that fade out, are connected', () => {
    expect(context.getConnectedSources().length).toBeLessThanOrEqual(20);
  });
});
