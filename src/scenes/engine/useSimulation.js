import { useCallback, useEffect, useState } from 'react';
import { useManualGesture } from 'react-native-gesture-handler';
import { makeMutable, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPose, publishPoses } from './poses.worklet';
import { advanceScene, movePointer, pressPointer, releasePointer } from './runner.worklet';
import { takeSoundRequests } from './soundRequests.worklet';

function createSharedPoses(sprites) {
  return Object.fromEntries(
    Object.entries(sprites).map(([poolName, pool]) => [
      poolName,
      pool.map(sprite => makeMutable(getPose(sprite))),
    ]),
  );
}

/** Runs `simulation` on the UI thread. Returns its touch gesture, and a shared pose per sprite. */
export function useSimulation({
  simulation,
  initialState,
  pointsPerUnit,
  isPaused,
  onSound,
  onError,
}) {
  const sharedState = useSharedValue(initialState);
  const [sharedPoses] = useState(() => createSharedPoses(initialState.sprites));

  const updateState = useCallback(
    mutateState => {
      'worklet';
      // An uncaught error here would bypass error boundaries and stop every frame callback.
      try {
        sharedState.modify(state => {
          mutateState(state);
          takeSoundRequests(state).forEach(soundName => scheduleOnRN(onSound, soundName));
          return state;
        });
      } catch (error) {
        scheduleOnRN(onError, `Scene simulation failed: ${error.message}`);
      }
    },
    [onError, onSound, sharedState],
  );

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    updateState(state => {
      advanceScene(simulation, state, timeSincePreviousFrame ?? 0);
      publishPoses(state.sprites, sharedPoses);
    });
  });
  useEffect(() => frameCallback.setActive(!isPaused), [frameCallback, isPaused]);

  function createTouchHandler(updatePointer) {
    return event => {
      'worklet';
      updateState(state => {
        for (const { id, x, y } of event.changedTouches) {
          updatePointer(simulation, state, { id, x: x / pointsPerUnit, y: y / pointsPerUnit });
        }
      });
    };
  }

  // The gesture never activates, so the corner hold's gesture receives the same touches.
  const gesture = useManualGesture({
    onTouchesDown: createTouchHandler(pressPointer),
    onTouchesMove: createTouchHandler(movePointer),
    onTouchesUp: createTouchHandler(releasePointer),
    onTouchesCancel: createTouchHandler(releasePointer),
  });

  return { gesture, sharedPoses };
}
