import { expect, test } from '@playwright/test';
import { PARENT_STATES } from './states';
import { createLauncher } from './states/launch';

const EXPECTED_ORDERS = {
  'first-run': ["Child's name (optional)", 'Birthday (optional)', 'Continue'],
  'home-empty': [
    'Pinning Help',
    'Feed Tap to log',
    'Diaper Tap to log',
    'Nap Tap to log',
    'Calm 6–12 months',
    'Playful 1–3 years',
    'Bubbles',
    'Sensory Drift',
    'Water Ripple',
    'Peek-a-Boo',
    'Glow',
    'Home',
    'Care Log',
    'Weekly',
    'Settings',
  ],
  setup: [
    'Back',
    '5 min',
    '10 min',
    '15 min',
    '20 min',
    'Custom',
    'Volume ceiling',
    'Home and notifications still work unless you pin the app',
    'Start',
  ],
  'pin-pad-wrong': [...'123456789', 'Delete', '0', 'Confirm', 'Back to play'],
};

const CONTROL_PATTERN = /(?:button|radio|slider|tab|textbox) "(.+?)"/g;

for (const [stateName, expectedOrder] of Object.entries(EXPECTED_ORDERS)) {
  test(`a screen reader reaches only the controls of ${stateName}, in visual order`, async ({
    page,
  }) => {
    await PARENT_STATES[stateName](page, createLauncher(page, { highContrast: false }));

    const accessibilityTree = await page.locator('body').ariaSnapshot();

    const controlNames = [...accessibilityTree.matchAll(CONTROL_PATTERN)].map(([, name]) => name);
    expect(controlNames).toEqual(expectedOrder);
  });
}
