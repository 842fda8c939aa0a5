import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';
import { TEST_PIN } from './dev/testPin';
import {
  advanceTime,
  enterPin,
  openPinPad,
  pressButton,
  sendTouches,
  startPlay,
} from './test/actions';
import { installNativeModules, nativeAudio, nativeModules } from './test/nativeModules';

// jest.config.js runs this file once for each platform.

jest.mock('./global.css', () => ({}));
jest.mock('react-native-nitro-modules', () => require('./test/nativeModules'));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => null,
}));

const SCENE_TOUCH = { id: 0, x: 160, y: 300 };
const BIRTHDAY_TIMESTAMP = new Date(2026, 3, 2).getTime();

let PhoneApp;

async function launchApp() {
  render(<PhoneApp />);
  await act(async () => {});
}

async function startFirstSession() {
  await launchApp();
  await pressButton('Continue');
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  await startPlay();
}

async function unlockWithPin(pin) {
  await openPinPad();
  await enterPin(pin);
}

function emitAppStateEvent(eventName, state) {
  const calls = AppState.addEventListener.mock.calls.filter(([name]) => name === eventName);
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

function emitInterruption(type) {
  return act(async () => nativeAudio.listeners.interruption({ type }));
}

beforeAll(() => {
  installNativeModules();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Hushpop');
  PhoneApp = getComponent();
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date(2027, 0, 8, 12));
});

test('hides the splash when First run is ready', async () => {
  await launchApp();

  expect(screen.getByRole('heading', { name: 'Welcome to Hushpop' })).toBeOnTheScreen();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});

test('unlocks a session with the PIN from First run', async () => {
  await startFirstSession();

  await unlockWithPin(TEST_PIN);

  expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
});

test('rejects a wrong PIN', async () => {
  await startFirstSession();

  await unlockWithPin('1357');

  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
});

test('keeps the display awake until the unlock', async () => {
  const { activate, deactivate } = nativeModules.ReactNativeKCKeepAwake;
  await startFirstSession();
  expect(activate).toHaveBeenCalledTimes(1);
  expect(deactivate).not.toHaveBeenCalled();

  await unlockWithPin(TEST_PIN);

  expect(deactivate).toHaveBeenCalledTimes(1);
});

test('plays a sound for a touch', async () => {
  await startFirstSession();

  sendTouches('down', [SCENE_TOUCH]);
  await advanceTime(20);

  expect(nativeAudio.startSource).toHaveBeenCalled();
});

test('suspends audio for the duration of an interruption', async () => {
  await startFirstSession();

  await emitInterruption('began');
  expect(nativeAudio.context.state).toBe('suspended');

  await emitInterruption('ended');
  expect(nativeAudio.context.state).toBe('running');
});

if (Platform.OS === 'android') {
  test('hides the system bars until the unlock', async () => {
    await startFirstSession();

    await unlockWithPin(TEST_PIN);

    expect(nativeModules.RNImmersiveMode.setBarMode.mock.calls).toEqual([
      ['FullSticky'],
      ['Normal'],
    ]);
  });

  test('holds transient audio focus until the unlock', async () => {
    await startFirstSession();

    await unlockWithPin(TEST_PIN);

    expect(nativeModules.AudioAPIModule.observeAudioInterruptions.mock.calls).toEqual([
      ['gainTransientMayDuck', true],
      ['gain', false],
    ]);
  });

  test('suspends audio when the window loses focus', async () => {
    await startFirstSession();

    await emitAppStateEvent('blur');

    expect(nativeAudio.context.state).toBe('suspended');
  });

  test("shows the birthday that the system's dialog returns", async () => {
    nativeModules.RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: BIRTHDAY_TIMESTAMP,
    });
    await launchApp();

    await pressButton(/^Birthday/);

    expect(screen.getByText('April 2, 2026')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'ios') {
  test('selects the audio category that obeys the silent switch', async () => {
    await startFirstSession();

    const [category] = nativeModules.AudioAPIModule.setAudioSessionOptions.mock.lastCall;
    expect(category).toBe('ambient');
  });

  test('suspends audio when the app becomes inactive', async () => {
    await startFirstSession();

    await emitAppStateEvent('change', 'inactive');

    expect(nativeAudio.context.state).toBe('suspended');
  });

  test("shows the birthday of the picker's wheels after Done", async () => {
    await launchApp();
    await pressButton(/^Birthday/);

    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: BIRTHDAY_TIMESTAMP },
    });
    await pressButton('Done');

    expect(screen.getByText('April 2, 2026')).toBeOnTheScreen();
  });
}
