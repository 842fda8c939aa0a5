import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { SceneCard } from '../../shared/SceneCard';
import { SceneThumbnailCard } from '../../shared/SceneThumbnailCard';

const ART_HEIGHT_RATIO = 0.375;
const MAX_ART_HEIGHT = 160;

export const SceneBanner = memo(function SceneBannerContent({ screenKey }) {
  const { t } = useTranslation();
  const { contentWidth, isShort } = usePageLayout();
  const artHeight = Math.round(contentWidth * ART_HEIGHT_RATIO);
  const caption = (
    <>
      <AppText role="heading" variant="heading">
        {t(`playScreens.${screenKey}.name`)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t(`playScreens.${screenKey}.description`)}
      </AppText>
    </>
  );

  // Full-width art would push Setup's controls out of view.
  if (isShort || artHeight > MAX_ART_HEIGHT) {
    return <SceneThumbnailCard screenKey={screenKey}>{caption}</SceneThumbnailCard>;
  }
  return (
    <SceneCard screenKey={screenKey} artHeight={artHeight}>
      <View className="px-[18px] py-3">{caption}</View>
    </SceneCard>
  );
});
