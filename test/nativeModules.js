import { pbkdf2Sync, randomFillSync } from 'node:crypto';
import { NativeModules } from 'react-native';

// Fakes of the native side of each library, so that the library's own JavaScript runs.
// react-native-mmkv needs none: under Jest it keeps its values in memory.

export const nativeModules = {
  AudioAPIModule: {
    install: jest.fn(),
    getDevicePreferredSampleRate: () => 16_000,
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
  },
  QuickBase64: {},
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNImmersiveMode: { fullLayout: jest.fn(), setBarStyle: jest.fn(), setBarMode: jest.fn() },
  RNLocalize: { uses24HourClock: () => true },
};

const HYBRID_OBJECTS = {
  Pbkdf2: {
    pbkdf2: async (pin, salt, ...options) =>
      Uint8Array.from(pbkdf2Sync(new Uint8Array(pin), new Uint8Array(salt), ...options)).buffer,
  },
  Random: {
    randomFillSync: (buffer, offset, byteCount) =>
      randomFillSync(new Uint8Array(buffer), offset, byteCount),
  },
};

export const NitroModules = { createHybridObject: name => HYBRID_OBJECTS[name] };

export const nativeAudio = { context: null, listeners: {}, startSource: jest.fn() };

function createAudioParam() {
  return { value: 1, checkCurveExclusion: () => ({ status: 'success' }), setValueAtTime() {} };
}

function createAudioNode(fields) {
  return { connect() {}, disconnect() {}, ...fields };
}

function createAudioContext(sampleRate) {
  const context = {
    sampleRate,
    currentTime: 0,
    state: 'suspended',
    destination: createAudioNode(),
    async resume() {
      context.state = 'running';
    },
    async suspend() {
      context.state = 'suspended';
    },
    createGain: () => createAudioNode({ gain: createAudioParam() }),
    createWaveShaper: () => createAudioNode({ setCurve() {} }),
    createBufferSource: () =>
      createAudioNode({
        detune: createAudioParam(),
        playbackRate: createAudioParam(),
        setBuffer() {},
        start: nativeAudio.startSource,
        stop() {},
      }),
  };
  nativeAudio.context = context;
  return context;
}

export function installNativeModules() {
  Object.assign(NativeModules, nativeModules);
  Object.assign(globalThis, {
    createAudioContext,
    createAudioBuffer: (numberOfChannels, length, sampleRate) => ({
      numberOfChannels,
      length,
      duration: length / sampleRate,
      copyToChannel() {},
    }),
    AudioEventEmitter: {
      addAudioEventListener(eventName, listener) {
        nativeAudio.listeners[eventName] = listener;
      },
      removeAudioEventListener(eventName) {
        delete nativeAudio.listeners[eventName];
      },
    },
  });
}
