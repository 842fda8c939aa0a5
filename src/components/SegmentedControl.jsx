import { View } from 'react-native';
import { FIXED_CONTROL_MAX_TEXT_SCALE } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { usePageLayout } from '../hooks/usePageLayout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function Segment({ label, detail, isSelected, onPress }) {
  const { isNarrow } = usePageLayout();
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} className="flex-1 py-1">
      <View
        className={`min-h-11 grow items-center justify-center rounded-[14px] p-1 ${isSelected ? 'bg-primary' : 'bg-card'}`}
      >
        <View className={isNarrow ? 'items-center' : 'flex-row items-baseline gap-1.5'}>
          <AppText
            weight="bold"
            color={isSelected ? 'onPrimary' : 'textMuted'}
            className="text-center"
            maxFontSizeMultiplier={FIXED_CONTROL_MAX_TEXT_SCALE}
          >
            {label}
          </AppText>
          {detail && (
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              className="text-center"
              maxFontSizeMultiplier={FIXED_CONTROL_MAX_TEXT_SCALE}
            >
              {detail}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** `options` is a list of `{ value, label, detail }`, where `detail` is optional. */
export function SegmentedControl({ options, value, onChange }) {
  const { cardStyle } = useTheme();
  return (
    <View role="tablist" className="flex-row rounded-[18px] bg-card px-1" style={cardStyle}>
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
