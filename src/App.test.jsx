import { screen } from '@testing-library/react-native';
import { pressButton } from '../test/actions';
import { buildRecords } from '../test/factories';
import { createMemoryStorage } from '../test/memoryStorage';
import { renderApp } from '../test/renderApp';

function createCorruptStorage(key) {
  const storage = createMemoryStorage(buildRecords());
  storage.set(key, '{"truncated');
  return storage;
}

test('hides the splash when the first screen is ready', async () => {
  const { services } = await renderApp();

  expect(services.hideSplash).toHaveBeenCalledTimes(1);
});

test('names the collection that could not be read', async () => {
  await renderApp({ storage: createCorruptStorage('sessions') });

  expect(screen.getByText('Some data could not be read')).toBeOnTheScreen();
  expect(screen.getByText('Play history')).toBeOnTheScreen();
});

test('does not report a corrupt value again at the next launch', async () => {
  const { storage } = await renderApp({ storage: createCorruptStorage('sessions') });
  screen.unmount();

  await renderApp({ storage });

  expect(screen.queryByText('Some data could not be read')).toBeNull();
});

test("a corrupt PIN record leads to First run with the child's name kept", async () => {
  await renderApp({ storage: createCorruptStorage('security') });

  await pressButton('OK');

  expect(screen.getByLabelText("Child's name (optional)")).toHaveDisplayValue('Mila');
});

test('"Try again" opens Home after storage failed to open', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const openStorage = jest.fn(() => {
    throw new Error('Simulated failure to open storage');
  });
  const { storage } = await renderApp({ services: { openStorage } });
  openStorage.mockReturnValue(storage);

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Mila' })).toBeOnTheScreen();
});
