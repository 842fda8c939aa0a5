import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { PickerBox } from '../../../components/form/PickerBox';
import { useServices } from '../../../context/ServicesContext';
import { replaceDay, replaceTimeOfDay } from '../../../domain/clockTime';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatRelativeDay, formatTime } from '../../../localization/formatDate';

/** Edits `instant`, in epoch milliseconds, with a date picker and a time picker. */
export function InstantField({ label, error, instant, now, onChange }) {
  const { t } = useTranslation();
  const { uses24HourClock } = useServices();
  const { isNarrow, hasLargeText } = usePageLayout();
  const columnClassName = hasLargeText ? '' : 'flex-1';
  const pickerProps = {
    value: new Date(instant),
    hasError: Boolean(error),
    isCompact: isNarrow && !hasLargeText,
  };

  return (
    <Field label={label} error={error}>
      <View className={`gap-2 ${hasLargeText ? 'flex-col' : 'flex-row'}`}>
        <View className={columnClassName}>
          <PickerBox
            {...pickerProps}
            mode="date"
            label={t('entryEditor.dateLabel', { label })}
            valueText={formatRelativeDay(instant, now)}
            onChange={pickedDate => onChange(replaceDay(instant, pickedDate))}
          />
        </View>
        <View className={columnClassName}>
          <PickerBox
            {...pickerProps}
            mode="time"
            label={t('entryEditor.timeLabel', { label })}
            valueText={formatTime(instant, uses24HourClock())}
            onChange={pickedDate => onChange(replaceTimeOfDay(instant, pickedDate))}
          />
        </View>
      </View>
    </Field>
  );
}
