import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../dev/testPin';
import { confirmSheet, enterPin, pressButton } from '../../../test/actions';
import { buildCareEvent, buildMilestone, buildSession } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { openTab } from '../../../test/renderTab';

function renderUsedApp() {
  return renderApp({
    records: {
      careEvents: [buildCareEvent(), buildCareEvent()],
      milestones: [buildMilestone()],
      sessions: [buildSession()],
    },
  });
}

async function enterErasePin(pin) {
  await openTab('Settings');
  await pressButton('Erase all data');
  await enterPin(pin);
}

async function eraseAllData() {
  await enterErasePin(TEST_PIN);
  await confirmSheet('Erase everything');
}

async function completeFirstRun(pin) {
  await pressButton('Continue');
  await enterPin(pin);
  await enterPin(pin);
}

test('a wrong PIN does not open the confirmation', async () => {
  await renderUsedApp();

  await enterErasePin('1111');

  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Erase everything')).toBeNull();
});

test('the confirmation counts the records that it erases', async () => {
  await renderUsedApp();

  await enterErasePin(TEST_PIN);

  expect(screen.getByText('2 care log entries')).toBeOnTheScreen();
  expect(screen.getByText('1 milestone')).toBeOnTheScreen();
  expect(screen.getByText('1 play session')).toBeOnTheScreen();
});

test('Cancel returns to Settings and erases nothing', async () => {
  const { storage } = await renderUsedApp();
  await enterErasePin(TEST_PIN);

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(storage.readRecord('careEvents')).toHaveLength(2);
});

test('empties storage and returns to a blank First run', async () => {
  const { storage } = await renderUsedApp();

  await eraseAllData();

  expect(storage.getKeys()).toEqual([]);
  expect(screen.getByLabelText("Child's name (optional)")).toHaveDisplayValue('');
});

test('leaves no toast and no earlier screen mounted', async () => {
  await renderUsedApp();
  await pressButton('Feed');

  await eraseAllData();

  expect(screen.queryAllByText(/Undo|Mila|Settings/, { includeHiddenElements: true })).toEqual([]);
});

test('the old PIN is wrong after the next First run', async () => {
  await renderUsedApp();
  await eraseAllData();
  await completeFirstRun('1357');

  await enterErasePin(TEST_PIN);

  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
});

test('the next write stores none of the erased events', async () => {
  const { storage } = await renderUsedApp();
  await eraseAllData();
  await completeFirstRun('1357');

  await pressButton('Diaper');

  expect(storage.readRecord('careEvents')).toMatchObject([{ type: 'diaper' }]);
});

test('keeps the confirmation open if erasing fails', async () => {
  const { storage } = await renderUsedApp();
  storage.failWrites();

  await eraseAllData();

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('2 care log entries')).toBeOnTheScreen();
});
