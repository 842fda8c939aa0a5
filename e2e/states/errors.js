import { showText } from '../support/preview';

export const ERROR_STATES = {
  'corrupt-data': async (page, launchApp) => {
    await launchApp({ records: { sessions: 'corrupt', milestones: 'corrupt' } });
    await showText(page, 'Some data could not be read');
  },
  'app-error': async (page, launchApp) => {
    await launchApp();
    await page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('Simulated failure to read storage');
      };
    });
    await page.reload();
    await showText(page, 'Something went wrong');
  },
};
