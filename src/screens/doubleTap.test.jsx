import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../dev/testPin';
import {
  advanceTime,
  doublePressButton,
  enterPin,
  openPinPad,
  pressButton,
  pressDigits,
  startPlay,
  typeText,
} from '../../test/actions';
import { renderApp } from '../../test/renderApp';
import { openTab, renderTab } from '../../test/renderTab';

async function renderPinPad(digits) {
  const app = await renderApp();
  await startPlay();
  await openPinPad();
  await pressDigits(digits);
  return app;
}

test('a double tap on Start puts no session in the history', async () => {
  const { storage } = await renderApp({ records: { sessions: [] } });
  await pressButton('Bubbles');

  await doublePressButton('Start');

  expect(storage.readRecord('sessions')).toEqual([]);
});

test('a double tap on Confirm ends the session once', async () => {
  const { storage } = await renderPinPad(TEST_PIN);

  await doublePressButton('Confirm');

  expect(storage.readRecord('sessions')).toMatchObject([{ endReason: 'unlocked_early' }]);
});

test('a double tap on Confirm counts a wrong PIN once', async () => {
  const { storage } = await renderPinPad('1111');

  await doublePressButton('Confirm');

  expect(storage.readRecord('security').failedAttempts).toBe(1);
});

test('a double tap on the last Confirm of Change PIN returns to Settings', async () => {
  await renderTab('Settings');
  await pressButton('Change PIN');
  await enterPin(TEST_PIN);
  await enterPin('0042');
  await pressDigits('0042');

  await doublePressButton('Confirm');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('a double tap on Save stores one milestone', async () => {
  const { storage } = await renderTab('Care Log');
  await openTab('Milestones');
  await pressButton('Add milestone');
  typeText('Title', 'Waved');

  await doublePressButton('Save');

  expect(storage.readRecord('milestones')).toHaveLength(1);
});

test('a second tap that lands on "Erase everything" erases nothing', async () => {
  const { storage } = await renderTab('Settings');
  await pressButton('Erase all data');
  await enterPin(TEST_PIN);
  await advanceTime(300);

  await pressButton('Erase everything');

  expect(storage.readRecord('childProfile')).toMatchObject({ name: 'Mila' });
});
