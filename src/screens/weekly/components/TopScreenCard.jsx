import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useTheme } from '../../../context/ThemeContext';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatMinutes } from '../../../localization/formatDuration';
import { SCENES } from '../../../scenes/registry';

export function TopScreenCard({ screenKey, countedMs }) {
  const { t } = useTranslation();
  const { highContrast } = useTheme();
  const { isVeryNarrow } = usePageLayout();
  const { TileArt } = SCENES[screenKey];

  return (
    <Card
      accessible
      className={`gap-3.5 p-3.5 ${isVeryNarrow ? 'flex-col' : 'flex-row items-center'}`}
    >
      <View
        aria-hidden
        className={`overflow-hidden rounded-[14px] ${isVeryNarrow ? 'aspect-[5/2]' : 'h-[72px] w-[118px] max-w-[38%]'}`}
      >
        <TileArt highContrast={highContrast} />
      </View>
      <View className="shrink">
        <AppText variant="caption" color="textMuted">
          {t('weekly.topScreen')}
        </AppText>
        <AppText variant="heading">{t(`playScreens.${screenKey}.name`)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatMinutes(countedMs)}
        </AppText>
      </View>
    </Card>
  );
}
