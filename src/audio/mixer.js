const MAX_VOICE_COUNT = 10;
const MIN_VOICE_LIFETIME_S = 0.12;
const MIN_REPEAT_INTERVAL_S = 0.07;
const FADE_OUT_S = 0.03;

function createBuffer(context, synthesize) {
  const samples = synthesize(context.sampleRate);
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

// A two-point curve multiplies its input by `ceiling`, and clips it at `ceiling`.
function createLimiter(context, ceiling) {
  const limiter = context.createWaveShaper();
  limiter.curve = Float32Array.of(-ceiling, ceiling);
  limiter.oversample = 'none';
  limiter.connect(context.destination);
  return limiter;
}

function startVoice(context, buffer, output) {
  const source = context.createBufferSource();
  const fader = context.createGain();
  source.buffer = buffer;
  source.connect(fader);
  fader.connect(output);
  source.start();
  const startTime = context.currentTime;
  return {
    buffer,
    source,
    fader,
    startTime,
    endTime: startTime + buffer.duration,
    isFading: false,
  };
}

function fadeOutVoice(voice, time) {
  voice.isFading = true;
  voice.endTime = time + FADE_OUT_S;
  voice.fader.gain.setValueAtTime(1, time);
  voice.fader.gain.linearRampToValueAtTime(0, voice.endTime);
  voice.source.stop(voice.endTime);
}

function releaseVoice({ source, fader }) {
  source.stop();
  source.disconnect();
  fader.disconnect();
}

/** Mixes a bounded number of voices under `ceiling`. `sounds` maps names to synthesis functions. */
export function createMixer(context, { ceiling, sounds }) {
  const buffers = Object.fromEntries(
    Object.entries(sounds).map(([name, synthesize]) => [name, createBuffer(context, synthesize)]),
  );
  const limiter = createLimiter(context, ceiling);
  let voices = [];

  function releaseVoicesEndedBy(time) {
    voices.filter(voice => voice.endTime <= time).forEach(releaseVoice);
    voices = voices.filter(voice => voice.endTime > time);
  }

  /** Returns whether a voice may start. At the limit, the oldest fades out unless it just began. */
  function reserveVoice(time) {
    const audibleVoices = voices.filter(voice => !voice.isFading);
    if (audibleVoices.length < MAX_VOICE_COUNT) {
      return true;
    }
    const [oldestVoice] = audibleVoices;
    if (time - oldestVoice.startTime < MIN_VOICE_LIFETIME_S) {
      return false;
    }
    fadeOutVoice(oldestVoice, time);
    return true;
  }

  function playSound(soundName) {
    const time = context.currentTime;
    const buffer = buffers[soundName];
    releaseVoicesEndedBy(time);
    // Copies of one sound that start together add up in phase.
    const isRepeat = voices.some(
      voice => voice.buffer === buffer && time - voice.startTime < MIN_REPEAT_INTERVAL_S,
    );
    if (!isRepeat && reserveVoice(time)) {
      voices.push(startVoice(context, buffer, limiter));
    }
  }

  function stopVoices() {
    releaseVoicesEndedBy(Infinity);
  }

  function disconnect() {
    stopVoices();
    limiter.disconnect();
  }

  return { playSound, stopVoices, disconnect };
}
