import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { View } from 'react-native';
import {
  DEFAULT_COLORS,
  HIGH_CONTRAST_COLORS,
  HIGH_CONTRAST_TEXT_SCALE,
} from '../constants/tokens';

function getRgbChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(channel => Number.parseInt(channel, 16))
    .join(' ');
}

function createColorVariables(colors) {
  const entries = Object.entries(colors).map(([name, color]) => [
    `--${name}`,
    getRgbChannels(color),
  ]);
  return vars(Object.fromEntries(entries));
}

const OUTLINE_STYLE = { borderWidth: 2, borderColor: HIGH_CONTRAST_COLORS.border };

const DEFAULT_THEME = {
  highContrast: false,
  colors: DEFAULT_COLORS,
  colorVariables: createColorVariables(DEFAULT_COLORS),
  textScale: 1,
  controlStyle: null,
  cardStyle: { boxShadow: '0 2px 10px rgba(23, 33, 43, 0.05)' },
  floatingStyle: { boxShadow: '0 6px 20px rgba(23, 33, 43, 0.16)' },
};

const HIGH_CONTRAST_THEME = {
  highContrast: true,
  colors: HIGH_CONTRAST_COLORS,
  colorVariables: createColorVariables(HIGH_CONTRAST_COLORS),
  textScale: HIGH_CONTRAST_TEXT_SCALE,
  controlStyle: OUTLINE_STYLE,
  cardStyle: OUTLINE_STYLE,
  floatingStyle: OUTLINE_STYLE,
};

const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Defines the variables that colour classes read. A `Modal` needs its own. */
export function ThemeVariables({ children }) {
  const { colorVariables } = useTheme();
  return (
    <View className="flex-1" style={colorVariables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ highContrast = false, reduceMotion = false, children }) {
  const theme = useMemo(
    () => ({ ...(highContrast ? HIGH_CONTRAST_THEME : DEFAULT_THEME), reduceMotion }),
    [highContrast, reduceMotion],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeVariables>{children}</ThemeVariables>
    </ThemeContext>
  );
}
