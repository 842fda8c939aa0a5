import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { View } from 'react-native';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** Covers `children` with a transparent input that opens the browser's picker. */
export function BrowserDateTimeField({ mode, label, value, maximumDate, onChange, children }) {
  const inputFormat = INPUT_FORMATS[mode];

  function handleChange(event) {
    const pickedDate = parse(event.target.value, inputFormat, value ?? new Date());
    if (isValid(pickedDate)) {
      onChange(pickedDate);
    }
  }

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ? format(value, inputFormat) : ''}
        max={maximumDate && format(maximumDate, inputFormat)}
        onChange={handleChange}
        onClick={event => event.target.showPicker()}
        style={INPUT_STYLE}
      />
    </View>
  );
}
