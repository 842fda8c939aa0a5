import { memo, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { getPlayScreen } from '../../../domain/playScreens';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { AllDoneArt } from '../../../scenes/allDone/AllDoneArt';
import { SceneHost } from '../../../scenes/engine/SceneHost';
import { SCENES } from '../../../scenes/registry';
import { selectSettings } from '../../../store/recordsSlice';
import { useSceneSound } from '../hooks/useSceneSound';
import { AllDoneMessage } from './AllDoneMessage';

const FADE_DURATION_MS = 2000;

function SessionScene({ session }) {
  const { width, height } = useSafeAreaFrame();
  const { soundOn, reduceMotion, highContrast } = useSelector(selectSettings);
  const { showBoundary } = useErrorBoundary();
  const isForeground = useIsForeground();
  const scene = SCENES[session.screenKey];
  const ceiling = soundOn && session.state === 'running' ? session.volumeCeiling : 0;
  const playSound = useSceneSound({ sounds: scene.sounds, ceiling });
  const { group } = getPlayScreen(session.screenKey);

  return (
    <SceneHost
      scene={scene}
      settings={{ width, height, group, reduceMotion, highContrast }}
      isPaused={!isForeground}
      onSound={playSound}
      onError={showBoundary}
    />
  );
}

/** The session's scene, which fades to All done when the timer expires. */
export const PlayContent = memo(function PlayContentLayers({ session }) {
  const isExpired = session.state === 'expired';
  const [hasFaded, setHasFaded] = useState(isExpired);
  const allDoneOpacity = useSharedValue(isExpired ? 1 : 0);

  useEffect(() => {
    if (!isExpired) {
      return undefined;
    }
    allDoneOpacity.value = withTiming(1, { duration: FADE_DURATION_MS });
    const timeoutId = setTimeout(() => setHasFaded(true), FADE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [allDoneOpacity, isExpired]);

  return (
    <>
      {!hasFaded && (
        <ErrorBoundary FallbackComponent={AllDoneArt}>
          <SessionScene session={session} />
        </ErrorBoundary>
      )}
      {isExpired && (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: allDoneOpacity }]}>
          <AllDoneArt />
          <AllDoneMessage />
        </Animated.View>
      )}
    </>
  );
});
