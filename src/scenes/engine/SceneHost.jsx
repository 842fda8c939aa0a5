import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createSeed } from './random.worklet';
import { createSceneState } from './runner.worklet';
import { CoordinatesContext, SharedPosesContext } from './spriteContexts';
import { useSimulation } from './useSimulation';
import { getViewport } from './viewport';

function RunningScene({ scene, settings, isPaused, onSound, onError }) {
  const { Scene, simulation } = scene;
  const { group, reduceMotion, highContrast } = settings;
  const { width, height, pointsPerUnit } = getViewport(settings);
  const [initialState] = useState(() =>
    createSceneState(simulation, { width, height, group, reduceMotion, seed: createSeed() }),
  );
  const { gesture, sharedPoses } = useSimulation({
    simulation,
    initialState,
    pointsPerUnit,
    isPaused,
    onSound,
    onError,
  });
  const coordinates = useMemo(() => ({ originX: 0, originY: 0, pointsPerUnit }), [pointsPerUnit]);

  return (
    <View aria-hidden className="absolute inset-0">
      <View className="pointer-events-none absolute inset-0 overflow-hidden">
        <SharedPosesContext value={sharedPoses}>
          <CoordinatesContext value={coordinates}>
            <Scene
              width={width}
              height={height}
              highContrast={highContrast}
              motion={initialState.motion}
            />
          </CoordinatesContext>
        </SharedPosesContext>
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

/**
 * Runs and draws a registry entry. `settings` is `{ width, height, group, reduceMotion,
 * highContrast }`, with the size in points. A change of any of them restarts the scene.
 */
export function SceneHost(props) {
  return <RunningScene key={JSON.stringify(props.settings)} {...props} />;
}
