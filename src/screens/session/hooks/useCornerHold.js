import { useCallback, useEffect, useRef, useState } from 'react';
import { useManualGesture } from 'react-native-gesture-handler';
import { useServices } from '../../../context/ServicesContext';
import {
  findHoldTouch,
  hasHoldMovedTooFar,
  HOLD_DURATION_MS,
  HOLD_RING_DELAY_MS,
} from '../../../domain/cornerHold';

/** Calls `onComplete` after a lone finger rests in `zone` for 2 s. */
export function useCornerHold({ zone, onComplete }) {
  const { lifecycle } = useServices();
  const holdRef = useRef(null);
  const [isRingVisible, setIsRingVisible] = useState(false);

  const resetHold = useCallback(() => {
    if (holdRef.current) {
      holdRef.current.timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
      holdRef.current = null;
      setIsRingVisible(false);
    }
  }, []);

  useEffect(() => resetHold, [resetHold]);
  useEffect(() => lifecycle.subscribeToForeground(resetHold), [lifecycle, resetHold]);

  const completeHold = () => {
    resetHold();
    onComplete();
  };

  const startHold = touch => {
    const timeoutIds = [
      setTimeout(() => setIsRingVisible(true), HOLD_RING_DELAY_MS),
      setTimeout(completeHold, HOLD_DURATION_MS),
    ];
    holdRef.current = { touch, timeoutIds };
  };

  // The gesture never activates, so the scene's gesture receives the same touches.
  const gesture = useManualGesture({
    runOnJS: true,
    disableReanimated: true,
    onTouchesDown: event => {
      resetHold();
      const touch = findHoldTouch(event.allTouches, zone);
      if (touch) {
        startHold(touch);
      }
    },
    onTouchesMove: event => {
      if (holdRef.current && hasHoldMovedTooFar(holdRef.current.touch, event.changedTouches)) {
        resetHold();
      }
    },
    onTouchesUp: resetHold,
    onTouchesCancel: resetHold,
  });

  return { gesture, isRingVisible };
}
