import path from 'node:path';
import { test } from '@playwright/test';
import { ALL_STATES } from '../states';
import { createLauncher } from '../states/launch';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist/screenshots');
const TRANSITION_MS = 400;
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };

const THEMES = { default: { highContrast: false }, 'high-contrast': { highContrast: true } };

// Smallest first, so that whatever a state scrolls into view stays in view after each resize.
const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

test.use({ viewport: VIEWPORTS.small });

for (const [themeName, theme] of Object.entries(THEMES)) {
  for (const [stateName, reachState] of Object.entries(ALL_STATES)) {
    test(`${stateName} in the ${themeName} theme`, async ({ page }) => {
      const client = await page.context().newCDPSession(page);
      await client.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await reachState(page, createLauncher(page, theme));

      for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        // CSS transitions follow the real clock, and JavaScript animations follow the page's.
        await page.waitForTimeout(TRANSITION_MS);
        await page.clock.runFor(TRANSITION_MS);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${deviceName}-${themeName}`, `${stateName}.png`),
        });
      }
    });
  }
}
