import { View } from 'react-native';
import { HEADER_MAX_TEXT_SCALE } from '../constants/layout';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

export function PageHeader({ title, onBack }) {
  return (
    <View className="flex-row items-center pr-12">
      <BackButton onPress={onBack} />
      <AppText
        role="heading"
        variant="heading"
        className="flex-1 px-2 text-center"
        maxFontSizeMultiplier={HEADER_MAX_TEXT_SCALE}
      >
        {title}
      </AppText>
    </View>
  );
}
