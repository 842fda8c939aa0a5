import { createSceneDriver, FRAME_MS } from '../../../test/sceneDriver';
import { KEY_NOTES } from './scale.worklet';
import { simulation } from './simulation.worklet';

const KEY_Y = { C5: 770, D5: 630, E5: 490, G5: 350, A5: 210, C6: 70 };

function createDriver(options) {
  return createSceneDriver(simulation, { group: 'playful', ...options });
}

function createTouch(note, id = 0) {
  return { id, x: 195, y: KEY_Y[note] };
}

function getDownNotes({ state }) {
  return state.sprites.keys.filter(key => key.y > key.restY + 5).map(key => KEY_NOTES[key.index]);
}

function getSingingNotes({ state }) {
  return KEY_NOTES.filter((_, index) => state.sprites.mouths[index].isActive);
}

describe('layout', () => {
  test('in portrait, the notes ascend from the bottom', () => {
    const driver = createDriver();

    [770, 630, 490, 350, 210, 70].forEach(y => driver.press({ x: 195, y }));

    expect(driver.takeSounds()).toEqual(['C5', 'D5', 'E5', 'G5', 'A5', 'C6']);
  });

  test('in landscape, the notes ascend from the left', () => {
    const driver = createDriver({ width: 874, height: 607 });

    [70, 220, 360, 510, 650, 800].forEach(x => driver.press({ x, y: 300 }));

    expect(driver.takeSounds()).toEqual(['C5', 'D5', 'E5', 'G5', 'A5', 'C6']);
  });

  test('a touch in the margin plays the nearest key', () => {
    const driver = createDriver();

    driver.press({ x: 0, y: 0 });
    driver.press({ x: 390, y: 844 });

    expect(driver.takeSounds()).toEqual(['C6', 'C5']);
  });
});

describe('pressing', () => {
  test('a chord holds each of its keys down', () => {
    const driver = createDriver();

    ['C5', 'E5', 'G5'].forEach((note, id) => driver.press(createTouch(note, id)));
    driver.advance(2000);

    expect(getDownNotes(driver)).toEqual(['C5', 'E5', 'G5']);
  });

  test('a tap shorter than a frame sinks its key', () => {
    const driver = createDriver();

    driver.tap(createTouch('A5'));
    driver.advance(100);

    expect(getDownNotes(driver)).toEqual(['A5']);
  });

  test('a second finger sounds a key that is already held', () => {
    const driver = createDriver();
    driver.press(createTouch('D5', 0));
    driver.takeSounds();

    driver.press(createTouch('D5', 1));

    expect(driver.takeSounds()).toEqual(['D5']);
  });

  test('a key stays down until its last finger lifts', () => {
    const driver = createDriver();
    driver.press(createTouch('D5', 0));
    driver.press(createTouch('D5', 1));

    driver.release(0);
    driver.advance(2000);

    expect(getDownNotes(driver)).toEqual(['D5']);
  });

  test('a key does not rise between taps that are faster than three a second', () => {
    const driver = createDriver();

    const downNotes = Array.from({ length: 3 }, () => {
      driver.tap(createTouch('G5'));
      driver.advance(320);
      return getDownNotes(driver);
    });

    expect(downNotes).toEqual([['G5'], ['G5'], ['G5']]);
  });
});

describe('holding C while a second finger slides from D to E', () => {
  function holdAndSlide() {
    const driver = createDriver();
    driver.press(createTouch('C5', 0));
    driver.press(createTouch('D5', 1));
    driver.advance(200);
    driver.takeSounds();
    driver.move(createTouch('E5', 1));
    driver.advance(1000);
    return driver;
  }

  test('sounds E', () => {
    expect(holdAndSlide().takeSounds()).toEqual(['E5']);
  });

  test('leaves C and E down', () => {
    expect(getDownNotes(holdAndSlide())).toEqual(['C5', 'E5']);
  });

  test('leaves no key down after both touches are cancelled', () => {
    const driver = holdAndSlide();

    driver.release(0);
    driver.release(1);
    driver.advance(200);

    expect(getDownNotes(driver)).toEqual([]);
  });
});

describe('sliding', () => {
  test('a fast slide sounds every key that it crosses', () => {
    const driver = createDriver();

    driver.press(createTouch('D5'));
    driver.move(createTouch('A5'));

    expect(driver.takeSounds()).toEqual(['D5', 'E5', 'G5', 'A5']);
  });

  test('jitter across the border of two keys sounds only the first', () => {
    const driver = createDriver();

    driver.press({ x: 195, y: 424 });
    driver.move({ x: 195, y: 419 });

    expect(driver.takeSounds()).toEqual(['E5']);
  });
});

describe('singing', () => {
  test.each([false, true])('lasts as long as the note, with reduceMotion %s', reduceMotion => {
    const driver = createDriver({ reduceMotion });
    driver.press(createTouch('E5'));

    const singingNotes = [100, 600, 300].map(durationMs => {
      driver.advance(durationMs);
      return getSingingNotes(driver);
    });

    expect(singingNotes).toEqual([['E5'], ['E5'], []]);
  });

  test('a note floats up from the finger', () => {
    const driver = createDriver();

    driver.press({ x: 195, y: 490 });
    driver.advance(500);

    expect(driver.getActiveSprites('notes').map(note => Math.round(note.y))).toEqual([406]);
  });
});

test('every face blinks within 5 s without a touch', () => {
  const driver = createDriver();
  const blinkedEyes = new Set();

  for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += FRAME_MS) {
    driver.advance(FRAME_MS);
    driver.state.sprites.openEyes
      .filter(eyes => eyes.scaleY < 0.3)
      .forEach(eyes => blinkedEyes.add(eyes));
  }

  expect(blinkedEyes.size).toBe(6);
});
