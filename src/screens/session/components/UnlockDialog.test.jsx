import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../../dev/testPin';
import {
  advanceTime,
  enterPin,
  openPinPad,
  pressButton,
  pressDigits,
  spendTimeInBackground,
  startPlay,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

async function renderPinPad(options) {
  const app = await renderApp(options);
  await startPlay({ minutes: 10 });
  await openPinPad();
  return app;
}

async function failAttempts(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPin('1111');
  }
}

function queryPinPad() {
  return screen.queryByRole('button', { name: 'Back to play' });
}

beforeEach(() => jest.setSystemTime(100_000_000));

test('shows the play time that is left', async () => {
  await renderPinPad();

  expect(screen.getByText('10 min of play left')).toBeOnTheScreen();
});

test("opens through the unlock zone's accessibility action", async () => {
  await renderApp();
  await startPlay();

  fireEvent(screen.getByRole('button', { name: 'Unlock' }), 'accessibilityAction');

  expect(queryPinPad()).toBeOnTheScreen();
});

test('a wrong PIN clears the digits and shows "Wrong PIN"', async () => {
  await renderPinPad();

  await failAttempts(1);

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN');
  expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
});

test('Delete removes the last digit', async () => {
  await renderPinPad();
  await pressDigits('12');

  await pressButton('Delete');

  expect(screen.getByLabelText('1 digit entered')).toBeOnTheScreen();
});

test('a seventh digit closes the pad without an attempt', async () => {
  const { storage } = await renderPinPad();

  await pressDigits('1234567');

  expect(queryPinPad()).toBeNull();
  expect(storage.readRecord('security').failedAttempts).toBe(0);
});

test('"Back to play" closes the pad', async () => {
  await renderPinPad();

  await pressButton('Back to play');

  expect(queryPinPad()).toBeNull();
});

test('expiry keeps the open pad and its digits', async () => {
  const { phone } = await renderPinPad();
  await pressDigits('24');

  await spendTimeInBackground(phone, 600_000);

  expect(screen.getByLabelText('2 digits entered')).toBeOnTheScreen();
});

describe('timeout', () => {
  test('closes the pad after 10 seconds without input', async () => {
    await renderPinPad();

    await advanceTime(10_000);

    expect(queryPinPad()).toBeNull();
  });

  test('restarts on a key press', async () => {
    await renderPinPad();
    await advanceTime(5000);

    await pressDigits('2');
    await advanceTime(9900);

    expect(queryPinPad()).toBeOnTheScreen();
  });

  test('waits while the PIN is being checked', async () => {
    await renderPinPad({ services: { crypto: { pbkdf2: () => {} } } });

    await enterPin(TEST_PIN);
    await advanceTime(11_000);

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });
});

describe('after five wrong PINs', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await renderPinPad());
    await failAttempts(5);
  });

  test('entry is blocked for 30 seconds', () => {
    expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  });

  test('the countdown runs', async () => {
    await advanceTime(2000);

    expect(screen.getByText('Try again in 0:28')).toBeOnTheScreen();
  });

  test('the timeout closes the blocked pad', async () => {
    await advanceTime(10_000);

    expect(queryPinPad()).toBeNull();
  });

  test('the correct PIN unlocks 30 seconds later', async () => {
    await spendTimeInBackground(phone, 30_000);

    await enterPin(TEST_PIN);

    expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
  });

  test('the block ends 30 seconds after the clock is set back a day', async () => {
    await spendTimeInBackground(phone, -86_400_000);

    await spendTimeInBackground(phone, 30_000);

    expect(screen.getByRole('button', { name: '2' })).toBeEnabled();
  });
});
