import { nanoid } from '@reduxjs/toolkit';
import {
  applyHeartbeat,
  createSession,
  endKilledSession,
  endUnlockedSession,
  getRemainingMs,
} from '../domain/session';
import { selectAppPhase } from './appPhase';
import { sessionUnlocked } from './launchSlice';
import { saveLockRecord, saveRecord } from './persistence';
import { selectActiveSession, selectSessions } from './recordsSlice';
import { saveSettings } from './settings';

function isInHistory(state, sessionId) {
  return selectSessions(state).some(session => session.id === sessionId);
}

/**
 * Moves `endedSession` from `activeSession` to `sessions`, and returns whether `sessions` saved.
 * It is idempotent, and clears `activeSession` last, so a kill or a failure loses nothing.
 */
function archiveSession(endedSession) {
  return (dispatch, getState) => {
    dispatch(saveLockRecord('activeSession', endedSession));
    const otherSessions = selectSessions(getState()).filter(({ id }) => id !== endedSession.id);
    const isSaved = dispatch(saveLockRecord('sessions', [...otherSessions, endedSession]));
    if (isSaved) {
      dispatch(saveLockRecord('activeSession', null));
    }
    return isSaved;
  };
}

/** Starts a session, unless one has locked the app already. Returns whether the app is locked. */
export function startSession({ screenKey, plannedMin, volumeCeiling }) {
  return (dispatch, getState) => {
    if (selectAppPhase(getState()) === 'locked') {
      return true;
    }
    const unarchivedSession = selectActiveSession(getState());
    if (unarchivedSession && !dispatch(archiveSession(unarchivedSession))) {
      return false;
    }
    const session = createSession(
      { id: nanoid(), screenKey, plannedMin, volumeCeiling },
      Date.now(),
    );
    return (
      dispatch(saveSettings({ lastVolumeCeiling: volumeCeiling })) &&
      dispatch(saveRecord('activeSession', session))
    );
  };
}

/** Writes the running session's heartbeat, expires it when due, and returns its remaining ms. */
export function saveHeartbeat() {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (session?.state !== 'running') {
      return 0;
    }
    const now = Date.now();
    dispatch(saveLockRecord('activeSession', applyHeartbeat(session, now)));
    return getRemainingMs(session, now);
  };
}

export function unlockSession() {
  return (dispatch, getState) => {
    const session = endUnlockedSession(selectActiveSession(getState()), Date.now());
    const isSaved = dispatch(archiveSession(session));
    dispatch(sessionUnlocked({ session, isSaved }));
  };
}

/** Closes the session that the previous launch left open. An expired one stays locked. */
export function recoverSession() {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (!session) {
      return;
    }
    if (isInHistory(getState(), session.id)) {
      dispatch(saveLockRecord('activeSession', null));
    } else if (session.state === 'running') {
      dispatch(archiveSession(endKilledSession(session)));
    } else if (session.state === 'ended') {
      dispatch(archiveSession(session));
    }
  };
}
