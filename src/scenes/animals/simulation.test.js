import { getPeak, SAMPLE_RATE, sliceSeconds } from '../../../test/audioAnalysis';
import { createSceneDriver } from '../../../test/sceneDriver';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

const ANIMALS = [
  { index: 0, callName: 'meow', touch: { x: 100, y: 200 } },
  { index: 1, callName: 'woof', touch: { x: 290, y: 200 } },
  { index: 2, callName: 'moo', touch: { x: 100, y: 620 } },
  { index: 3, callName: 'quack', touch: { x: 290, y: 620 } },
];
const [CAT, DOG] = ANIMALS;

function createDriver(options) {
  return createSceneDriver(simulation, { group: 'playful', ...options });
}

describe('calls', () => {
  test.each([
    ['meow', 0, 0],
    ['meow', 194, 421],
    ['woof', 390, 0],
    ['woof', 196, 421],
    ['moo', 0, 844],
    ['moo', 194, 423],
    ['quack', 390, 844],
    ['quack', 196, 423],
  ])('%s answers a touch in the corner of its quadrant at %i, %i', (callName, x, y) => {
    const driver = createDriver();

    driver.press({ x, y });

    expect(driver.takeSounds()).toEqual([callName]);
  });

  test('four fingers make all four animals call together', () => {
    const driver = createDriver();

    ANIMALS.forEach(({ touch }, id) => driver.press({ id, ...touch }));

    expect(driver.takeSounds()).toEqual(['meow', 'woof', 'moo', 'quack']);
  });

  test.each([
    [100, []],
    [350, ['meow']],
  ])('a second finger on the cat after %i ms requests %j', (delayMs, expectedSounds) => {
    const driver = createDriver();
    driver.press(CAT.touch);
    driver.takeSounds();
    driver.advance(delayMs);

    driver.press({ id: 1, ...CAT.touch });

    expect(driver.takeSounds()).toEqual(expectedSounds);
  });

  test('a slide into another quadrant makes its animal call', () => {
    const driver = createDriver();

    driver.press(CAT.touch);
    driver.move(DOG.touch);

    expect(driver.takeSounds()).toEqual(['meow', 'woof']);
  });

  test('jitter across a border does not make the neighbour call', () => {
    const driver = createDriver();

    driver.press({ x: 193, y: 200 });
    driver.move({ x: 198, y: 200 });

    expect(driver.takeSounds()).toEqual(['meow']);
  });
});

describe.each([false, true])('with reduceMotion %s, the mouth', reduceMotion => {
  /** Returns the mouth's opening and the call's amplitude in each frame after a touch. */
  function recordCall({ index, callName, touch }) {
    const samples = sounds[callName](SAMPLE_RATE);
    const driver = createDriver({ reduceMotion });
    driver.press(touch);
    const openings = driver.sample(100, ({ mouths }) => mouths[index].scaleY);
    return openings.map((opening, frameIndex) => ({
      opening,
      amplitude: getPeak(sliceSeconds(samples, frameIndex / 60, (frameIndex + 1) / 60)),
    }));
  }

  test.each(ANIMALS)('is open while the $callName is loud', animal => {
    const loudFrames = recordCall(animal).filter(frame => frame.amplitude > 0.14);

    expect(new Set(loudFrames.map(frame => frame.opening > 0.5))).toEqual(new Set([true]));
  });

  test.each(ANIMALS)('is closed while the $callName is silent', animal => {
    const silentFrames = recordCall(animal).filter(frame => frame.amplitude === 0);

    expect(new Set(silentFrames.map(frame => frame.opening < 0.2))).toEqual(new Set([true]));
  });
});

describe('a touch', () => {
  test('makes only its own animal hop', () => {
    const driver = createDriver();

    driver.press(DOG.touch);
    driver.advance(100);

    const { animals } = driver.state.sprites;
    expect(animals.map(animal => animal.y < animal.groundY)).toEqual([false, true, false, false]);
  });

  test('in every frame lifts an animal by less than 40 units', () => {
    const driver = createDriver();

    const heights = driver.sample(120, ({ animals: [, dog] }) => {
      driver.press(DOG.touch);
      return dog.groundY - dog.y;
    });

    expect(Math.max(...heights)).toBeLessThan(40);
  });

  test('in every frame makes an animal hop three times in 2 s', () => {
    const driver = createDriver();

    const airborneFrames = driver.sample(120, ({ animals: [, dog] }) => {
      driver.press(DOG.touch);
      return dog.groundY - dog.y > 15;
    });

    expect(
      airborneFrames.filter((isAirborne, index) => isAirborne && !airborneFrames[index - 1]),
    ).toHaveLength(3);
  });

  test('keeps its animal smiling while it is held', () => {
    const driver = createDriver();

    driver.press(CAT.touch);
    driver.advance(5000);

    expect(driver.state.sprites.smilingEyes[CAT.index].isActive).toBe(true);
  });

  test('leaves no eyes closed 2 s after it ends', () => {
    const driver = createDriver();
    driver.press(CAT.touch);

    driver.release();
    driver.advance(2000);

    expect(driver.getActiveSprites('openEyes')).toHaveLength(4);
  });

  test('turns every face toward it', () => {
    const driver = createDriver();

    driver.press({ x: 190, y: 400 });
    driver.advance(500);

    expect(driver.state.sprites.faces.map(face => Math.sign(face.x))).toEqual([1, -1, 1, -1]);
  });

  test.each([
    ['in the sky spawns a treat at the finger', 60, 60],
    ['on a face spawns a treat at the top of the head', 200, 131],
  ])('%s', (_title, touchY, expectedY) => {
    const driver = createDriver();

    driver.press({ x: 290, y: touchY });

    expect(driver.getActiveSprites('bones').map(bone => Math.round(bone.startY))).toEqual([
      expectedY,
    ]);
  });
});

describe('without a touch', () => {
  test.each(['heads', 'leftEars', 'rightEars', 'tails'])('all four %s sway', poolName => {
    const frames = createDriver().sample(400, sprites =>
      sprites[poolName].map(part => part.rotation),
    );

    const ranges = ANIMALS.map(({ index }) => {
      const rotations = frames.map(frame => frame[index]);
      return Math.max(...rotations) - Math.min(...rotations);
    });

    expect(Math.min(...ranges)).toBeGreaterThan(0.1);
  });

  test('the animals wave in turn', () => {
    const wavingIndexes = createDriver().sample(420, ({ leftArms }) =>
      leftArms.findIndex(arm => arm.rotation > 1),
    );

    expect([...new Set(wavingIndexes.filter(index => index !== -1))]).toEqual([0, 1, 2, 3]);
  });
});
