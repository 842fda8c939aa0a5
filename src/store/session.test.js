import { createTestStore } from '../../test/createTestStore';
import { selectAppPhase } from './appPhase';
import { selectSessions } from './recordsSlice';
import { saveHeartbeat, startSession, unlockSession } from './session';

const SETUP = { screenKey: 'bubbles', plannedMin: 5, volumeCeiling: 0.3 };

function createRunningStore() {
  jest.setSystemTime(0);
  const { store, storage } = createTestStore();
  store.dispatch(startSession(SETUP));
  return { store, storage };
}

function dispatchAt(store, now, thunk) {
  jest.setSystemTime(now);
  store.dispatch(thunk);
}

function relaunchApp(storage) {
  storage.allowWrites();
  return createTestStore({ storage }).store;
}

test('an unlock stores the ended session in the history', () => {
  const { store, storage } = createRunningStore();

  dispatchAt(store, 90_000, unlockSession());

  expect(storage.readRecord('sessions')).toMatchObject([
    { ...SETUP, startedAt: 0, endedAt: 90_000, endReason: 'unlocked_early', state: 'ended' },
  ]);
});

test('a heartbeat writes only the active session', () => {
  const { store, storage } = createRunningStore();
  jest.spyOn(storage, 'set');

  dispatchAt(store, 15_000, saveHeartbeat());

  expect(storage.set.mock.calls.map(([key]) => key)).toEqual(['activeSession']);
});

test('a launch closes a running session as app_killed at its last heartbeat', () => {
  const { store, storage } = createRunningStore();
  dispatchAt(store, 45_000, saveHeartbeat());
  jest.setSystemTime(900_000);

  relaunchApp(storage);

  expect(storage.readRecord('sessions')).toMatchObject([
    { endedAt: 45_000, endReason: 'app_killed', state: 'ended' },
  ]);
});

test('a launch keeps an expired session locked', () => {
  const { store, storage } = createRunningStore();
  dispatchAt(store, 300_000, saveHeartbeat());

  expect(selectAppPhase(relaunchApp(storage).getState())).toBe('locked');
});

test.each([0, 1, 2, 3])(
  'a kill after %i writes of an unlock leaves exactly one session',
  writeCount => {
    const { store, storage } = createRunningStore();
    let attemptCount = 0;
    storage.failWrites(() => ++attemptCount > writeCount);

    dispatchAt(store, 90_000, unlockSession());

    expect(selectSessions(relaunchApp(storage).getState())).toHaveLength(1);
  },
);

test.each(['activeSession', 'sessions'])(
  'an unlock survives a relaunch when writes of %s fail',
  failingKey => {
    const { store, storage } = createRunningStore();
    storage.failWrites(key => key === failingKey);

    dispatchAt(store, 90_000, unlockSession());

    expect(selectSessions(relaunchApp(storage).getState())).toMatchObject([
      { endedAt: 90_000, endReason: 'unlocked_early' },
    ]);
  },
);

test('the next start stores a session whose unlock could not be written', () => {
  const { store, storage } = createRunningStore();
  storage.failWrites();
  dispatchAt(store, 90_000, unlockSession());
  storage.allowWrites();

  store.dispatch(startSession(SETUP));

  expect(storage.readRecord('sessions')).toMatchObject([{ endedAt: 90_000 }]);
});
