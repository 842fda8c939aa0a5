import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const EMPHASIZED_BORDER_WIDTH = 2;

function getBorderColorName({ isFocused, hasError }) {
  if (hasError) {
    return 'danger';
  }
  return isFocused ? 'primary' : 'borderStrong';
}

export function FieldBox({ isFocused = false, hasError = false, children }) {
  const { colors, highContrast } = useTheme();
  const borderWidth = isFocused || hasError || highContrast ? EMPHASIZED_BORDER_WIDTH : 1;
  const borderStyle = {
    borderWidth,
    borderColor: colors[getBorderColorName({ isFocused, hasError })],
    // Keeps the content still when the border's width changes.
    padding: EMPHASIZED_BORDER_WIDTH - borderWidth,
  };
  return (
    <View className="min-h-14 justify-center rounded-field bg-card" style={borderStyle}>
      {children}
    </View>
  );
}
