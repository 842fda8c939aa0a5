import { SCHEMA_VERSION } from '../storage/records';
import { saveChildProfile } from './childProfile';
import { saveRecord } from './persistence';
import { savePin } from './security';
import { saveSettings } from './settings';

/** Resolves to whether it saved. The PIN comes last: the app is set up once `security` exists. */
export function completeFirstRun({ child, pin, reduceMotion }) {
  return async dispatch =>
    dispatch(saveRecord('schemaVersion', SCHEMA_VERSION)) &&
    dispatch(saveSettings({ reduceMotion })) &&
    dispatch(saveChildProfile(child)) &&
    dispatch(savePin(pin));
}
