import { expect, test } from '@playwright/test';
import { TEST_PIN } from '../dev/testPin';
import { PLAY_SCREENS } from '../src/domain/playScreens';
import {
  enterPin,
  openHome,
  openPinPad,
  pauseClock,
  readRecord,
  startPlay,
} from './support/preview';
import { sendRandomInput } from './support/randomInput';

const TOTAL_EVENT_COUNT = Number(process.env.STRESS_EVENT_COUNT ?? 2200);
const EVENTS_PER_SCREEN = Math.ceil(TOTAL_EVENT_COUNT / PLAY_SCREENS.length);
const TIMEOUT_PER_EVENT_MS = 500;

for (const [index, { key }] of PLAY_SCREENS.entries()) {
  test(`${key} keeps playing under random input until the PIN is entered`, async ({ page }) => {
    test.setTimeout(test.info().timeout + EVENTS_PER_SCREEN * TIMEOUT_PER_EVENT_MS);
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await page.clock.install();
    await openHome(page, { settings: { defaultTimerMin: 60 } });
    await startPlay(page, key);
    await pauseClock(page);

    await sendRandomInput(page, { seed: index + 1, eventCount: EVENTS_PER_SCREEN });
    await page.clock.resume();
    // The input may leave the PIN pad open with digits in it, until its timeout closes it.
    await page.getByRole('button', { name: 'Back to play' }).waitFor({ state: 'hidden' });

    expect(errors).toEqual([]);
    expect(await readRecord(page, 'activeSession')).toMatchObject({ state: 'running' });
    await openPinPad(page);
    await enterPin(page, TEST_PIN);
    await expect(page.getByText('Unlocked early')).toBeVisible();
  });
}
