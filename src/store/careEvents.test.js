import fc from 'fast-check';
import { createTestStore } from '../../test/createTestStore';
import { buildCareEvent } from '../../test/factories';
import { CARE_TYPES, isOpenNap } from '../domain/careEvents';
import { deleteCareEvent, saveCareEvent, saveCareTap, undoCareChange } from './careEvents';
import { selectCareEvents } from './recordsSlice';

function tapAt(store, type, instants) {
  for (const instant of instants) {
    jest.setSystemTime(instant);
    store.dispatch(saveCareTap(type));
  }
}

test.each([
  [[0, 400, 2900], [0]],
  [
    [0, 3100],
    [0, 3100],
  ],
  [
    [0, 2900, 3100],
    [0, 3100],
  ],
])('Feed taps at %j ms store feeds at %j ms', (tapInstants, expected) => {
  const { store, storage } = createTestStore();

  tapAt(store, 'feed', tapInstants);

  expect(storage.readRecord('careEvents').map(event => event.at)).toEqual(expected);
});

test('a Diaper tap 0.5 s after a Feed tap stores one of each', () => {
  const { store, storage } = createTestStore();

  tapAt(store, 'feed', [0]);
  tapAt(store, 'diaper', [500]);

  expect(storage.readRecord('careEvents')).toMatchObject([{ type: 'feed' }, { type: 'diaper' }]);
});

test('a double tap stores one feed after the clock is set back', () => {
  const { store, storage } = createTestStore();

  tapAt(store, 'feed', [60_000, 0, 400]);

  expect(storage.readRecord('careEvents')).toMatchObject([{ at: 0 }, { at: 60_000 }]);
});

test('a double tap on an open nap closes it and opens no other', () => {
  const { store, storage } = createTestStore();

  tapAt(store, 'nap', [0, 60_000, 60_400]);

  expect(storage.readRecord('careEvents')).toMatchObject([{ at: 0, napEnd: 60_000 }]);
});

test('a Nap tap closes a nap that opened 0.4 s earlier', () => {
  const { store, storage } = createTestStore();

  tapAt(store, 'nap', [0, 400]);

  expect(storage.readRecord('careEvents')).toMatchObject([{ at: 0, napEnd: 400 }]);
});

test('a nap ends no earlier than its start after the clock is set back', () => {
  const { store, storage } = createTestStore();

  tapAt(store, 'nap', [60_000, 0]);

  expect(storage.readRecord('careEvents')).toMatchObject([{ at: 60_000, napEnd: 60_000 }]);
});

test('refuses to save a second open nap', () => {
  const { store } = createTestStore({ records: { careEvents: [buildCareEvent({ type: 'nap' })] } });

  expect(store.dispatch(saveCareEvent(buildCareEvent({ type: 'nap' })))).toBe(false);
});

describe('after each step of any sequence of taps, edits, undos, failed writes and relaunches', () => {
  function changeEvent(app, index, createThunk) {
    const events = selectCareEvents(app.store.getState());
    const event = events[index % events.length];
    if (event && app.store.dispatch(createThunk(event))) {
      app.changes.push({ event, previousEvent: event });
    }
  }

  const OPERATIONS = {
    tapButton(app, { type }) {
      const tap = app.store.dispatch(saveCareTap(type));
      if (tap.isSaved) {
        app.changes.push(tap);
      }
    },
    editEvent: (app, { index, offsetMs }) =>
      changeEvent(app, index, event => saveCareEvent({ ...event, at: event.at - offsetMs })),
    deleteEvent: (app, { index }) => changeEvent(app, index, event => deleteCareEvent(event.id)),
    // Stricter than the app, whose toast can undo only the latest change.
    undoAnyChange({ store, changes }, { index }) {
      if (changes.length > 0) {
        store.dispatch(undoCareChange(changes[index % changes.length]));
      }
    },
    relaunchApp: app => Object.assign(app, createTestStore({ storage: app.storage })),
  };

  const stepArbitrary = fc.record({
    operation: fc.oneof(fc.constant('tapButton'), fc.constantFrom(...Object.keys(OPERATIONS))),
    type: fc.oneof(fc.constant('nap'), fc.constantFrom(...CARE_TYPES)),
    index: fc.nat(50),
    offsetMs: fc.integer({ min: -5000, max: 10_000 }),
    isDiskFull: fc.constantFrom(false, false, false, true),
  });

  function checkAfterEveryStep(checkInvariant) {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
    const property = fc.property(stepsArbitrary, steps => {
      jest.setSystemTime(1_000_000);
      const app = { ...createTestStore({ records: { careEvents: [] } }), changes: [] };
      for (const step of steps) {
        jest.setSystemTime(Date.now() + step.offsetMs);
        app.storage.failWrites(() => step.isDiskFull);
        OPERATIONS[step.operation](app, step);
        checkInvariant(selectCareEvents(app.store.getState()), app.storage);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
  }

  test('at most one nap is open', () => {
    checkAfterEveryStep(events => expect(events.filter(isOpenNap).length).toBeLessThanOrEqual(1));
  });

  test('the store has the same events as storage', () => {
    checkAfterEveryStep((events, storage) =>
      expect(events).toEqual(storage.readRecord('careEvents')),
    );
  });

  test('the events are sorted by time', () => {
    checkAfterEveryStep(events =>
      expect(events).toEqual([...events].sort((first, second) => first.at - second.at)),
    );
  });
});
