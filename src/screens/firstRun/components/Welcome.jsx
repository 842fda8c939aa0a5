import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { WhaleBadge } from '../../../components/art/WhaleBadge';
import { usePageLayout } from '../../../hooks/usePageLayout';

export function Welcome() {
  const { t } = useTranslation();
  const { isShort } = usePageLayout();
  return (
    <View className="gap-1 pb-2">
      <WhaleBadge size={isShort ? 104 : 174} />
      <AppText role="heading" variant={isShort ? 'subtitle' : 'title'} className="pt-3 text-center">
        {t('firstRun.title')}
      </AppText>
      <AppText variant={isShort ? 'callout' : 'body'} color="textMuted" className="text-center">
        {t('firstRun.subtitle')}
      </AppText>
    </View>
  );
}
