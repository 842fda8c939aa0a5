import { View } from 'react-native';

const STAR_COUNT = 44;

// The R2 low-discrepancy sequence spreads points evenly, and the sine hides its lattice.
const STAR_STYLES = Array.from({ length: STAR_COUNT }, (_, index) => {
  const size = 1.5 + (index % 4) * 0.7;
  return {
    position: 'absolute',
    left: `${((index * 0.7549) % 1) * 100 + 4 * Math.sin(index ** 2)}%`,
    top: `${((index * 0.5698) % 1) * 100 + 3 * Math.sin(index ** 3)}%`,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: `rgba(255, 255, 255, ${0.3 + (index % 5) * 0.12})`,
  };
});

/** Faint, still stars over the top `heightPercent` of the parent view. */
export function StarField({ heightPercent = 100 }) {
  return (
    <View className="absolute left-0 right-0 top-0" style={{ height: `${heightPercent}%` }}>
      {STAR_STYLES.map((style, index) => (
        <View key={index} style={style} />
      ))}
    </View>
  );
}
