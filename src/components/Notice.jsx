import { View } from 'react-native';
import { FIXED_CONTROL_MAX_TEXT_SCALE } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { usePageLayout } from '../hooks/usePageLayout';
import { AppText } from './AppText';

/** A tinted note with an optional bold `lead`. `color` is a token that has a `Tint` token. */
export function Notice({ color, art, lead, message, maxTextScale = FIXED_CONTROL_MAX_TEXT_SCALE }) {
  const { colors, controlStyle } = useTheme();
  const { isShort } = usePageLayout();
  const textProps = {
    color,
    variant: isShort ? 'small' : 'callout',
    maxFontSizeMultiplier: maxTextScale,
  };
  return (
    <View
      className={`flex-row items-center gap-3 rounded-[20px] ${isShort ? 'px-3 py-2' : 'px-4 py-3'}`}
      style={[{ backgroundColor: colors[`${color}Tint`] }, controlStyle]}
    >
      {art}
      <AppText {...textProps} weight="regular" className="flex-1">
        {lead && <AppText {...textProps} weight="bold">{`${lead} `}</AppText>}
        {message}
      </AppText>
    </View>
  );
}
