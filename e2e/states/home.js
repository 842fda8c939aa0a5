import { failWrites, openTab, pauseClock, pressButton } from '../support/preview';
import { EMPTY_RECORDS, LONGEST_NAME_RECORDS } from './launch';

export const HOME_STATES = {
  home: (page, launchApp) => launchApp(),
  'home-empty': (page, launchApp) => launchApp({ records: EMPTY_RECORDS }),
  'home-playful-longest-text': async (page, launchApp) => {
    await launchApp({ records: LONGEST_NAME_RECORDS });
    await openTab(page, 'Playful');
  },
  'home-undo': async (page, launchApp) => {
    await launchApp();
    await pauseClock(page);
    await pressButton(page, /^Nap/);
  },
  'home-failed-write': async (page, launchApp) => {
    await launchApp();
    await failWrites(page);
    await pauseClock(page);
    await pressButton(page, /^Feed/);
  },
};
