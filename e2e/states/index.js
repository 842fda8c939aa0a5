import { CARE_LOG_STATES } from './careLog';
import { ERROR_STATES } from './errors';
import { FIRST_RUN_STATES } from './firstRun';
import { HOME_STATES } from './home';
import { PLAY_STATES, SESSION_STATES } from './session';
import { SETTINGS_STATES } from './settings';
import { WEEKLY_STATES } from './weekly';

// Each table maps a state's name to `reachState(page, launchApp)`. A state that would time out,
// such as a toast, leaves the page's clock paused.

export const PARENT_STATES = {
  ...FIRST_RUN_STATES,
  ...HOME_STATES,
  ...SESSION_STATES,
  ...CARE_LOG_STATES,
  ...WEEKLY_STATES,
  ...SETTINGS_STATES,
  ...ERROR_STATES,
};

export const ALL_STATES = { ...PARENT_STATES, ...PLAY_STATES };
