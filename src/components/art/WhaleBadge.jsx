import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Bubble } from './Bubble';
import { LinearPaint } from './gradients';
import { Instances, Transform } from './primitives';
import { Star } from './Star';
import { Whale } from './Whale';

const DAY_STOPS = [
  [0, '#3470D2'],
  [1, '#62B8EC'],
];
const NIGHT_STOPS = [
  [0, '#141B41'],
  [1, '#3A4385'],
];
const BUBBLES = [
  { x: 0, y: -58, scale: 0.52 },
  { x: -37, y: -34, scale: 0.24 },
  { x: 46, y: -44, scale: 0.2 },
];
const STARS = [
  { x: 25, y: -56, scale: 0.26, rotationDeg: 14 },
  { x: -36, y: -52, scale: 0.13 },
];

/** The mascot in a circle of diameter `size`, by day or asleep at night. */
export function WhaleBadge({ size, isAsleep = false }) {
  const { controlStyle } = useTheme();
  return (
    <View aria-hidden className="self-center rounded-full" style={controlStyle}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <LinearPaint stops={isAsleep ? NIGHT_STOPS : DAY_STOPS}>
          {paint => <Circle r={100} fill={paint} />}
        </LinearPaint>
        {isAsleep ? (
          <Instances transforms={STARS}>{() => <Star color="#FFF0B8" />}</Instances>
        ) : (
          <Instances transforms={BUBBLES}>
            {index => <Bubble tintIndex={index} rimWidth={4} />}
          </Instances>
        )}
        <Transform x={-13} y={27} scale={0.65}>
          <Whale isAsleep={isAsleep} />
        </Transform>
      </Svg>
    </View>
  );
}
