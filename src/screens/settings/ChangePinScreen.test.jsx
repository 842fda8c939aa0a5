import { act, screen } from '@testing-library/react-native';
import { TEST_PIN, TEST_SECURITY } from '../../../dev/testPin';
import { enterPin, pressButton } from '../../../test/actions';
import { createTestStore } from '../../../test/createTestStore';
import { renderTab } from '../../../test/renderTab';
import { verifyPin } from '../../store/security';

async function openChangePin(records) {
  const app = await renderTab('Settings', { records });
  await pressButton('Change PIN');
  return app;
}

function verifyStoredPin(storage, pin) {
  return createTestStore({ storage }).store.dispatch(verifyPin(pin));
}

test('requires the current PIN', async () => {
  await openChangePin();

  await enterPin('1111');

  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('replaces the PIN', async () => {
  const { storage } = await openChangePin();

  await enterPin(TEST_PIN);
  await enterPin('0042');
  await enterPin('0042');

  expect(screen.getByText('PIN changed')).toBeOnTheScreen();
  expect(await verifyStoredPin(storage, TEST_PIN)).toBe(false);
  expect(await verifyStoredPin(storage, '0042')).toBe(true);
});

test('keeps the old PIN after a failed write', async () => {
  const { storage } = await openChangePin();
  await enterPin(TEST_PIN);
  await enterPin('0042');
  storage.failWrites();

  await enterPin('0042');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(await verifyStoredPin(storage, TEST_PIN)).toBe(true);
});

test('a fifth wrong PIN also blocks Erase all data', async () => {
  await openChangePin({ security: { ...TEST_SECURITY, failedAttempts: 4 } });
  await enterPin('1111');
  await pressButton('Back');

  await pressButton('Erase all data');

  expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen();
});

test('the back action returns to Settings', async () => {
  const { phone } = await openChangePin();

  await act(async () => phone.pressBack());

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
