import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** `icon` is a FontAwesome definition or an imported `.svg` component. `color` is a token name. */
export function Icon({ icon, size = 18, color = 'text' }) {
  const { colors } = useTheme();
  const SvgIcon = icon.iconName ? null : icon;
  return (
    <View aria-hidden>
      {SvgIcon ? (
        <SvgIcon width={size} height={size} color={colors[color]} />
      ) : (
        <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
      )}
    </View>
  );
}
