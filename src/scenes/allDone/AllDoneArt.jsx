import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import { Cheeks } from '../../components/art/faceParts';
import { Halo } from '../../components/art/gradients';
import { Stroke, Transform } from '../../components/art/primitives';
import { StarField } from '../../components/art/StarField';
import { Wave } from '../../components/art/Wave';
import { Whale } from '../../components/art/Whale';
import { useTheme } from '../../context/ThemeContext';
import { SceneBackground } from '../engine/SceneBackground';
import { getViewport } from '../engine/viewport';

const SKY_COLORS = ['#131A3E', '#242E66', '#3A4385'];
const MOON_COLOR = '#FFF0B8';
const SEA_HEIGHT = 200;
const FULL_SIZE_HEIGHT = 844;
const BREATH_DURATION_MS = 3500;

const BREATHING_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 3 }] },
    to: { transform: [{ translateY: -2 }] },
  },
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const styles = StyleSheet.create({ whale: { position: 'absolute', alignSelf: 'center' } });

function Moon({ scale, highContrast }) {
  return (
    <View className="absolute right-0 top-[5%]">
      <Svg width={240 * scale} height={240 * scale} viewBox="-120 -120 240 240">
        {!highContrast && <Halo radius={120} color={MOON_COLOR} opacity={0.45} />}
        <Circle r={50} fill={MOON_COLOR} />
        <Cheeks x={29} y={10} radius={7} />
        <Stroke d="M-23 -4Q-16 3 -9 -4M9 -4Q16 3 23 -4M-6 14Q0 19 6 14" width={3.2} />
      </Svg>
    </View>
  );
}

function NightWave({ width, scale, level, ...waveProps }) {
  // Svg truncates a numeric size to whole points, which would leave a gap at the right edge.
  return (
    <View className="absolute bottom-0">
      <Svg width={Math.ceil(width)} height={SEA_HEIGHT * scale}>
        <Transform x={width / 2} y={(SEA_HEIGHT - level) * scale} scale={scale}>
          <Wave width={width / scale + 3 * level} depth={level} {...waveProps} />
        </Transform>
      </Svg>
    </View>
  );
}

/** The sleeping whale under the moon. It is silent and ignores touches. */
export function AllDoneArt() {
  const { highContrast, reduceMotion } = useTheme();
  const frame = useSafeAreaFrame();
  const scale = Math.min(getViewport(frame).pointsPerUnit, frame.height / FULL_SIZE_HEIGHT);
  const waveProps = { width: frame.width, scale };
  const whaleStyle = {
    bottom: 126 * scale,
    animationDuration: BREATH_DURATION_MS * (reduceMotion ? 2 : 1),
  };

  return (
    <View aria-hidden testID="allDoneArt" className="absolute inset-0">
      <SceneBackground colors={SKY_COLORS} highContrast={highContrast} />
      <StarField heightPercent={36} />
      <Moon scale={scale} highContrast={highContrast} />
      {!highContrast && <NightWave {...waveProps} level={184} color="#303F8C" />}
      <Animated.View style={[styles.whale, BREATHING_ANIMATION, whaleStyle]}>
        <Svg width={286 * scale} height={160 * scale} viewBox="-115 -74 260 146">
          <Whale isAsleep highContrast={highContrast} />
        </Svg>
      </Animated.View>
      <NightWave {...waveProps} level={146} color="#25306F" highContrast={highContrast} />
      {!highContrast && <NightWave {...waveProps} level={84} color="#1B2455" />}
    </View>
  );
}
