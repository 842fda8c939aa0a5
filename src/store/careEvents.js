import { createSelector, nanoid } from '@reduxjs/toolkit';
import {
  clampNapEnd,
  getLatestEvents,
  insertEvent,
  isSecondOpenNap,
  removeEvent,
} from '../domain/careEvents';
import { resolveCareTap } from '../domain/careTap';
import { saveRecord } from './persistence';
import { selectCareEvents } from './recordsSlice';

export const selectLatestEvents = createSelector([selectCareEvents], getLatestEvents);

/** Applies a tap on `type`. Returns the result of `resolveCareTap`, with `isSaved` added. */
export function saveCareTap(type) {
  return (dispatch, getState) => {
    const events = selectCareEvents(getState());
    const tap = resolveCareTap(events, { id: nanoid(), type }, Date.now());
    if (tap.outcome === 'repeated') {
      return { ...tap, isSaved: true };
    }
    const otherEvents = tap.outcome === 'created' ? events : removeEvent(events, tap.event.id);
    const isSaved = dispatch(saveRecord('careEvents', insertEvent(otherEvents, tap.event)));
    return { ...tap, isSaved };
  };
}

/** Adds or replaces `event`, unless it would be a second open nap. Returns whether it saved. */
export function saveCareEvent(event) {
  return (dispatch, getState) => {
    const events = selectCareEvents(getState());
    if (isSecondOpenNap(events, event)) {
      return false;
    }
    const otherEvents = removeEvent(events, event.id);
    return dispatch(saveRecord('careEvents', insertEvent(otherEvents, clampNapEnd(event))));
  };
}

/** Returns whether it saved. */
export function deleteCareEvent(eventId) {
  return (dispatch, getState) =>
    dispatch(saveRecord('careEvents', removeEvent(selectCareEvents(getState()), eventId)));
}

/** Restores `previousEvent`, or deletes `event` if that is null. Returns whether it saved. */
export function undoCareChange({ event, previousEvent }) {
  return previousEvent ? saveCareEvent(previousEvent) : deleteCareEvent(event.id);
}
