import { TEST_PIN } from '../../dev/testPin';
import { enterPin, failWrites, pressButton, showText } from '../support/preview';
import { EMPTY_RECORDS, LONGEST_NAME } from './launch';

function openWelcome(page, launchApp) {
  return launchApp({ records: { ...EMPTY_RECORDS, security: null } });
}

async function openCreatePin(page, launchApp) {
  await openWelcome(page, launchApp);
  await pressButton(page, 'Continue');
}

export const FIRST_RUN_STATES = {
  'first-run': openWelcome,
  'first-run-invalid': async (page, launchApp) => {
    await openWelcome(page, launchApp);
    await page.getByLabel("Child's name").fill(`${LONGEST_NAME} Rose`);
    await page.getByLabel('Birthday').fill('2027-01-09');
    await showText(page, "can't be in the future");
  },
  'first-run-create-pin': openCreatePin,
  'first-run-mismatch': async (page, launchApp) => {
    await openCreatePin(page, launchApp);
    await enterPin(page, TEST_PIN);
    await enterPin(page, '1111');
    await showText(page, "PINs don't match");
  },
  'first-run-failed-write': async (page, launchApp) => {
    await openCreatePin(page, launchApp);
    await failWrites(page);
    await enterPin(page, TEST_PIN);
    await enterPin(page, TEST_PIN);
    await showText(page, 'Could not save');
  },
};
