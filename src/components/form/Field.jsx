import { View } from 'react-native';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { SectionLabel } from '../SectionLabel';

/** Puts `label` and the optional `counter` above an input, and its `error` or else its `hint` below. */
export function Field({ label, counter, hint, error, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between">
        <SectionLabel>{label}</SectionLabel>
        {counter && <SectionLabel color={error ? 'danger' : 'textMuted'}>{counter}</SectionLabel>}
      </View>
      {children}
      {error && <ErrorText message={error} className="px-1" />}
      {!error && hint && (
        <AppText variant="caption" color="textMuted" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
