import { nanoid } from '@reduxjs/toolkit';
import { TEST_SECURITY } from '../dev/testPin';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { MINUTE_MS } from '../src/domain/time';

export function buildSettings(fields) {
  return { ...DEFAULT_SETTINGS, ...fields };
}

export function buildChildProfile(fields) {
  return { id: 'child', name: 'Mila', birthday: null, createdAt: 0, ...fields };
}

/** Returns a session that ran for its whole timer, unless `fields` say otherwise. */
export function buildSession({ startedAt = 0, plannedMin = 10, ...fields } = {}) {
  return {
    id: nanoid(),
    screenKey: 'bubbles',
    startedAt,
    endedAt: startedAt + plannedMin * MINUTE_MS,
    lastHeartbeat: startedAt,
    plannedMin,
    volumeCeiling: 0.4,
    endReason: 'timer_then_unlock',
    state: 'ended',
    ...fields,
  };
}

export function buildCareEvent({ at = 0, ...fields } = {}) {
  return { id: nanoid(), type: 'feed', at, napEnd: null, createdAt: at, ...fields };
}

export function buildMilestone(fields) {
  return {
    id: nanoid(),
    title: 'First tooth',
    date: '2026-11-19',
    note: null,
    createdAt: 0,
    ...fields,
  };
}

/** Returns the records that First run leaves, with the test PIN, and `records` over them. */
export function buildRecords(records) {
  return {
    schemaVersion: 1,
    childProfile: buildChildProfile(),
    settings: buildSettings(),
    security: TEST_SECURITY,
    ...records,
  };
}
