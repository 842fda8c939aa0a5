import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Transform } from '../../../components/art/primitives';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { HOLD_DURATION_MS, HOLD_RING_DELAY_MS } from '../../../domain/cornerHold';

const SIZE = 84;
const STROKE_WIDTH = 6;
const RADIUS = 35;
const ZONE_OVERLAP = 20;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function HoldRing({ zoneWidth, zoneHeight }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.value }));
  const ringProps = { r: RADIUS, fill: 'none', stroke: colors.onDark, strokeWidth: STROKE_WIDTH };

  useEffect(() => {
    const duration = HOLD_DURATION_MS - HOLD_RING_DELAY_MS;
    dashOffset.value = withTiming(0, { duration, easing: Easing.linear });
  }, [dashOffset]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('play.unlock')}
      className="pointer-events-none absolute items-center justify-center"
      style={{ left: zoneWidth - ZONE_OVERLAP, bottom: zoneHeight - ZONE_OVERLAP }}
    >
      <Svg width={SIZE} height={SIZE}>
        <Transform x={SIZE / 2} y={SIZE / 2} rotationDeg={-90}>
          <Circle r={SIZE / 2} fill={colors.scrim} fillOpacity={0.85} />
          <Circle {...ringProps} strokeOpacity={0.3} />
          <AnimatedCircle
            {...ringProps}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Transform>
      </Svg>
      <View className="absolute">
        <Icon icon={faLock} size={24} color="onDark" />
      </View>
    </View>
  );
}
