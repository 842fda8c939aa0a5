import { TEST_PIN, TEST_SECURITY } from '../../dev/testPin';
import { PLAY_SCREENS } from '../../src/domain/playScreens';
import { MINUTE_MS } from '../../src/domain/time';
import { buildSession } from '../../test/factories';
import {
  enterPin,
  failWrites,
  getCornerTouch,
  openPinPad,
  openSetup,
  pauseClock,
  pressButton,
  showText,
  startPlay,
} from '../support/preview';
import { createTouchscreen } from '../support/touchscreen';
import { LONGEST_NAME_RECORDS, NOW } from './launch';

const EXPIRED_RECORDS = {
  activeSession: buildSession({
    startedAt: NOW - 11 * MINUTE_MS,
    endedAt: null,
    endReason: null,
    state: 'expired',
  }),
};

async function openExpiredPinPad(page, launchApp, records) {
  await launchApp({ records: { ...EXPIRED_RECORDS, ...records } });
  await openPinPad(page);
}

export const SESSION_STATES = {
  setup: async (page, launchApp) => {
    await launchApp();
    await openSetup(page, 'bubbles');
  },
  'setup-invalid': async (page, launchApp) => {
    await launchApp({ settings: { defaultTimerMin: 7 } });
    await openSetup(page, 'drift');
    await page.getByLabel('Minutes').fill('61');
    await showText(page, 'Choose 1 to 60 minutes');
  },
  'setup-sound-off-failed-write': async (page, launchApp) => {
    await launchApp({ settings: { soundOn: false } });
    await openSetup(page, 'shapes');
    await failWrites(page);
    await pressButton(page, 'Start');
    await showText(page, 'pin the app');
  },
  'all-done': (page, launchApp) => launchApp({ records: EXPIRED_RECORDS }),
  'pin-pad-wrong': async (page, launchApp) => {
    await openExpiredPinPad(page, launchApp);
    await enterPin(page, '1111');
    await showText(page, 'Wrong PIN');
  },
  'pin-pad-blocked': (page, launchApp) =>
    openExpiredPinPad(page, launchApp, {
      security: { ...TEST_SECURITY, failedAttempts: 6, lockoutUntil: NOW + MINUTE_MS },
    }),
  summary: async (page, launchApp) => {
    await openExpiredPinPad(page, launchApp);
    await enterPin(page, TEST_PIN);
    await showText(page, 'Back to Home');
  },
  'summary-longest-text-failed-write': async (page, launchApp) => {
    await openExpiredPinPad(page, launchApp, LONGEST_NAME_RECORDS);
    await failWrites(page);
    await enterPin(page, TEST_PIN);
    await showText(page, 'Could not save');
  },
};

function createSceneState(screenKey) {
  return async (page, launchApp) => {
    await launchApp();
    await pauseClock(page);
    await startPlay(page, screenKey);
  };
}

function createCornerHoldState(durationMs) {
  return async (page, launchApp) => {
    await createSceneState('bubbles')(page, launchApp);
    const touchscreen = await createTouchscreen(page);
    await page.clock.runFor(100);
    await touchscreen.press(getCornerTouch(page));
    await page.clock.fastForward(durationMs);
  };
}

export const PLAY_STATES = {
  ...Object.fromEntries(PLAY_SCREENS.map(({ key }) => [`play-${key}`, createSceneState(key)])),
  'hold-ring': createCornerHoldState(600),
  'pin-pad': createCornerHoldState(2000),
};
