import { createSampleRecords } from '../../dev/sampleData';
import { openTab, pressButton, scrollToEnd } from '../support/preview';
import { EMPTY_RECORDS, NOW } from './launch';

async function openWeekly(page, launchApp, records) {
  await launchApp({ records });
  await openTab(page, 'Weekly');
}

export const WEEKLY_STATES = {
  weekly: openWeekly,
  'weekly-empty': (page, launchApp) => openWeekly(page, launchApp, EMPTY_RECORDS),
  'weekly-first-week': async (page, launchApp) => {
    await openWeekly(page, launchApp, createSampleRecords({ now: NOW, dayCount: 10 }));
    await pressButton(page, 'Previous week');
    await scrollToEnd(page, 'Held attention longest');
  },
};
