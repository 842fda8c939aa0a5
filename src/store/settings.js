import { getSuggestedAgeGroup } from '../domain/age';
import { ageGroupChosen, selectHasChosenAgeGroup } from './launchSlice';
import { saveRecord } from './persistence';
import { selectChildProfile, selectSettings } from './recordsSlice';

/** Merges `changes` into the settings. Returns whether it saved. */
export function saveSettings(changes) {
  return (dispatch, getState) =>
    dispatch(saveRecord('settings', { ...selectSettings(getState()), ...changes }));
}

/** Sets the default ceiling and resets Setup's slider to it. Returns whether it saved. */
export function saveDefaultVolumeCeiling(ceiling) {
  return saveSettings({ defaultVolumeCeiling: ceiling, lastVolumeCeiling: ceiling });
}

/** Shows `ageGroup` on Home in place of the suggestion. Returns whether it saved. */
export function chooseAgeGroup(ageGroup) {
  return dispatch => {
    const isSaved = dispatch(saveSettings({ ageGroupShown: ageGroup }));
    if (isSaved) {
      dispatch(ageGroupChosen());
    }
    return isSaved;
  };
}

export function selectAgeGroup(state, now) {
  const birthday = selectChildProfile(state)?.birthday;
  if (birthday && !selectHasChosenAgeGroup(state)) {
    return getSuggestedAgeGroup(birthday, now);
  }
  return selectSettings(state).ageGroupShown;
}
