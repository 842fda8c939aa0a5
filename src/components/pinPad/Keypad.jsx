import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faDeleteLeft } from '@fortawesome/free-solid-svg-icons/faDeleteLeft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import { FIXED_CONTROL_MAX_TEXT_SCALE } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { usePageLayout } from '../../hooks/usePageLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const NONZERO_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

// On Android, React Native sends every finger to the first finger's view, so its Pressable ignores
// a tap while a finger rests on the scene. Gesture-handler's Touchable tracks each finger.
function Key({ label, className = '', disabled, onPress, children }) {
  const { controlStyle } = useTheme();
  const { isShort } = usePageLayout();
  const sizeClassName = isShort ? 'h-14 w-14' : 'h-[72px] w-[72px]';
  return (
    <Touchable
      accessible
      role="button"
      accessibilityLabel={label}
      accessibilityState={{ disabled }}
      aria-disabled={disabled}
      activeOpacity={0.6}
      disabled={disabled}
      onPress={onPress}
    >
      <View
        className={`items-center justify-center rounded-full ${disabled ? 'opacity-40' : ''} ${sizeClassName} ${className}`}
        style={controlStyle}
      >
        {children}
      </View>
    </Touchable>
  );
}

export function Keypad({ isDisabled, canConfirm, onDigit, onDelete, onConfirm }) {
  const { t } = useTranslation();
  const { isShort } = usePageLayout();
  const gridClassName = isShort ? 'w-[216px] gap-y-2' : 'w-[264px] gap-y-3';

  function renderDigitKey(digit) {
    return (
      <Key
        key={digit}
        label={digit}
        className="bg-control"
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
      >
        <AppText
          variant="title"
          weight="medium"
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_TEXT_SCALE}
        >
          {digit}
        </AppText>
      </Key>
    );
  }

  return (
    <View className={`flex-row flex-wrap justify-center gap-x-[22px] ${gridClassName}`}>
      {NONZERO_DIGITS.map(renderDigitKey)}
      <Key label={t('pin.delete')} disabled={isDisabled} onPress={onDelete}>
        <Icon icon={faDeleteLeft} size={24} color="textMuted" />
      </Key>
      {renderDigitKey('0')}
      <Key
        label={t('pin.confirm')}
        className="bg-primary"
        disabled={isDisabled || !canConfirm}
        onPress={onConfirm}
      >
        <Icon icon={faCheck} size={22} color="onPrimary" />
      </Key>
    </View>
  );
}
