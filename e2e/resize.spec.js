import { expect, test } from '@playwright/test';
import { TEST_PIN } from '../dev/testPin';
import { enterPin, openHome, openPinPad, startPlay } from './support/preview';
import { createRandomTouches, createTouchscreen } from './support/touchscreen';

test('the new corner unlocks after a rotation under ten fingers', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openHome(page);
  await startPlay(page, 'piano');
  const portraitSprite = await page.getByTestId('sprite').first().elementHandle();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(...createRandomTouches(page, { seed: 1 }, 10));

  await page.setViewportSize({ width: 1180, height: 820 });
  await portraitSprite.waitForElementState('hidden');
  await touchscreen.releaseAll();
  await openPinPad(page);
  await enterPin(page, TEST_PIN);

  await expect(page.getByText('Unlocked early')).toBeVisible();
});
