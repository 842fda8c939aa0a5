import { selectSummary } from './launchSlice';
import { selectActiveSession, selectSecurity } from './recordsSlice';

/** Returns which routes exist: 'firstRun', 'locked', 'summary' or 'parent'. */
export function selectAppPhase(state) {
  if (!selectSecurity(state)) {
    return 'firstRun';
  }
  const session = selectActiveSession(state);
  if (session && session.state !== 'ended') {
    return 'locked';
  }
  return selectSummary(state) ? 'summary' : 'parent';
}
