import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  CORNER_TOUCH,
  sendTouches,
  spendTimeInBackground,
  startPlay,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

async function renderHold(touch = CORNER_TOUCH) {
  const app = await renderApp();
  await startPlay();
  sendTouches('down', [touch]);
  return app;
}

function isPinPadOpen() {
  return screen.queryByText('Enter your PIN') !== null;
}

test.each([
  [1999, false],
  [2000, true],
])('after a hold of %i ms, the PIN pad is open: %s', async (durationMs, expected) => {
  await renderHold();

  await advanceTime(durationMs);

  expect(isPinPadOpen()).toBe(expected);
});

test.each([
  [499, false],
  [500, true],
])('after a hold of %i ms, the ring shows: %s', async (durationMs, expected) => {
  await renderHold();

  await advanceTime(durationMs);

  expect(screen.queryByRole('progressbar') !== null).toBe(expected);
});

test.each([
  [64, 576, true],
  [65, 576, false],
  [64, 575, false],
])('in a window 640 high, a hold at (%i, %i) opens the PIN pad: %s', async (x, y, expected) => {
  await renderHold({ id: 0, x, y });

  await advanceTime(2000);

  expect(isPinPadOpen()).toBe(expected);
});

test('leaving the foreground resets the hold', async () => {
  const { phone } = await renderHold();

  await spendTimeInBackground(phone, 100);
  await advanceTime(2000);

  expect(isPinPadOpen()).toBe(false);
});
