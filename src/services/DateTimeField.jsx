import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';

function IosPickerSheet({ title, pickerOptions, onChange, onClose }) {
  const { t } = useTranslation();
  const { colors, highContrast } = useTheme();
  const [pickedDate, setPickedDate] = useState(pickerOptions.value);

  function handleDone() {
    onChange(pickedDate);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="items-center">
        <DateTimePicker
          {...pickerOptions}
          value={pickedDate}
          display="spinner"
          textColor={colors.text}
          themeVariant={highContrast ? 'dark' : 'light'}
          onValueChange={(_event, date) => setPickedDate(date)}
        />
      </View>
      <Button label={t('common.done')} onPress={handleDone} />
    </Sheet>
  );
}

/** Makes `children` open the system's picker. `mode` is 'date' or 'time'; `value` is a Date or null. */
export function DateTimeField({ mode, label, value, valueText, maximumDate, onChange, children }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerOptions = { mode, value: value ?? new Date(), maximumDate };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setIsSheetOpen(true);
      return;
    }
    DateTimePickerAndroid.open({
      ...pickerOptions,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
        {children}
      </Touchable>
      {isSheetOpen && (
        <IosPickerSheet
          title={label}
          pickerOptions={pickerOptions}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
