import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_PIN_LENGTH } from '../../domain/pin';

export function PinDots({ digitCount }) {
  const { t } = useTranslation();
  const dotCount = Math.max(digitCount, MIN_PIN_LENGTH);
  return (
    <View
      accessible
      role="img"
      aria-label={t('pin.digitCount', { count: digitCount })}
      className="flex-row gap-3.5"
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          className={`h-4 w-4 rounded-full border-2 ${index < digitCount ? 'border-primary bg-primary' : 'border-borderStrong'}`}
        />
      ))}
    </View>
  );
}
