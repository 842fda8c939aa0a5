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

  function endAllTouches(type) {
    activeTouches.clear();
    return dispatchTouches(type, []);
  }

  return {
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
