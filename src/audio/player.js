import { createMixer } from './mixer';

const SILENT_CHANNEL = { ready: Promise.resolve(), playSound() {}, close() {} };

/** Wraps `operation` so that neither a throw nor a rejection escapes: play goes on silently. */
function ignoreErrors(operation) {
  return async (...parameters) => {
    try {
      await operation(...parameters);
    } catch {
      // The next touch or focus change retries.
    }
  };
}

/** Owns the app's one audio context, which it creates for the first channel that is audible. */
export function createAudioPlayer({ audio, lifecycle }) {
  const mixers = new Set();
  let context = null;
  let unsubscribeFunctions = [];
  let isAudible = true;
  let isResuming = false;

  const resumeContext = ignoreErrors(async () => {
    isResuming = true;
    try {
      await context.resume();
    } finally {
      isResuming = false;
    }
  });

  const setAudible = ignoreErrors(shouldBeAudible => {
    isAudible = shouldBeAudible;
    if (isAudible) {
      return resumeContext();
    }
    mixers.forEach(mixer => mixer.stopVoices());
    return context.suspend();
  });

  const startOutput = ignoreErrors(() => {
    let hasFocus = true;
    unsubscribeFunctions.push(
      lifecycle.subscribeToFocus(isFocused => {
        hasFocus = isFocused;
        return setAudible(isFocused);
      }),
      audio.subscribeToInterruptions(isInterrupted => setAudible(hasFocus && !isInterrupted)),
    );
    return setAudible(true);
  });

  const playSound = ignoreErrors((mixer, soundName) => {
    if (!isAudible || !mixers.has(mixer)) {
      return;
    }
    // Voices queue up in a context that isn't rendering, and a full queue blocks this thread.
    if (context.state === 'running') {
      mixer.playSound(soundName);
    } else if (!isResuming) {
      resumeContext();
    }
  });

  const closeMixer = ignoreErrors(mixer => {
    mixers.delete(mixer);
    if (mixers.size === 0) {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      unsubscribeFunctions = [];
      setAudible(false);
    }
    mixer.disconnect();
  });

  /** Synthesizes `sounds` and returns a channel that plays them, by name, under `ceiling`. */
  function openChannel({ ceiling, sounds }) {
    if (ceiling === 0 || Object.keys(sounds).length === 0) {
      return SILENT_CHANNEL;
    }
    try {
      context ??= audio.createContext();
      const mixer = createMixer(context, { ceiling, sounds });
      mixers.add(mixer);
      return {
        ready: mixers.size === 1 ? startOutput() : resumeContext(),
        playSound: soundName => playSound(mixer, soundName),
        close: () => closeMixer(mixer),
      };
    } catch {
      return SILENT_CHANNEL;
    }
  }

  return { openChannel };
}
