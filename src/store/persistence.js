import { eraseRecords, writeRecord } from '../storage/records';
import { recordChanged, recordsErased } from './recordsSlice';

/** Writes `value` under `key`, then updates the store. Returns whether it saved. */
export function saveRecord(key, value) {
  return (dispatch, _getState, { storage }) => {
    const isSaved = writeRecord(storage, key, value);
    if (isSaved) {
      dispatch(recordChanged({ key, value }));
    }
    return isSaved;
  };
}

/** Like `saveRecord`, but also updates the store after a failed write: the lock must go on. */
export function saveLockRecord(key, value) {
  return (dispatch, _getState, { storage }) => {
    const isSaved = writeRecord(storage, key, value);
    dispatch(recordChanged({ key, value }));
    return isSaved;
  };
}

/** Deletes every record from storage, then from the store. Returns whether it erased. */
export function eraseAllRecords() {
  return (dispatch, _getState, { storage }) => {
    const isErased = eraseRecords(storage);
    if (isErased) {
      dispatch(recordsErased());
    }
    return isErased;
  };
}
