'worklet';

import { requestSound } from '../engine/soundRequests.worklet';
import { tryStartCooldown } from '../shared/cooldowns.worklet';
import { startReaction } from '../shared/reactiveFace.worklet';
import { swellButterfliesNear } from './butterflies.worklet';
import { spinOrnamentsNear } from './ornaments.worklet';
import { advanceShape, findNearestShape, nudgeShape } from './shapes.worklet';
import { spawnStarRing } from './sparkles.worklet';

/** A shape's three steps play three consecutive notes, from the note at the shape's index. */
export const STEP_NOTES = ['G4', 'C5', 'E5', 'G5', 'C6'];

const NUDGE_COOLDOWN_S = 0.9;
const NOTE_OFFSETS = { square: 0, circle: 1, empty: 2 };
// Each step's animation ends before the next starts, so that fast taps can't make the area flash.
const MIN_PHASE_DURATIONS_S = { square: 0.7, circle: 0.5, empty: 0.9 };

function startButterflyReactions(state, shape) {
  requestSound(state, 'flutter');
  state.sprites.shapes.forEach(otherShape => startReaction(state, otherShape, shape));
}

export function handleTouchDown(state, pointer) {
  const shape = findNearestShape(state, pointer);
  spawnStarRing(state, pointer);
  spinOrnamentsNear(state, pointer);
  swellButterfliesNear(state, pointer);
  startReaction(state, shape, pointer);
  if (tryStartCooldown(state, shape, NUDGE_COOLDOWN_S)) {
    nudgeShape(shape, pointer);
  }
  if (shape.ageS >= MIN_PHASE_DURATIONS_S[shape.phase]) {
    advanceShape(state, shape);
    if (shape.phase === 'empty') {
      startButterflyReactions(state, shape);
    }
  }
  requestSound(state, STEP_NOTES[shape.index + NOTE_OFFSETS[shape.phase]]);
}
