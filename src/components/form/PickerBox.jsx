import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldBox } from './FieldBox';

const ICONS = { date: faCalendarDay, time: faClock };

/**
 * Shows `valueText` and opens the system's picker on `value`, a Date or null. `onChange` receives
 * a Date of which only the part that `mode` names ('date' or 'time') is meaningful.
 */
export function PickerBox({ mode, label, value, valueText, hasError, isCompact, onChange }) {
  const { DateTimeField } = useServices();
  const maximumDate = mode === 'date' ? new Date() : undefined;
  return (
    <DateTimeField
      mode={mode}
      label={label}
      value={value}
      valueText={valueText}
      maximumDate={maximumDate}
      onChange={onChange}
    >
      <FieldBox hasError={hasError}>
        <View className="flex-row items-center gap-2 px-4 py-3">
          <AppText color={value ? 'text' : 'textMuted'} className="flex-1">
            {valueText}
          </AppText>
          {!isCompact && <Icon icon={ICONS[mode]} size={17} color="textMuted" />}
        </View>
      </FieldBox>
    </DateTimeField>
  );
}
