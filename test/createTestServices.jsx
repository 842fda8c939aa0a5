import { pbkdf2Sync, randomBytes } from 'node:crypto';
import { View } from 'react-native';
import { createBackHandler } from '../dev/createBackHandler';
import { createFakeAudioContext } from './fakeAudioContext';
import { createMemoryStorage } from './memoryStorage';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
}

// Synchronous, because fake timers don't wait for Node's thread pool.
function pbkdf2(pin, salt, iterationCount, byteCount, digest, callback) {
  callback(null, pbkdf2Sync(pin, salt, iterationCount, byteCount, digest));
}

function TestDateTimeField({ label, valueText, onChange, children }) {
  return (
    <View accessible role="button" aria-label={label} aria-valuetext={valueText} onPick={onChange}>
      {children}
    </View>
  );
}

/** Returns the app's services over `storage`, and `phone`, through which a test drives them. */
export function createTestServices(storage = createMemoryStorage()) {
  const foreground = createEmitter();
  const focus = createEmitter();
  const interruptions = createEmitter();
  const audioContext = createFakeAudioContext();
  const backHandler = createBackHandler();

  const services = {
    platform: 'android',
    openStorage: () => storage,
    audio: {
      createContext: jest.fn(() => audioContext),
      subscribeToInterruptions: interruptions.subscribe,
    },
    crypto: { pbkdf2, getRandomBytes: byteCount => Uint8Array.from(randomBytes(byteCount)) },
    lifecycle: { subscribeToForeground: foreground.subscribe, subscribeToFocus: focus.subscribe },
    systemBars: { hide: jest.fn(), show: jest.fn() },
    backHandler,
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    hideSplash: jest.fn(),
    openSecuritySettings: jest.fn(async () => {}),
    uses24HourClock: () => false,
    LinearGradient: View,
    DateTimeField: TestDateTimeField,
  };
  const phone = {
    audioContext,
    pressBack: backHandler.pressBack,
    setFocused: focus.emit,
    setInterrupted: interruptions.emit,
    setForeground(isForeground) {
      focus.emit(isForeground);
      foreground.emit(isForeground);
    },
  };
  return { services, phone };
}
