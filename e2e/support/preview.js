import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { TEST_SECURITY } from '../../dev/testPin';
import { getPlayScreen } from '../../src/domain/playScreens';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import en from '../../src/localization/en.json';
import { createTouchscreen } from './touchscreen';

export const PREVIEW_URL = pathToFileURL(
  path.join(__dirname, '../../dist/preview/index.html'),
).href;

/** Opens the app alone. `records` are stored once, so a reload keeps what the app wrote since. */
export async function openPreview(page, { records = {}, platform = 'android' } = {}) {
  await page.addInitScript(initialRecords => {
    if (localStorage.getItem('isSeeded') === null) {
      localStorage.setItem('isSeeded', 'true');
      for (const [key, value] of Object.entries(initialRecords)) {
        localStorage.setItem(`hushpop.${key}`, JSON.stringify(value));
      }
    }
  }, records);
  await page.goto(`${PREVIEW_URL}?fullscreen&platform=${platform}`);
}

/** Opens the app after First run, with the test PIN. */
export function openHome(page, { records, settings, platform } = {}) {
  return openPreview(page, {
    platform,
    records: {
      security: TEST_SECURITY,
      ...records,
      settings: { ...DEFAULT_SETTINGS, ...settings },
    },
  });
}

export function sendCommand(page, command, value) {
  return page.evaluate(message => window.postMessage(message, '*'), { command, value });
}

export function failWrites(page) {
  return sendCommand(page, 'setWriteFailure', true);
}

export function readRecord(page, key) {
  return page.evaluate(
    storageKey => JSON.parse(localStorage.getItem(storageKey)),
    `hushpop.${key}`,
  );
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Waits for `text`, and scrolls it into view. */
export function showText(page, text) {
  return page.getByText(text).scrollIntoViewIfNeeded();
}

/** Scrolls to the end of the page whose last content is `lastText`. */
export function scrollToEnd(page, lastText) {
  return page.getByText(lastText).evaluate(element => element.scrollIntoView());
}

export async function enterPin(page, pin) {
  for (const digit of pin) {
    await pressButton(page, digit);
  }
  await pressButton(page, 'Confirm');
}

export async function openSetup(page, screenKey) {
  await openTab(page, en.home.groups[getPlayScreen(screenKey).group].name);
  await pressButton(page, en.playScreens[screenKey].name);
}

export async function startPlay(page, screenKey) {
  await openSetup(page, screenKey);
  await pressButton(page, 'Start');
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
}

export function getCornerTouch(page) {
  return { id: 0, x: 30, y: page.viewportSize().height - 30 };
}

export async function openPinPad(page) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(getCornerTouch(page));
  await page.getByRole('button', { name: 'Back to play' }).waitFor();
  await touchscreen.releaseAll();
}

/** Stops the clock that `page.clock.install()` started. `page.clock.runFor` then steps frames. */
export async function pauseClock(page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(now + 2000);
}
