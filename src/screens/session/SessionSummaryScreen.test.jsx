import { act, screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../dev/testPin';
import {
  enterPin,
  openPinPad,
  pressButton,
  spendTimeInBackground,
  startPlay,
} from '../../../test/actions';
import { buildChildProfile, buildSession } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const HOLD_MS = 2000;

async function playAndUnlock(phone, { minutes, unlockAfterMs }) {
  await startPlay({ minutes });
  await spendTimeInBackground(phone, unlockAfterMs - HOLD_MS);
  await openPinPad();
  await enterPin(TEST_PIN);
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 12)));

test('shows 1 minute for a 1-minute session that is unlocked 3 minutes after it expires', async () => {
  const { phone } = await renderApp();

  await playAndUnlock(phone, { minutes: 1, unlockAfterMs: 240_000 });

  expect(screen.getByRole('heading', { name: '1 minute' })).toBeOnTheScreen();
  expect(screen.getByText('Timer finished')).toBeOnTheScreen();
});

test('shows the exact time of a session that is unlocked early', async () => {
  const { phone } = await renderApp();

  await playAndUnlock(phone, { minutes: 10, unlockAfterMs: 290_000 });

  expect(screen.getByRole('heading', { name: '4 min 50 s' })).toBeOnTheScreen();
  expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
});

test("adds only today's earlier sessions to the day's total", async () => {
  const sessions = [
    buildSession({ startedAt: new Date(2027, 0, 7, 23).getTime(), plannedMin: 20 }),
    buildSession({ startedAt: new Date(2027, 0, 8, 9).getTime(), plannedMin: 2 }),
  ];
  const { phone } = await renderApp({ records: { sessions } });

  await playAndUnlock(phone, { minutes: 10, unlockAfterMs: 600_000 });

  expect(screen.getByText('12 min')).toBeOnTheScreen();
});

test('shows a name with markup and template syntax as typed', async () => {
  const childProfile = buildChildProfile({ name: 'Zoë <b>{{x}} $t(a) $& 👶' });
  const { phone } = await renderApp({ records: { childProfile } });

  await playAndUnlock(phone, { minutes: 1, unlockAfterMs: 40_000 });

  expect(screen.getByText('of play for Zoë <b>{{x}} $t(a) $& 👶')).toBeOnTheScreen();
});

test('shows "Could not save" after an unlock with a full disk', async () => {
  const { storage } = await renderApp();
  await startPlay();
  storage.failWrites();

  await openPinPad();
  await enterPin(TEST_PIN);

  expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

test('"Back to Home" opens Home', async () => {
  const { phone } = await renderApp();
  await playAndUnlock(phone, { minutes: 1, unlockAfterMs: 40_000 });

  await pressButton('Back to Home');

  expect(screen.getByRole('heading', { name: 'Mila' })).toBeOnTheScreen();
});

test('the back action opens Home', async () => {
  const { phone } = await renderApp();
  await playAndUnlock(phone, { minutes: 1, unlockAfterMs: 40_000 });

  await act(async () => phone.pressBack());

  expect(screen.getByRole('heading', { name: 'Mila' })).toBeOnTheScreen();
});
