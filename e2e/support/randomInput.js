import { getRandom, getRandomIndex } from '../../src/scenes/engine/random.worklet';
import { getCornerTouch, sendCommand } from './preview';
import { createRandomTouches, createTouchscreen } from './touchscreen';

const FINGER_COUNT = 10;
const MAX_DRAG_DISTANCE = 60;
const EVENTS_PER_CLOCK_STEP = 4;
const CLOCK_STEP_MS = 32;

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function visitBackground({ page, random }) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(getRandomIndex(random, 3000));
  await setVisibility(page, 'visible');
}

// A lone finger that rests in the corner sometimes opens the PIN pad, which later touches then hit.
async function restInCorner({ page, random, touchscreen }) {
  await touchscreen.releaseAll();
  await touchscreen.press(getCornerTouch(page));
  await page.clock.fastForward(getRandomIndex(random, 2300));
}

function changeFinger({ page, random, touchscreen }) {
  const id = getRandomIndex(random, FINGER_COUNT);
  const touch = touchscreen.getTouch(id);
  if (!touch) {
    return touchscreen.press({ ...createRandomTouches(page, random, 1)[0], id });
  }
  if (getRandom(random, 0, 1) < 0.5) {
    return touchscreen.release(id);
  }
  const getOffset = () => getRandom(random, -MAX_DRAG_DISTANCE, MAX_DRAG_DISTANCE);
  return touchscreen.move({ id, x: touch.x + getOffset(), y: touch.y + getOffset() });
}

const ACTIONS = [
  { percent: 92, run: changeFinger },
  { percent: 3, run: ({ page }) => sendCommand(page, 'pressBack') },
  { percent: 2, run: ({ touchscreen }) => touchscreen.cancelAll() },
  { percent: 2, run: visitBackground },
  { percent: 1, run: restInCorner },
].flatMap(({ percent, run }) => new Array(percent).fill(run));

/** Sends seeded touches, drags, cancels, back presses and background changes on a paused clock. */
export async function sendRandomInput(page, { seed, eventCount }) {
  const random = { seed };
  const touchscreen = await createTouchscreen(page);
  for (let eventNumber = 1; eventNumber <= eventCount; eventNumber++) {
    const runAction = ACTIONS[getRandomIndex(random, ACTIONS.length)];
    await runAction({ page, random, touchscreen });
    if (eventNumber % EVENTS_PER_CLOCK_STEP === 0) {
      await page.clock.runFor(CLOCK_STEP_MS);
    }
  }
  await touchscreen.releaseAll();
}
