import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

export function AllDoneMessage() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center gap-1 px-5 pb-16">
      <AppText role="heading" variant="display" color="onDark" className="text-center">
        {t('play.allDone')}
      </AppText>
      <AppText color="onDark" className="text-center opacity-80">
        {t('play.allDoneHint')}
      </AppText>
    </View>
  );
}
