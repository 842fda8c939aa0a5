import { TEST_PIN } from '../../dev/testPin';
import {
  enterPin,
  failWrites,
  openTab,
  pressButton,
  scrollToEnd,
  showText,
} from '../support/preview';
import { LONGEST_NAME_RECORDS } from './launch';

async function openSettings(page, launchApp, launchOptions) {
  await launchApp(launchOptions);
  await openTab(page, 'Settings');
}

function createPageState(buttonName, launchOptions) {
  return async (page, launchApp) => {
    await openSettings(page, launchApp, launchOptions);
    await pressButton(page, buttonName);
  };
}

export const SETTINGS_STATES = {
  settings: openSettings,
  'settings-longest-text': (page, launchApp) =>
    openSettings(page, launchApp, { records: LONGEST_NAME_RECORDS }),
  'settings-end': async (page, launchApp) => {
    await openSettings(page, launchApp);
    await scrollToEnd(page, 'No account');
  },
  'edit-child': createPageState('Edit child'),
  'edit-child-longest-text-failed-write': async (page, launchApp) => {
    await openSettings(page, launchApp, { records: LONGEST_NAME_RECORDS });
    await pressButton(page, 'Edit child');
    await failWrites(page);
    await pressButton(page, 'Save');
  },
  'default-volume': createPageState(/^Default volume/),
  'default-timer': createPageState(/^Default timer/, { settings: { defaultTimerMin: 60 } }),
  'change-pin': createPageState('Change PIN'),
  'erase-data': createPageState('Erase all data'),
  'erase-data-confirm': async (page, launchApp) => {
    await openSettings(page, launchApp);
    await pressButton(page, 'Erase all data');
    await enterPin(page, TEST_PIN);
    await showText(page, 'Erase everything');
  },
  'pinning-help-android': createPageState('Pinning Help'),
  'pinning-help-android-failed-open': async (page, launchApp) => {
    await launchApp();
    await pressButton(page, 'Pinning Help');
    await pressButton(page, 'Open security settings');
    await scrollToEnd(page, "Can't find it?");
  },
  'pinning-help-ios': createPageState('Pinning Help', { platform: 'ios' }),
};
