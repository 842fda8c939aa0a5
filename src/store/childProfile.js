import { nanoid } from '@reduxjs/toolkit';
import { birthdayChanged } from './launchSlice';
import { saveRecord } from './persistence';
import { selectChildProfile } from './recordsSlice';

/** Creates or updates the profile. A blank `name` is stored as null. Returns whether it saved. */
export function saveChildProfile({ name, birthday }) {
  return (dispatch, getState) => {
    const profile = selectChildProfile(getState()) ?? { id: nanoid(), createdAt: Date.now() };
    const isSaved = dispatch(
      saveRecord('childProfile', { ...profile, name: name.trim() || null, birthday }),
    );
    if (isSaved && birthday !== profile.birthday) {
      dispatch(birthdayChanged());
    }
    return isSaved;
  };
}
