import { expect, test } from '@playwright/test';
import { TEST_PIN } from '../dev/testPin';
import {
  enterPin,
  getCornerTouch,
  openHome,
  openPinPad,
  pauseClock,
  readRecord,
  sendCommand,
  startPlay,
} from './support/preview';
import { createTouchscreen } from './support/touchscreen';

function getPinPad(page) {
  return page.getByRole('heading', { name: 'Enter your PIN' });
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openHome(page);
  await startPlay(page, 'bubbles');
});

test.describe('corner hold', () => {
  let touchscreen;
  let corner;

  test.beforeEach(async ({ page }) => {
    await pauseClock(page);
    touchscreen = await createTouchscreen(page);
    corner = getCornerTouch(page);
    await touchscreen.press(corner);
  });

  test('shows only the ring after 1 second', async ({ page }) => {
    await page.clock.runFor(1000);

    await expect(page.getByRole('progressbar', { name: 'Unlock' })).toBeVisible();
    await expect(getPinPad(page)).toBeHidden();
  });

  test('opens the PIN pad after 2 seconds', async ({ page }) => {
    await page.clock.runFor(2000);

    await expect(getPinPad(page)).toBeVisible();
  });

  test('survives a movement of 23 pt', async ({ page }) => {
    await page.clock.runFor(1500);
    await touchscreen.move({ ...corner, x: corner.x + 23 });
    await page.clock.runFor(500);

    await expect(getPinPad(page)).toBeVisible();
  });

  const interruptions = {
    'a movement of 25 pt': () => touchscreen.move({ ...corner, x: corner.x + 25 }),
    'a release': () => touchscreen.releaseAll(),
    'a cancelled touch': () => touchscreen.cancelAll(),
    'a second finger': () => touchscreen.press({ id: 1, x: 200, y: 300 }),
    'four more fingers': () =>
      touchscreen.press(...[1, 2, 3, 4].map(id => ({ id, x: 80 * id, y: 500 }))),
  };
  for (const [title, interruptHold] of Object.entries(interruptions)) {
    test(`resets after ${title}`, async ({ page }) => {
      await page.clock.runFor(1500);
      await interruptHold();
      await page.clock.runFor(3000);

      await expect(getPinPad(page)).toBeHidden();
    });
  }
});

test('back presses and edge swipes leave the session running', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);

  for (const edge of [
    { x: 1, y: 400 },
    { x: 389, y: 400 },
    { x: 195, y: 1 },
    { x: 195, y: 843 },
  ]) {
    await sendCommand(page, 'pressBack');
    await touchscreen.press({ id: 0, ...edge });
    await touchscreen.move({ id: 0, x: 195, y: 400 });
    await touchscreen.releaseAll();
  }

  await expect(page.getByRole('button')).toHaveAccessibleName('Unlock');
  expect(await readRecord(page, 'activeSession')).toMatchObject({ state: 'running' });
});

test('an expired session stays locked across a relaunch until the PIN is entered', async ({
  page,
}) => {
  await page.clock.fastForward('13:00');
  await page.getByText('All done').waitFor();

  await page.reload();
  await page.getByText('All done').waitFor();
  await openPinPad(page);
  await enterPin(page, TEST_PIN);

  await expect(page.getByRole('heading', { name: '10 minutes' })).toBeVisible();
});
