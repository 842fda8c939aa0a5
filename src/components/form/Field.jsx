import { View } from 'react-native';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { SectionLabel } from '../SectionLabel';

/** Puts `label` above an input, and its `error` or else its `hint` below. */
export function Field({ label, hint, error, children }) {
  return (
    <View className="gap-2">
      <SectionLabel>{label}</SectionLabel>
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
