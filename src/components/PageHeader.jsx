import { View } from 'react-native';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

// The header doesn't scroll, so a larger title would leave a form no room above the keyboard.
const MAX_TITLE_TEXT_SCALE = 1.4;

export function PageHeader({ title, onBack }) {
  return (
    <View className="flex-row items-center pr-12">
      <BackButton onPress={onBack} />
      <AppText
        role="heading"
        variant="heading"
        className="flex-1 px-2 text-center"
        maxFontSizeMultiplier={MAX_TITLE_TEXT_SCALE}
      >
        {title}
      </AppText>
    </View>
  );
}
