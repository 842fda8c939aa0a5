import { parseInstant } from './clock';
import { buildCareEvent, buildSession } from './factories';

// These factories take their times as ISO strings; see parseInstant.

export function buildEventAt(type, at) {
  return buildCareEvent({ type, at: parseInstant(at) });
}

/** Returns an open nap if `end` is omitted. */
export function buildNap(start, end) {
  return { ...buildEventAt('nap', start), napEnd: end ? parseInstant(end) : null };
}

export function buildSessionAt(startedAt, plannedMin, screenKey = 'bubbles') {
  return buildSession({ startedAt: parseInstant(startedAt), plannedMin, screenKey });
}
