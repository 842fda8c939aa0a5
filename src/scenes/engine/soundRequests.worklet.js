'worklet';

/** Queues the scene's sound `soundName`, which the engine plays after the current update. */
export function requestSound(state, soundName) {
  if (!state.soundRequests.includes(soundName)) {
    state.soundRequests.push(soundName);
  }
}

export function takeSoundRequests(state) {
  return state.soundRequests.splice(0);
}
