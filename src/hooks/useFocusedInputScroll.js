import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const ERROR_TEXT_CLEARANCE = 40;

/**
 * Returns the `ref` and `onLayout` of a ScrollView that scrolls to its focused text input when the
 * keyboard shrinks it.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isKeyboardVisible) {
      return;
    }
    const scrollView = scrollRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const hiddenHeight = top + height + ERROR_TEXT_CLEARANCE - viewportHeight;
      if (hiddenHeight > 0) {
        scrollView.scrollTo({ y: Math.min(hiddenHeight, top) });
      }
    });
  }, [isKeyboardVisible, viewportHeight]);

  return { scrollRef, handleLayout: event => setViewportHeight(event.nativeEvent.layout.height) };
}
