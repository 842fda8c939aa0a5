import { getRandom } from '../../src/scenes/engine/random.worklet';

/** Returns `count` touches anywhere on `page`. `random` is `{ seed }`, and advances. */
export function createRandomTouches(page, random, count) {
  const { width, height } = page.viewportSize();
  return Array.from({ length: count }, (_, id) => ({
    id,
    x: getRandom(random, 1, width - 1),
    y: getRandom(random, 1, height - 1),
  }));
}

/** Sends real multi-touch input to `page`. A touch is `{ id, x, y }`, in CSS pixels. */
export async function createTouchscreen(page) {
  const client = await page.context().newCDPSession(page);
  const activeTouches = new Map();
  const dispatchTouches = (type, touchPoints) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });

  function updateTouches(type, touches) {
    touches.forEach(touch => activeTouches.set(touch.id, touch));
    return dispatchTouches(type, [...activeTouches.values()]);
  }

  async function endAllTouches(type) {
    if (activeTouches.size > 0) {
      activeTouches.clear();
      await dispatchTouches(type, []);
    }
  }

  return {
    getTouch: id => activeTouches.get(id),
    press: (...touches) => updateTouches('touchStart', touches),
    move: (...touches) => updateTouches('touchMove', touches),
    release(id) {
      const touch = activeTouches.get(id);
      activeTouches.delete(id);
      return dispatchTouches('touchEnd', [touch]);
    },
    releaseAll: () => endAllTouches('touchEnd'),
    cancelAll: () => endAllTouches('touchCancel'),
  };
}
