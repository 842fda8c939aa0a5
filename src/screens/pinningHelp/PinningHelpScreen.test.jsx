import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';
import { renderTab } from '../../../test/renderTab';

async function openPinningHelp(services) {
  const app = await renderApp({ services });
  await pressButton('Pinning Help');
  return app;
}

test('opens from Settings', async () => {
  await renderTab('Settings');

  await pressButton('Pinning Help');

  expect(screen.getByText('Turn on App pinning')).toBeOnTheScreen();
});

test('opens from Session Setup', async () => {
  await renderApp();
  await pressButton('Bubbles');

  await pressButton('pin the app');

  expect(screen.getByText('Turn on App pinning')).toBeOnTheScreen();
});

test("opens Android's security settings", async () => {
  const { services } = await openPinningHelp();

  await pressButton('Open security settings');

  expect(services.openSecuritySettings).toHaveBeenCalledTimes(1);
});

test('shows a message if the security settings do not open', async () => {
  await openPinningHelp({
    openSecuritySettings: () => Promise.reject(new Error('No activity handles the intent')),
  });

  await pressButton('Open security settings');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not open security settings/);
});

test('explains Guided Access on iOS, with no settings button', async () => {
  await openPinningHelp({ platform: 'ios' });

  expect(screen.getByText('Turn on Guided Access')).toBeOnTheScreen();
  expect(screen.queryByText('Open security settings')).toBeNull();
});
