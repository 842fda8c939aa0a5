'worklet';

/** Starts a cooldown of `durationS` on `sprite`, or returns false if its last one hasn't ended. */
export function tryStartCooldown(state, sprite, durationS) {
  if (state.timeS < sprite.cooldownEndS) {
    return false;
  }
  sprite.cooldownEndS = state.timeS + durationS;
  return true;
}
