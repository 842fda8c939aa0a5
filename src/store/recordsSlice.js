import { createAction } from '@reduxjs/toolkit';
import { DEFAULT_RECORDS } from '../storage/records';

export const recordChanged = createAction('records/recordChanged');
export const recordsErased = createAction('records/recordsErased');

// Not createSlice: Immer would traverse and freeze every record of a replaced collection.
export function recordsReducer(records = DEFAULT_RECORDS, action) {
  if (recordChanged.match(action)) {
    return { ...records, [action.payload.key]: action.payload.value };
  }
  return recordsErased.match(action) ? DEFAULT_RECORDS : records;
}

export const selectChildProfile = state => state.records.childProfile;
export const selectSecurity = state => state.records.security;
export const selectSettings = state => state.records.settings;
export const selectActiveSession = state => state.records.activeSession;
export const selectSessions = state => state.records.sessions;
export const selectCareEvents = state => state.records.careEvents;
export const selectMilestones = state => state.records.milestones;
