import { expect, test } from '@playwright/test';
import {
  enterPin,
  openHome,
  openPinPad,
  openPreview,
  pressButton,
  startPlay,
} from './support/preview';

test('a fresh install leads through a whole session to its summary', async ({ page }) => {
  await page.clock.install();
  await openPreview(page);
  await page.getByLabel("Child's name (optional)").fill('Mila');
  await pressButton(page, 'Continue');
  await enterPin(page, '004200');
  await enterPin(page, '004200');
  await startPlay(page, 'bubbles');

  await page.clock.fastForward('13:00');
  await openPinPad(page);
  await enterPin(page, '004200');

  await expect(page.getByRole('heading', { name: '10 minutes' })).toBeVisible();
  await expect(page.getByText('of play for Mila')).toBeVisible();
});

test('five wrong PINs show the countdown', async ({ page }) => {
  await openHome(page);
  await startPlay(page, 'bubbles');
  await openPinPad(page);

  for (let attempt = 0; attempt < 5; attempt++) {
    await enterPin(page, '1111');
  }

  await expect(page.getByText(/^Try again in 0:\d\d$/)).toBeVisible();
});
