import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { parseTimerMinutes, TIMER_PRESETS_MIN } from '../../domain/timer';
import { CustomTimerField } from './CustomTimerField';

function TimerOption({ label, unit, isSelected, onPress }) {
  const stateClassName = isSelected ? 'border-primary bg-primaryTint' : 'border-border bg-card';
  return (
    <Touchable
      role="radio"
      aria-label={unit ? `${label} ${unit}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-14 min-w-12 grow items-center justify-center rounded-field border-2 px-1.5 py-1 ${stateClassName}`}
    >
      <AppText
        variant={unit ? 'body' : 'callout'}
        weight="bold"
        color={isSelected ? 'primary' : 'text'}
      >
        {label}
      </AppText>
      {unit && (
        <AppText variant="small" weight="regular" color="textMuted">
          {unit}
        </AppText>
      )}
    </Touchable>
  );
}

/** Edits `minutes`. `onChange` receives null while the custom value is invalid. */
export function TimerCard({ minutes, onChange }) {
  const { t } = useTranslation();
  const [customText, setCustomText] = useState(
    TIMER_PRESETS_MIN.includes(minutes) ? null : String(minutes),
  );
  const isCustom = customText !== null;

  function choosePreset(presetMin) {
    setCustomText(null);
    onChange(presetMin);
  }

  function changeCustomText(text) {
    setCustomText(text);
    onChange(parseTimerMinutes(text));
  }

  return (
    <Card className="gap-3 p-[18px]">
      <AppText role="heading" weight="bold">
        {t('timer.title')}
      </AppText>
      <View role="radiogroup" aria-label={t('timer.title')} className="flex-row flex-wrap gap-1.5">
        {TIMER_PRESETS_MIN.map(presetMin => (
          <TimerOption
            key={presetMin}
            label={presetMin}
            unit={t('timer.unit')}
            isSelected={!isCustom && presetMin === minutes}
            onPress={() => choosePreset(presetMin)}
          />
        ))}
        <TimerOption
          label={t('timer.custom')}
          isSelected={isCustom}
          onPress={() => setCustomText(customText ?? String(minutes))}
        />
      </View>
      {isCustom && <CustomTimerField text={customText} onChangeText={changeCustomText} />}
    </Card>
  );
}
