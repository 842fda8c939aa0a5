import { expect, test } from '@playwright/test';
import { createAudioRecorder } from './support/audioRecorder';
import { openHome, pauseClock, startPlay } from './support/preview';
import { createRandomTouches, createTouchscreen } from './support/touchscreen';

const SILENT_TAIL_S = 3;

/** Taps `getTouches()` every `intervalMs`, and returns the output's peak for each second. */
async function recordPlay(page, { screenKey, ceiling, durationS, intervalMs, getTouches }) {
  const recorder = await createAudioRecorder(page, durationS + SILENT_TAIL_S);
  await page.clock.install();
  await openHome(page, { settings: { lastVolumeCeiling: ceiling } });
  await startPlay(page, screenKey);
  await pauseClock(page);
  const touchscreen = await createTouchscreen(page);
  for (let elapsedMs = 0; elapsedMs < durationS * 1000; elapsedMs += intervalMs) {
    await touchscreen.press(...getTouches());
    await touchscreen.releaseAll();
    await page.clock.runFor(intervalMs);
    await recorder.renderFor(intervalMs);
  }
  return recorder.getPeaks();
}

function recordBubbles(page, { fingerCount, ...options }) {
  const random = { seed: 5 };
  const getTouches = () => createRandomTouches(page, random, fingerCount);
  return recordPlay(page, { screenKey: 'bubbles', durationS: 4, getTouches, ...options });
}

for (const ceiling of [0.05, 0.3, 1]) {
  test(`ten fingers in Bubbles are audible and stay under a ceiling of ${ceiling}`, async ({
    page,
  }) => {
    const peaks = await recordBubbles(page, { ceiling, fingerCount: 10, intervalMs: 100 });

    expect(Math.max(...peaks)).toBeGreaterThan(0.1 * ceiling);
    expect(Math.max(...peaks)).toBeLessThanOrEqual(Math.fround(ceiling));
  });
}

test('three fingers every 250 ms in Bubbles do not reach the clip', async ({ page }) => {
  const peaks = await recordBubbles(page, { ceiling: 1, fingerCount: 3, intervalMs: 250 });

  expect(Math.max(...peaks)).toBeLessThan(0.95);
});

test.describe('six piano keys ten times a second, with a ceiling of 30%', () => {
  const KEY_TOUCHES = [0, 1, 2, 3, 4, 5].map(id => ({ id, x: 195, y: 75 + 138 * id }));
  const PIANO_OPTIONS = {
    screenKey: 'piano',
    ceiling: 0.3,
    intervalMs: 100,
    getTouches: () => KEY_TOUCHES,
  };

  test('never exceed 30% of full scale', async ({ page }) => {
    const peaks = await recordPlay(page, { ...PIANO_OPTIONS, durationS: 10 });

    expect(Math.max(...peaks)).toBeGreaterThan(0.15);
    expect(Math.max(...peaks)).toBeLessThanOrEqual(Math.fround(0.3));
  });

  test('are silent 2 seconds after the last touch', async ({ page }) => {
    const peaks = await recordPlay(page, { ...PIANO_OPTIONS, durationS: 2 });

    expect(peaks.at(-1)).toBe(0);
  });
});
