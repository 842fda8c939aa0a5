import { useState } from 'react';
import { TextInput } from 'react-native';
import { MAX_SYSTEM_TEXT_SCALE } from '../../constants/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { FieldBox } from './FieldBox';

/** A bordered text input. `label` is for screen readers; `Field` shows the visible one. */
export function TextBox({ label, hasError, variant = 'body', className = '', ...inputProps }) {
  const { colors, textScale, highContrast } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize, weight } = TEXT_VARIANTS[variant];

  return (
    <FieldBox isFocused={isFocused} hasError={hasError}>
      <TextInput
        aria-label={label}
        className={`min-h-[52px] px-4 py-3 text-text ${className}`}
        style={{ fontFamily: FONT_FAMILIES[weight], fontSize: fontSize * textScale }}
        maxFontSizeMultiplier={MAX_SYSTEM_TEXT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={highContrast ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </FieldBox>
  );
}
