import { act, fireEvent, screen } from '@testing-library/react-native';
import en from '../src/localization/en.json';

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/** Inside the corner zone of the safe-area mock's 320 by 640 window. */
export const CORNER_TOUCH = { id: 0, x: 30, y: 610 };

export async function pressRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(async () => {});
}

export function pressButton(name) {
  return pressRole('button', name);
}

/** Delivers both presses before React renders the result of the first. */
export async function doublePressButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function pressDigits(digits) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

export async function enterPin(pin) {
  await pressDigits(pin);
  await pressButton('Confirm');
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Chooses `date`, a Date, in the system picker of the field `label`. */
export function pickDateTime(label, date) {
  fireEvent(screen.getByRole('button', { name: label }), 'pick', date);
}

/** Runs the timers and animation frames of the next `durationMs`. */
export function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** Waits until a confirmation sheet enables its button `name`, then presses it. */
export async function confirmSheet(name) {
  await advanceTime(500);
  await pressButton(name);
}

/** Moves the clock by `durationMs` while the app is in the background, where no timer runs. */
export async function spendTimeInBackground(phone, durationMs) {
  await act(async () => phone.setForeground(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => phone.setForeground(true));
}

/** Sends a 'down', 'move', 'up' or 'cancel' event to every mounted gesture, as the phone does. */
export function sendTouches(type, changedTouches, allTouches = changedTouches) {
  const detectors = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.handlerTags !== undefined,
  );
  const event = { eventType: TOUCH_EVENT_TYPES[type], changedTouches, allTouches };
  act(() => {
    for (const { props } of detectors) {
      props.onGestureHandlerTouchEvent({
        nativeEvent: { ...event, handlerTag: props.handlerTags[0] },
      });
    }
  });
}

export async function openPinPad() {
  sendTouches('down', [CORNER_TOUCH]);
  await advanceTime(2000);
  sendTouches('up', [CORNER_TOUCH]);
}

/** Starts a session of `minutes` from Home. */
export async function startPlay({ screenKey = 'bubbles', minutes = 10 } = {}) {
  await pressButton(en.playScreens[screenKey].name);
  await pressRole('radio', 'Custom');
  typeText('Minutes', String(minutes));
  await pressButton('Start');
}
