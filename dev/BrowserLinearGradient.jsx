import { View } from 'react-native';

const TOP_CENTER = { x: 0.5, y: 0 };
const BOTTOM_CENTER = { x: 0.5, y: 1 };

export function BrowserLinearGradient({
  colors,
  locations,
  start = TOP_CENTER,
  end = BOTTOM_CENTER,
  style,
}) {
  const angleRad = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  return <View style={[style, { backgroundImage: `linear-gradient(${angleRad}rad, ${stops})` }]} />;
}
