import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { enterPin, pickDateTime, pressButton, pressDigits, typeText } from '../../../test/actions';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { renderApp } from '../../../test/renderApp';

const NAME_LABEL = "Child's name (optional)";
const BIRTHDAY_LABEL = 'Birthday (optional)';

function renderFreshInstall(services) {
  return renderApp({ storage: createMemoryStorage(), services });
}

async function createPin(pin = '2468', confirmation = pin) {
  await pressButton('Continue');
  await enterPin(pin);
  await enterPin(confirmation);
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 12)));

test('leads to Home with the trimmed name and the age', async () => {
  await renderFreshInstall();
  typeText(NAME_LABEL, '  Mila ');
  pickDateTime(BIRTHDAY_LABEL, new Date(2026, 3, 2));

  await createPin();

  expect(screen.getByRole('heading', { name: 'Mila' })).toBeOnTheScreen();
  expect(screen.getByText('9 months')).toBeOnTheScreen();
});

test('needs neither a name nor a birthday', async () => {
  await renderFreshInstall();

  await createPin();

  expect(screen.getByRole('heading', { name: 'Your little one' })).toBeOnTheScreen();
});

test('stores nothing before the PIN is confirmed', async () => {
  const { storage } = await renderFreshInstall();

  await pressButton('Continue');
  await enterPin('2468');

  expect(storage.getKeys()).toEqual([]);
});

test('accepts a name of 30 emoji', async () => {
  await renderFreshInstall();

  typeText(NAME_LABEL, '👶'.repeat(30));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('rejects a name of 31 characters', async () => {
  await renderFreshInstall();

  typeText(NAME_LABEL, 'a'.repeat(31));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('rejects a birthday of tomorrow', async () => {
  await renderFreshInstall();

  pickDateTime(BIRTHDAY_LABEL, new Date(2027, 0, 9));

  expect(screen.getByRole('alert')).toHaveTextContent("The birthday can't be in the future");
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
  ['android', /erase Hushpop's data/],
  ['ios', /delete and reinstall Hushpop/],
])('states the way back from a forgotten PIN on %s', async (platform, expectedText) => {
  await renderFreshInstall({ platform });

  await pressButton('Continue');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('disables Confirm for three digits', async () => {
  await renderFreshInstall();
  await pressButton('Continue');

  await pressDigits('246');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('ignores a seventh digit', async () => {
  await renderFreshInstall();
  await pressButton('Continue');

  await pressDigits('1234567');

  expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
});

test('rejects a confirmation that differs', async () => {
  await renderFreshInstall();

  await createPin('2468', '2469');

  expect(screen.getByRole('alert')).toHaveTextContent("PINs don't match");
});

test('the back action returns from the PIN step to the typed name', async () => {
  const { phone } = await renderFreshInstall();
  typeText(NAME_LABEL, 'Mila');
  await pressButton('Continue');

  await act(async () => phone.pressBack());

  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Mila');
});

test("takes reduce motion from the system's setting", async () => {
  const { storage } = await renderFreshInstall();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await createPin();

  expect(storage.readRecord('settings').reduceMotion).toBe(true);
});

test.each(['schemaVersion', 'settings', 'childProfile', 'security'])(
  'shows "Could not save" and keeps the digits when the write of %s fails',
  async failingKey => {
    const { storage } = await renderFreshInstall();
    storage.failWrites(key => key === failingKey);

    await createPin();

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save');
    expect(screen.getByLabelText('4 digits entered')).toBeOnTheScreen();
  },
);

test('Confirm retries a failed save with the same input', async () => {
  const { storage } = await renderFreshInstall();
  typeText(NAME_LABEL, 'Mila');
  storage.failWrites();
  await createPin();
  storage.allowWrites();

  await pressButton('Confirm');

  expect(screen.getByRole('heading', { name: 'Mila' })).toBeOnTheScreen();
});
