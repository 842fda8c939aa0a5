import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../dev/testPin';
import { enterPin, openPinPad } from '../../test/actions';
import { createTestStore } from '../../test/createTestStore';
import fixture from '../../test/fixtures/schemaVersion1.json';
import { createMemoryStorage } from '../../test/memoryStorage';
import { renderApp } from '../../test/renderApp';

test('opens every record of schemaVersion 1 unchanged', () => {
  const { store } = createTestStore({ storage: createMemoryStorage(fixture) });

  expect(store.getState().records).toEqual(fixture);
});

test('the PIN of schemaVersion 1 unlocks its expired session', async () => {
  jest.setSystemTime(fixture.security.lockoutUntil);
  await renderApp({ storage: createMemoryStorage(fixture) });

  await openPinPad();
  await enterPin(TEST_PIN);

  expect(screen.getByRole('heading', { name: '7 minutes' })).toBeOnTheScreen();
});
