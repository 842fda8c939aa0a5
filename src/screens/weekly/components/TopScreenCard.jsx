import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { formatMinutes } from '../../../localization/formatDuration';
import { SceneThumbnailCard } from '../../shared/SceneThumbnailCard';

export function TopScreenCard({ screenKey, countedMs }) {
  const { t } = useTranslation();
  return (
    <SceneThumbnailCard screenKey={screenKey}>
      <AppText variant="caption" color="textMuted">
        {t('weekly.topScreen')}
      </AppText>
      <AppText variant="heading">{t(`playScreens.${screenKey}.name`)}</AppText>
      <AppText variant="caption" color="textMuted">
        {formatMinutes(countedMs)}
      </AppText>
    </SceneThumbnailCard>
  );
}
