import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../../package.json';
import { AppText } from '../../../components/AppText';
import { WhaleBadge } from '../../../components/art/WhaleBadge';

export function AppInfo() {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 pt-6">
      <WhaleBadge size={56} />
      <AppText variant="callout" weight="bold" className="pt-1">
        {t('settings.version', { version })}
      </AppText>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('settings.privacy')}
      </AppText>
    </View>
  );
}
