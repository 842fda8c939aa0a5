import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

/** A tinted square that holds `icon` or `children`. `color` is a token that has a `Tint` token. */
export function IconBadge({ icon, color = 'primary', children }) {
  const { colors } = useTheme();
  return (
    <View
      className="h-[42px] w-[42px] items-center justify-center rounded-[14px]"
      style={{ backgroundColor: colors[`${color}Tint`] }}
    >
      {icon ? <Icon icon={icon} size={20} color={color} /> : children}
    </View>
  );
}
