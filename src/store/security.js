import {
  addFailedAttempt,
  getLockoutRemainingMs,
  resetFailedAttempts,
  startLockout,
} from '../domain/lockout';
import { createSecurity, derivePinHash } from '../domain/pin';
import { saveLockRecord, saveRecord } from './persistence';
import { selectSecurity } from './recordsSlice';

// These are plain thunks, because createAsyncThunk would put the PIN in an action's `meta.arg`.

/** Stores the hash of `pin` with a new salt. Resolves to whether it saved. */
export function savePin(pin) {
  return async (dispatch, _getState, { crypto }) =>
    dispatch(saveRecord('security', await createSecurity(pin, crypto)));
}

/** Counts an attempt and resolves to whether `pin` is correct. During a lockout, none is. */
export function verifyPin(pin) {
  return async (dispatch, getState, { crypto }) => {
    const security = selectSecurity(getState());
    if (getLockoutRemainingMs(security, Date.now()) > 0) {
      return false;
    }
    const pinHash = await derivePinHash(pin, security.pinSalt, crypto.pbkdf2);
    const isCorrect = pinHash === security.pinHash;
    const nextSecurity = isCorrect
      ? resetFailedAttempts(security)
      : addFailedAttempt(security, Date.now());
    dispatch(saveLockRecord('security', nextSecurity));
    return isCorrect;
  };
}

export function restartLockout() {
  return (dispatch, getState) =>
    dispatch(saveLockRecord('security', startLockout(selectSecurity(getState()), Date.now())));
}
