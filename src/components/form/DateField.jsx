import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { formatIsoDate } from '../../domain/time';
import { formatLongDate } from '../../localization/formatDate';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

/** Edits `value`, a `YYYY-MM-DD` string or null. `accessory` is a control beside the box. */
export function DateField({ label, hint, error, placeholder, value, onChange, accessory }) {
  const date = value ? parseISO(value) : null;
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <PickerBox
            mode="date"
            label={label}
            value={date}
            valueText={date ? formatLongDate(date) : placeholder}
            hasError={Boolean(error)}
            onChange={pickedDate => onChange(formatIsoDate(pickedDate))}
          />
        </View>
        {accessory}
      </View>
    </Field>
  );
}
