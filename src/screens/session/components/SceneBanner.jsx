import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { SceneCard } from '../../shared/SceneCard';

const ART_HEIGHT_RATIO = 0.375;
const SHORT_ART_HEIGHT = 96;

export const SceneBanner = memo(function SceneBannerContent({ screenKey }) {
  const { t } = useTranslation();
  const { contentWidth, isShort } = usePageLayout();
  return (
    <SceneCard
      screenKey={screenKey}
      artHeight={isShort ? SHORT_ART_HEIGHT : Math.round(contentWidth * ART_HEIGHT_RATIO)}
    >
      <View className="px-[18px] py-3">
        <AppText role="heading" variant="heading">
          {t(`playScreens.${screenKey}.name`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`playScreens.${screenKey}.description`)}
        </AppText>
      </View>
    </SceneCard>
  );
});
