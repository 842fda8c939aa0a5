import { Text } from 'react-native';
import { MAX_SYSTEM_TEXT_SCALE } from '../constants/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/tokens';
import { useTheme } from '../context/ThemeContext';

/** `variant`, `weight` and `color` are token names. */
export function AppText({ variant = 'body', weight, color = 'text', style, ...textProps }) {
  const { colors, textScale } = useTheme();
  const textVariant = TEXT_VARIANTS[variant];
  const variantStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? textVariant.weight],
    fontSize: textVariant.fontSize * textScale,
    lineHeight: Math.round(textVariant.lineHeight * textScale),
  };
  return (
    <Text
      maxFontSizeMultiplier={textVariant.maxTextScale ?? MAX_SYSTEM_TEXT_SCALE}
      style={[variantStyle, style]}
      {...textProps}
    />
  );
}
