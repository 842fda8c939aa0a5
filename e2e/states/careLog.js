import { MINUTE_MS } from '../../src/domain/time';
import { buildCareEvent, buildMilestone } from '../../test/factories';
import { failWrites, openTab, pressButton, showText } from '../support/preview';
import { EMPTY_RECORDS, NOW } from './launch';

const getPastInstant = minutesAgo => NOW - minutesAgo * MINUTE_MS;

const CARE_EVENTS = [
  buildCareEvent({ type: 'feed', at: getPastInstant(900) }),
  buildCareEvent({ type: 'nap', at: getPastInstant(835), napEnd: getPastInstant(785) }),
  buildCareEvent({ type: 'nap', at: getPastInstant(190), napEnd: getPastInstant(148) }),
  buildCareEvent({ type: 'diaper', at: getPastInstant(130) }),
  buildCareEvent({ type: 'feed', at: getPastInstant(45) }),
  buildCareEvent({ type: 'nap', at: getPastInstant(20) }),
];

const LONGEST_MILESTONE = buildMilestone({
  title: 'Walked all the way from the kitchen table to the garden door without holding on!',
  note: 'She stopped twice to clap for herself, then fell. '.repeat(10),
});

async function openEntries(page, launchApp, records = { careEvents: CARE_EVENTS }) {
  await launchApp({ records });
  await openTab(page, 'Care Log');
}

async function openMilestones(page, launchApp, records) {
  await openEntries(page, launchApp, records);
  await openTab(page, 'Milestones');
}

export const CARE_LOG_STATES = {
  'care-log': openEntries,
  'care-log-empty': (page, launchApp) => openEntries(page, launchApp, EMPTY_RECORDS),
  'entry-open-nap': async (page, launchApp) => {
    await openEntries(page, launchApp);
    await pressButton(page, /^Napping/);
  },
  'entry-invalid': async (page, launchApp) => {
    await openEntries(page, launchApp);
    await pressButton(page, /Ended Jan/);
    await page.getByLabel('Woke up, date').fill('2027-01-06');
    await showText(page, "can't end before it starts");
  },
  'entry-failed-write': async (page, launchApp) => {
    await openEntries(page, launchApp);
    await pressButton(page, /^Diaper 11/);
    await failWrites(page);
    await pressButton(page, 'Delete entry');
  },
  milestones: openMilestones,
  'milestones-empty': (page, launchApp) => openMilestones(page, launchApp, EMPTY_RECORDS),
  'milestones-longest-text': (page, launchApp) =>
    openMilestones(page, launchApp, { milestones: [LONGEST_MILESTONE] }),
  'milestone-editor-invalid': async (page, launchApp) => {
    await openMilestones(page, launchApp);
    await pressButton(page, 'Add milestone');
    await pressButton(page, 'Save');
  },
  'milestone-editor-longest-text-failed-write': async (page, launchApp) => {
    await openMilestones(page, launchApp, { milestones: [LONGEST_MILESTONE] });
    await pressButton(page, /^Walked/);
    await failWrites(page);
    await pressButton(page, 'Save');
  },
  'milestone-editor-delete': async (page, launchApp) => {
    await openMilestones(page, launchApp);
    await pressButton(page, /^Pulled/);
    await pressButton(page, 'Delete milestone');
  },
  'milestone-editor-discard': async (page, launchApp) => {
    await openMilestones(page, launchApp);
    await pressButton(page, 'Add milestone');
    await page.getByLabel('Title').fill('First word');
    await pressButton(page, 'Back');
  },
};
