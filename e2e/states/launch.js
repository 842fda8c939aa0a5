import { createSampleRecords } from '../../dev/sampleData';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { MINUTE_MS } from '../../src/domain/time';
import { openPreview } from '../support/preview';

export const NOW = new Date(2027, 0, 8, 13, 25).getTime();

const SAMPLE_RECORDS = createSampleRecords({ now: NOW - 100 * MINUTE_MS });

export const EMPTY_RECORDS = { childProfile: null, careEvents: [], sessions: [], milestones: [] };

export const LONGEST_NAME = 'Maximiliana Wilhelmina Augusta';

export const LONGEST_NAME_RECORDS = {
  childProfile: { ...SAMPLE_RECORDS.childProfile, name: LONGEST_NAME },
};

/** Returns `launchApp`, which opens the app at `NOW` with its `records` over the sample ones. */
export function createLauncher(page, { highContrast }) {
  return async function launchApp({ records, settings, platform } = {}) {
    await page.clock.install({ time: NOW });
    await openPreview(page, {
      platform,
      records: {
        ...SAMPLE_RECORDS,
        ...records,
        settings: { ...DEFAULT_SETTINGS, highContrast, ...settings },
      },
    });
    await page.getByRole('button').first().waitFor();
  };
}
