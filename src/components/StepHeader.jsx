import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HEADER_MAX_TEXT_SCALE } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { useBackHandler } from '../hooks/useBackHandler';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

/** A progress bar for the 1-based `step`. The system's back action calls `onBack` too. */
export function StepHeader({ step, stepCount, onBack }) {
  const { t } = useTranslation();
  const { highContrast, controlStyle } = useTheme();
  useBackHandler(onBack);

  return (
    <View className="flex-row items-center gap-3">
      <BackButton onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('common.step', { step, stepCount })}
        className="flex-1 flex-row items-center gap-3"
      >
        <View
          className={`flex-1 overflow-hidden rounded-full ${highContrast ? 'h-3 bg-card' : 'h-2 bg-border'}`}
          style={controlStyle}
        >
          <View
            className="h-full rounded-full bg-primary"
            style={{ width: `${(step / stepCount) * 100}%` }}
          />
        </View>
        <AppText weight="bold" color="textMuted" maxFontSizeMultiplier={HEADER_MAX_TEXT_SCALE}>
          {t('common.stepShort', { step, stepCount })}
        </AppText>
      </View>
    </View>
  );
}
