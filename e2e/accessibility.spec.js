import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { PARENT_STATES } from './states';
import { createLauncher } from './states/launch';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=slider]';

// The themes share their markup, so a few states cover the colours of the second.
const HIGH_CONTRAST_STATE_NAMES = [
  'first-run-mismatch',
  'home',
  'setup-invalid',
  'care-log',
  'milestone-editor-delete',
];

async function openState(page, stateName, theme) {
  await PARENT_STATES[stateName](page, createLauncher(page, theme));
  // axe waits on timers, and measures contrast wrongly during a fade.
  await page.clock.resume();
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(animation => animation.effect.getTiming().iterations !== Infinity)
        .map(animation => animation.finished),
    ),
  );
}

async function findViolations(page, runOnly) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly, preload: false, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const stateName of Object.keys(PARENT_STATES)) {
  test(`${stateName} meets WCAG 2.2 AA, with 48 pt targets`, async ({ page }) => {
    await openState(page, stateName, { highContrast: false });

    expect(await findViolations(page, WCAG_AA_TAGS)).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });
}

for (const stateName of HIGH_CONTRAST_STATE_NAMES) {
  test(`${stateName} has a text contrast of 7:1 in high contrast`, async ({ page }) => {
    await openState(page, stateName, { highContrast: true });

    expect(await findViolations(page, ['color-contrast', 'color-contrast-enhanced'])).toEqual([]);
  });
}
