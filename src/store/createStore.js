import { configureStore } from '@reduxjs/toolkit';
import { readRecords } from '../storage/records';
import { corruptRecordsFound, launchSlice } from './launchSlice';
import { recordsReducer } from './recordsSlice';
import { recoverSession } from './session';

/** Loads the stored records into a new store, and closes a session that a kill interrupted. */
export function createStore({ openStorage, crypto }) {
  const storage = openStorage();
  const { records, corruptKeys } = readRecords(storage);
  const store = configureStore({
    reducer: { records: recordsReducer, launch: launchSlice.reducer },
    preloadedState: { records },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { storage, crypto } },
        // Both checks traverse every record on each action, which stalls a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(corruptRecordsFound(corruptKeys));
  store.dispatch(recoverSession());
  return store;
}
