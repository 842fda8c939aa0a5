import { View } from 'react-native';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { SCENES } from '../../scenes/registry';

/** A card with a play screen's art above `children`. */
export function SceneCard({ screenKey, artHeight, className, children }) {
  const { highContrast } = useTheme();
  const { TileArt } = SCENES[screenKey];
  return (
    <Card className={className}>
      <View
        aria-hidden
        className={`overflow-hidden ${highContrast ? 'rounded-t-[22px]' : 'rounded-t-card'}`}
        style={{ height: artHeight }}
      >
        <TileArt highContrast={highContrast} />
      </View>
      {children}
    </Card>
  );
}
