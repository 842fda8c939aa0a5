import { TEST_PIN, TEST_SECURITY } from '../../dev/testPin';
import { createTestStore } from '../../test/createTestStore';
import { selectSecurity } from './recordsSlice';
import { savePin, verifyPin } from './security';

function createStoreAfterFailures(failedAttempts) {
  return createTestStore({ records: { security: { ...TEST_SECURITY, failedAttempts } } });
}

test('a correct PIN resets the failed attempts', async () => {
  const { store, storage } = createStoreAfterFailures(4);

  await store.dispatch(verifyPin(TEST_PIN));

  expect(storage.readRecord('security').failedAttempts).toBe(0);
});

test('a lockout rejects the correct PIN after a relaunch', async () => {
  const { store, storage } = createStoreAfterFailures(4);
  await store.dispatch(verifyPin('1111'));

  const { store: relaunchedStore } = createTestStore({ storage });

  expect(await relaunchedStore.dispatch(verifyPin(TEST_PIN))).toBe(false);
});

test('a wrong PIN counts when the disk is full', async () => {
  const { store, storage } = createStoreAfterFailures(4);
  storage.failWrites();

  await store.dispatch(verifyPin('1111'));

  expect(selectSecurity(store.getState()).failedAttempts).toBe(5);
});

test('the PIN itself is not stored', async () => {
  const { store, storage } = createTestStore();

  await store.dispatch(savePin('135790'));

  expect(storage.getString('security')).not.toMatch(/\b135790\b/);
});
