import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

const SHAKE = { offsets: [-12, 10, -7, 4, 0], stepMs: 60 };
const REDUCED_SHAKE = { offsets: [-5, 4, 0], stepMs: 120 };

export function useShake() {
  const { reduceMotion } = useTheme();
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.value }] }));

  function startShake() {
    const { offsets, stepMs } = reduceMotion ? REDUCED_SHAKE : SHAKE;
    offsetX.value = withSequence(
      ...offsets.map(offset => withTiming(offset, { duration: stepMs })),
    );
  }

  return { shakeStyle, startShake };
}
