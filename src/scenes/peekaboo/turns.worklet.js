'worklet';

import { requestSound } from '../engine/soundRequests.worklet';

/** In the order of their turns. A turn's phases are hidden, rising, showing and hiding. */
export const FRIEND_KINDS = ['bear', 'bunny', 'panda'];
export const BOUNCE_DURATION_S = 0.5;

const HIDDEN_DURATION_S = 2.9;
const RISING_DURATION_S = 1.3;
const TOUCHED_RISING_DURATION_S = 0.5;
const MIN_SHOWING_DURATION_S = 4.5;
const MAX_SHOWING_DURATION_S = 9;
const HIDING_DURATION_S = 1.3;
const LAUGH_DURATION_S = 0.9;

export function createTurn() {
  return {
    friendIndex: 0,
    phase: 'showing',
    phaseAgeS: 1,
    bounceAgeS: LAUGH_DURATION_S,
    isRevealRequested: false,
    isBounceRequested: false,
  };
}

export function isLaughing(turn) {
  return turn.bounceAgeS < LAUGH_DURATION_S;
}

function startPhase(turn, phase) {
  turn.phase = phase;
  turn.phaseAgeS = 0;
}

function stepHidden(state) {
  const { turn } = state;
  if (turn.isRevealRequested) {
    requestSound(state, `${FRIEND_KINDS[turn.friendIndex]}Chime`);
    startPhase(turn, 'rising');
  } else if (turn.phaseAgeS >= HIDDEN_DURATION_S) {
    startPhase(turn, 'rising');
  }
}

function stepRising({ turn }) {
  if (turn.phaseAgeS >= (turn.isRevealRequested ? TOUCHED_RISING_DURATION_S : RISING_DURATION_S)) {
    turn.isRevealRequested = false;
    startPhase(turn, 'showing');
  }
}

function stepShowing({ turn }) {
  // A bounce ends before the next starts, which limits any rate of taps to two bounces a second.
  if (turn.bounceAgeS < BOUNCE_DURATION_S) {
    return;
  }
  if (turn.isBounceRequested) {
    turn.isBounceRequested = false;
    turn.bounceAgeS = 0;
  }
  if (turn.phaseAgeS >= (isLaughing(turn) ? MAX_SHOWING_DURATION_S : MIN_SHOWING_DURATION_S)) {
    startPhase(turn, 'hiding');
  }
}

function stepHiding({ turn }) {
  if (turn.phaseAgeS >= HIDING_DURATION_S) {
    turn.friendIndex = (turn.friendIndex + 1) % FRIEND_KINDS.length;
    startPhase(turn, 'hidden');
  }
}

const PHASE_STEPS = {
  hidden: stepHidden,
  rising: stepRising,
  showing: stepShowing,
  hiding: stepHiding,
};

export function stepTurn(state, deltaS) {
  const { turn } = state;
  PHASE_STEPS[turn.phase](state);
  turn.phaseAgeS += deltaS;
  turn.bounceAgeS += deltaS;
}

/** Bounces a friend who is showing. Otherwise hurries the friend who is next to show. */
export function touchFriend(state) {
  const { turn } = state;
  if (turn.phase === 'showing') {
    turn.isBounceRequested = true;
  } else {
    turn.isRevealRequested = true;
  }
  if (turn.phase !== 'hidden') {
    requestSound(state, `${FRIEND_KINDS[turn.friendIndex]}Giggle`);
  }
}
