import { createSelector } from '@reduxjs/toolkit';
import { sortMilestones } from '../domain/milestones';
import { saveRecord } from './persistence';
import { selectMilestones } from './recordsSlice';

export const selectSortedMilestones = createSelector([selectMilestones], sortMilestones);

export function selectMilestoneById(state, milestoneId) {
  return selectMilestones(state).find(({ id }) => id === milestoneId);
}

function selectOtherMilestones(state, milestoneId) {
  return selectMilestones(state).filter(({ id }) => id !== milestoneId);
}

/** Adds or replaces the milestone `id`. Returns whether it saved. */
export function saveMilestone({ id, title, date, note }) {
  return (dispatch, getState) => {
    const createdAt = selectMilestoneById(getState(), id)?.createdAt ?? Date.now();
    const milestone = { id, title: title.trim(), date, note: note.trim() || null, createdAt };
    return dispatch(
      saveRecord('milestones', [...selectOtherMilestones(getState(), id), milestone]),
    );
  };
}

/** Returns whether it saved. */
export function deleteMilestone(milestoneId) {
  return (dispatch, getState) =>
    dispatch(saveRecord('milestones', selectOtherMilestones(getState(), milestoneId)));
}
