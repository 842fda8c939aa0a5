import { createSlice } from '@reduxjs/toolkit';
import { recordsErased } from './recordsSlice';

const initialState = {
  corruptKeys: [],
  hasChosenAgeGroup: false,
  summary: null,
};

/** State that lasts for one launch and is never stored. */
export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    corruptRecordsFound(state, action) {
      state.corruptKeys = action.payload;
    },
    corruptNoticeDismissed(state) {
      state.corruptKeys = [];
    },
    ageGroupChosen(state) {
      state.hasChosenAgeGroup = true;
    },
    birthdayChanged(state) {
      state.hasChosenAgeGroup = false;
    },
    sessionUnlocked(state, action) {
      state.summary = action.payload;
    },
    summaryDismissed(state) {
      state.summary = null;
    },
  },
  extraReducers: builder => builder.addCase(recordsErased, () => initialState),
  selectors: {
    selectCorruptKeys: state => state.corruptKeys,
    selectHasChosenAgeGroup: state => state.hasChosenAgeGroup,
    selectSummary: state => state.summary,
  },
});

export const {
  corruptRecordsFound,
  corruptNoticeDismissed,
  ageGroupChosen,
  birthdayChanged,
  sessionUnlocked,
  summaryDismissed,
} = launchSlice.actions;

export const { selectCorruptKeys, selectHasChosenAgeGroup, selectSummary } = launchSlice.selectors;
