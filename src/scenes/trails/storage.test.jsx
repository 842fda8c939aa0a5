import { advanceTime, pressRole, sendTouches, startPlay } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

async function drawStroke() {
  sendTouches('down', [{ id: 0, x: 40, y: 300 }]);
  for (let x = 80; x <= 280; x += 40) {
    sendTouches('move', [{ id: 0, x, y: 300 }]);
    await advanceTime(50);
  }
  sendTouches('up', [{ id: 0, x: 280, y: 300 }]);
}

test.each([
  ['glow', /Calm/],
  ['fingerpaint', /Playful/],
])('drawing in %s writes nothing to storage between heartbeats', async (screenKey, tabName) => {
  const { storage, phone } = await renderApp();
  await pressRole('tab', tabName);
  await startPlay({ screenKey });
  const setSpy = jest.spyOn(storage, 'set');

  await drawStroke();
  await advanceTime(3000);

  // The sounds show that the scene received the touches.
  expect(phone.audioContext.sources).not.toEqual([]);
  expect(setSpy).not.toHaveBeenCalled();
});
