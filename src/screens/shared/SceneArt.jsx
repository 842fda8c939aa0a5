import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SCENES } from '../../scenes/registry';

/** A play screen's still picture, which fills the view that `viewProps` size. */
export function SceneArt({ screenKey, className, ...viewProps }) {
  const { highContrast } = useTheme();
  const { TileArt } = SCENES[screenKey];
  return (
    <View aria-hidden className={`overflow-hidden ${className}`} {...viewProps}>
      <TileArt highContrast={highContrast} />
    </View>
  );
}
