import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Shows the keyboard for an input from y = 300 to 450, and returns the calls of `scrollTo`. */
function showKeyboard(viewportHeight) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 350, 150),
  });
  const scrollTo = jest.fn();
  const { result } = renderHook(useFocusedInputScroll);
  result.current.scrollRef.current = { scrollTo, getInnerViewRef: jest.fn() };
  act(() => {
    DeviceEventEmitter.emit('keyboardDidShow', {});
    result.current.handleLayout({ nativeEvent: { layout: { height: viewportHeight } } });
  });
  return scrollTo.mock.calls;
}

test('does not scroll to an input that fits above the keyboard', () => {
  expect(showKeyboard(500)).toEqual([]);
});

test('scrolls a covered input and its error text into view', () => {
  expect(showKeyboard(290)).toEqual([[{ y: 200 }]]);
});

test('shows the top of an input that is taller than the viewport', () => {
  expect(showKeyboard(120)).toEqual([[{ y: 300 }]]);
});
