import { expect, test } from '@playwright/test';
import { createSampleRecords } from '../dev/sampleData';
import { openHome, pressButton } from './support/preview';

const NOW = new Date(2027, 0, 8, 23).getTime();

async function openSampleLog(page, sampleOptions) {
  await openHome(page, { records: createSampleRecords({ now: NOW, ...sampleOptions }) });
  await page.getByRole('tab', { name: 'Care Log' }).click();
}

async function scrollUntilMounted(page, locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    expect(await locator.count()).toBe(1);
  }).toPass({ intervals: [150] });
}

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('scrolling loads every page down to the oldest day', async ({ page }) => {
  await openSampleLog(page, { dayCount: 45, eventsPerDay: 1 });
  const oldestDay = page.getByText('Nov 25, 2026');

  await scrollUntilMounted(page, oldestDay);

  await expect(oldestDay).toBeVisible();
});

test('only the rows near the viewport stay mounted while 20,000 events scroll', async ({
  page,
}) => {
  await openSampleLog(page, { dayCount: 1000, eventsPerDay: 20 });

  await scrollUntilMounted(page, page.getByText('Dec 24, 2026'));

  expect(await page.getByRole('button', { name: /\d:\d\d/ }).count()).toBeLessThan(80);
});

test('an edited time survives a relaunch', async ({ page }) => {
  await openHome(page);
  await page.getByRole('button', { name: 'Feed' }).click();
  await page.getByRole('tab', { name: 'Care Log' }).click();
  await page.getByRole('button', { name: /^Feed 11:/ }).click();
  await page.getByLabel('Fed, time').fill('21:45');
  await pressButton(page, 'Save');

  await page.reload();
  await page.getByRole('tab', { name: 'Care Log' }).click();

  await expect(page.getByText('9:45 PM')).toBeVisible();
});
